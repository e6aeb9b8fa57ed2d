import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatRupiah } from './formatNumbers';
import {
  cleanPastedText,
  normalizePhoneNumber,
  parseDate,
  parseDigits,
  parseGrams,
  parseRupiah,
} from './parseInput';

/** A zod field that takes typed text and yields what `parse` returns; null fails with `message`. */
export function createParsedField<Value>(parse: (text: string) => Value | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

/** The server's largest amount. */
const MAX_AMOUNT = 1_000_000_000_000;

/** With a `minimum` of 0, an empty field is 0. */
export function createRupiahField(t: TFunction, { minimum = 1, maximum = MAX_AMOUNT } = {}) {
  return createParsedField(
    (text) => parseRupiah(minimum === 0 ? text.trim() || '0' : text),
    t('common.validation.amount')
  ).pipe(
    z
      .number()
      .min(minimum, t('common.validation.minimum', { minimum: formatRupiah(minimum) }))
      .max(maximum, t('common.validation.maximum', { maximum: formatRupiah(maximum) }))
  );
}

export function createGramsField(t: TFunction) {
  return createParsedField(parseGrams, t('common.validation.grams')).refine(
    (grams) => Number(grams) > 0,
    t('common.validation.grams')
  );
}

export function createDigitsField(t: TFunction, digitCount: number) {
  return createParsedField(
    (text) => {
      const digits = parseDigits(text);
      return digits?.length === digitCount ? digits : null;
    },
    t('common.validation.digits', { digitCount })
  );
}

export function createPhoneField(t: TFunction) {
  return createParsedField(normalizePhoneNumber, t('common.validation.phone'));
}

export function createEmailField(t: TFunction) {
  return z
    .string()
    .transform((text) => cleanPastedText(text).toLowerCase())
    .pipe(z.email(t('common.validation.email')));
}

export function createDateField(t: TFunction) {
  return createParsedField(parseDate, t('common.validation.date'));
}
