// Numbers use Indonesian separators in both languages, as on every price tag. Hermes's Intl
// differs by OS version, so none of this uses it.

export function groupThousands(digits: string | number): string {
  return String(digits).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatRupiah(amount: number): string {
  return `${amount < 0 ? '−' : ''}Rp${groupThousands(Math.abs(amount))}`;
}

export function formatSignedRupiah(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatRupiah(amount)}`;
}

/** Formats with up to `maxDecimalCount` decimals and no trailing zeros. */
export function formatDecimal(value: string | number, maxDecimalCount = 4): string {
  const [whole = '', fraction = ''] = Number(value).toFixed(maxDecimalCount).split('.');
  const decimals = fraction.replace(/0+$/, '');
  return groupThousands(whole) + (decimals && `,${decimals}`);
}

export function formatGrams(grams: string): string {
  return `${formatDecimal(grams)} gram`;
}

/** Formats a fraction: "0.063" gives "6,3%". */
export function formatRate(rate: string | number): string {
  return `${formatDecimal(Number(rate) * 100, 2)}%`;
}

export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+62(\d{3})(\d{4})/, '0$1 $2 ');
}

/** Formats a duration as `m:ss`, never below zero. */
export function formatCountdown(milliseconds: number): string {
  const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
