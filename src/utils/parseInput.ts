import moment from 'moment';

const MAX_RUPIAH_DIGIT_COUNT = 15;

/** Maps full-width characters, odd spaces and dashes to ASCII, and drops direction marks. */
export function cleanPastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\u00ad]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads whole rupiah in any usual spelling. Returns null for a fraction or two readings. */
export function parseRupiah(text: string): number | null {
  const amountText = cleanPastedText(text)
    .replace(/^[*_]+|[*_]+$/g, '')
    .replace(/^(rp\.?|idr) ?| ?(rupiah|idr|rp)$/gi, '')
    .replace(/[.,](0{1,2}|-{1,2})?$/, '');
  const isPlain = /^\d+$/.test(amountText);
  const isGrouped = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/.test(amountText);
  const digits = amountText.replace(/\D/g, '');
  return (isPlain || isGrouped) && digits.length <= MAX_RUPIAH_DIGIT_COUNT ? Number(digits) : null;
}

/** Reads grams with a decimal comma or point, and returns them with four decimals. */
export function parseGrams(text: string): string | null {
  const gramsText = cleanPastedText(text).replace(/ ?(grams?|gr|g)\.?$/i, '');
  const match = /^(\d{0,7})(?:[.,](\d{0,4})0*)?$/.exec(gramsText);
  if (!match || !/\d/.test(gramsText)) {
    return null;
  }
  const [, whole = '', fraction = ''] = match;
  return `${Number(whole)}.${fraction.padEnd(4, '0')}`;
}

/** Returns an Indonesian mobile number as +628…. */
export function normalizePhoneNumber(text: string): string | null {
  const compactText = cleanPastedText(text)
    .replace(/^tel:/i, '')
    .replace(/[ .()-]/g, '');
  const match = /^(?:(?:\+|00)?62)?0?(8\d{8,11})$/.exec(compactText);
  return match ? `+62${match[1]}` : null;
}

/** Reads an account, card or customer number, keeping its leading zeros. */
export function parseDigits(text: string): string | null {
  const digits = cleanPastedText(text).replace(/[ .-]/g, '');
  return /^\d+$/.test(digits) ? digits : null;
}

const DATE_FORMATS = ['D/M/YYYY', 'DD/MM/YYYY', 'D/MM/YYYY', 'DD/M/YYYY', 'YYYY/MM/DD', 'DDMMYYYY'];

/** Reads a day-first or ISO date, and returns it as `YYYY-MM-DD`. */
export function parseDate(text: string): string | null {
  const date = moment(cleanPastedText(text).replace(/[ ./-]+/g, '/'), DATE_FORMATS, 'en', true);
  return date.isValid() && date.year() >= 1900 ? date.format('YYYY-MM-DD') : null;
}
