import type { TFunction } from 'i18next';
import { z } from 'zod';
import { groupThousands } from '../../../utils/formatNumbers';
import { createRupiahField } from '../../../utils/formFields';

export const DEFAULT_TENOR_MONTHS = 24;

/** An empty field gives null, for which the server chooses the value. */
export function createOptionalRupiahField(t: TFunction) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createRupiahField(t).nullable());
}

/** What multipurpose and vehicle financing need for submission, but not for a simulation. */
export function createIncomeFields(t: TFunction) {
  return {
    monthlyIncome: createRupiahField(t),
    incomeDocumentId: z.string().min(1, t('financing.applications.form.documentRequired')),
  };
}

export function toAmountText(amount: number | null | undefined): string {
  return groupThousands(amount ?? '');
}

export function toGramsText(grams: string | number | null | undefined): string {
  return grams ? String(Number(grams)).replace('.', ',') : '';
}
