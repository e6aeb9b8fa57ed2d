import { parseDigits } from '../../../utils/parseInput';

const CARD_NUMBER_LENGTH = 16;

function hasValidLuhnChecksum(digits: string): boolean {
  const values = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 ? 2 : 1));
  return values.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

export function parseCardNumber(text: string): string | null {
  const digits = parseDigits(text);
  return digits?.length === CARD_NUMBER_LENGTH && hasValidLuhnChecksum(digits) ? digits : null;
}

/** Returns `MM/YY`. */
export function parseExpiry(text: string): string | null {
  const [, month, year] = /^(0?[1-9]|1[0-2])\s*[/.\s-]?\s*(?:20)?(\d{2})$/.exec(text.trim()) ?? [];
  return month && year ? `${month.padStart(2, '0')}/${year}` : null;
}

export function editCardNumberText(text: string): string {
  return text.replace(/\D/g, '').replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** Adds the slash as the digits are typed, since a number pad has none. */
export function editExpiryText(text: string): string {
  return text.replace(/^(0[1-9]|1[0-2]|[2-9])(\d+)$/, '$1/$2');
}
