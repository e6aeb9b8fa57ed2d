import { groupThousands } from './formatNumbers';
import { parseRupiah } from './parseInput';

const MAX_AMOUNT_DIGIT_COUNT = 13;

/** True when `text` is `previousText` with one character added or removed. */
function isKeystroke(previousText: string, text: string): boolean {
  const [shorter, longer] =
    text.length > previousText.length ? [previousText, text] : [text, previousText];
  return [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter
  );
}

/**
 * Returns an amount field's text after an edit. Typed digits are regrouped. Pasted text is parsed
 * whole, so that "25.000,00" never becomes 2.500.000; what cannot be parsed stays for validation.
 */
export function editAmountText(previousText: string, text: string): string {
  if (!isKeystroke(previousText, text)) {
    const amount = parseRupiah(text);
    return amount === null ? text : groupThousands(amount);
  }
  if (!/^[\d.]*$/.test(text)) {
    return text;
  }
  const digits = text.replace(/\./g, '').replace(/^0+(?=\d)/, '');
  return groupThousands(digits.slice(0, MAX_AMOUNT_DIGIT_COUNT));
}

/** Adds the slashes of `DD/MM/YYYY` as its digits are typed, since a number pad has none. */
export function editDateText(text: string): string {
  return text.replace(/^(\d{2})(\d)$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d)$/, '$1/$2');
}
