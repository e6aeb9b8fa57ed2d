import type { TFunction } from 'i18next';
import { pickText } from '../../../i18n';
import { formatPhoneNumber } from '../../../utils/formatNumbers';
import { createParsedField } from '../../../utils/formFields';
import { normalizePhoneNumber, parseDigits } from '../../../utils/parseInput';
import type { Biller } from '../types';

type NumberRule = Pick<Biller, 'code' | 'numberFormat' | 'minDigitCount' | 'maxDigitCount'>;

/** Returns digits only: a phone number as 08…, a whole virtual account without the biller's code. */
export function parseCustomerNumber(rule: NumberRule, text: string): string | null {
  if (rule.numberFormat === 'phone') {
    return normalizePhoneNumber(text)?.replace('+62', '0') ?? null;
  }
  const digits = parseDigits(text) ?? '';
  const candidates = digits.startsWith(rule.code)
    ? [digits, digits.slice(rule.code.length)]
    : [digits];
  return (
    candidates.find(({ length }) => length >= rule.minDigitCount && length <= rule.maxDigitCount) ??
    null
  );
}

function describeNumberRule(
  { numberFormat, minDigitCount, maxDigitCount }: NumberRule,
  t: TFunction
): string {
  if (numberFormat === 'phone') {
    return t('common.validation.phone');
  }
  return minDigitCount === maxDigitCount
    ? t('common.validation.digits', { digitCount: minDigitCount })
    : t('bills.number.digitRange', { minDigitCount, maxDigitCount });
}

export function createCustomerNumberField(rule: NumberRule, t: TFunction) {
  return createParsedField((text) => parseCustomerNumber(rule, text), describeNumberRule(rule, t));
}

export function groupInFours(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** A student number stays as the school prints it. */
export function formatCustomerNumber(biller: Biller, customerNumber: string): string {
  if (biller.numberFormat === 'phone') {
    return formatPhoneNumber(customerNumber.replace(/^0/, '+62'));
  }
  return biller.category === 'education' ? customerNumber : groupInFours(customerNumber);
}

export function describeCustomerNumber(biller: Biller, customerNumber: string): string {
  const unbreakableNumber = formatCustomerNumber(biller, customerNumber).replace(/ /g, '\u00a0');
  // An institution's name fills a line by itself.
  return [biller.name, unbreakableNumber].join(biller.category === 'education' ? '\n' : ' · ');
}

export function labelCustomerNumber(biller: Biller, customerNumber: string): string {
  return `${pickText(biller.numberLabel)} ${formatCustomerNumber(biller, customerNumber)}`;
}
