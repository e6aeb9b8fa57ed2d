import type { Schemas } from '../../../services/api';

export type CreditCard = Schemas['CardResponse'];

/** Splits the issuer's `blocked` by who blocked the card, and adds an unconfirmed freeze. */
export function getCardState({ status, isFrozen, isFreezePending }: CreditCard) {
  if (isFreezePending) {
    return 'freezing';
  }
  return isFrozen ? 'frozen' : status;
}
