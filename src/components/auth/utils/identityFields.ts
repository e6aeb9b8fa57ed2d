import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  createDateField,
  createDigitsField,
  createEmailField,
  createPhoneField,
} from '../../../utils/formFields';
import type { TextFieldProps } from '../../common';

/** The rules of the fields that identify a customer. A form picks those that it asks for. */
export function createIdentitySchema(t: TFunction) {
  return z.object({
    phone: createPhoneField(t),
    email: createEmailField(t),
    nationalId: createDigitsField(t, 16),
    birthDate: createDateField(t),
    accountNumber: createDigitsField(t, 10),
    cardLastDigits: createDigitsField(t, 6),
  });
}

/** The props of the same fields, for `FormTextField` and `FormDateField`. */
export function getIdentityFieldProps(t: TFunction) {
  return {
    phone: {
      name: 'phone',
      label: t('auth.fields.phone'),
      placeholder: '0812 3456 7890',
      inputMode: 'tel',
      autoComplete: 'tel',
    },
    email: {
      name: 'email',
      label: t('auth.fields.email'),
      placeholder: t('auth.fields.emailPlaceholder'),
      inputMode: 'email',
      autoComplete: 'email',
      autoCapitalize: 'none',
      maxLength: 254,
    },
    nationalId: {
      name: 'nationalId',
      label: t('auth.fields.nationalId'),
      placeholder: t('auth.fields.digits', { digitCount: 16 }),
      inputMode: 'numeric',
    },
    birthDate: { name: 'birthDate', label: t('auth.fields.birthDate') },
    accountNumber: {
      name: 'accountNumber',
      label: t('auth.fields.accountNumber'),
      placeholder: t('auth.fields.digits', { digitCount: 10 }),
      inputMode: 'numeric',
    },
    cardLastDigits: {
      name: 'cardLastDigits',
      label: t('auth.fields.cardLastDigits'),
      hint: t('auth.fields.cardHint'),
      placeholder: t('auth.fields.digits', { digitCount: 6 }),
      inputMode: 'numeric',
    },
  } as const satisfies Record<string, TextFieldProps & { name: string }>;
}
