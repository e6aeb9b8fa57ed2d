import type { Schemas } from '../../../services/api';
import { parseDigits } from '../../../utils/parseInput';

export type Beneficiary = Schemas['BeneficiaryResponse'];

export interface AccountAddress {
  bankCode: string;
  accountNumber: string;
}

/** The server's limit for a note and a nickname. */
export const MAX_LABEL_LENGTH = 50;

export function isSameAccount(first: AccountAddress, second: AccountAddress): boolean {
  return first.bankCode === second.bankCode && first.accountNumber === second.accountNumber;
}

/** True when every word of `search` is in one of `texts`. Digits may be typed in groups. */
export function matchesSearch(search: string, ...texts: (string | null)[]): boolean {
  const searchedText = texts.join(' ').toLowerCase();
  const words = (parseDigits(search) ?? search).toLowerCase().split(/\s+/);
  return words.every((word) => searchedText.includes(word));
}

export function filterBeneficiaries(beneficiaries: Beneficiary[], search: string): Beneficiary[] {
  return beneficiaries.filter((item) =>
    matchesSearch(search, item.name, item.nickname, item.bankName, item.accountNumber)
  );
}
