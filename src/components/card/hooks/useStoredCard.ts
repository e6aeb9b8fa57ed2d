import { useApiQuery } from '../../../hooks/useApiQuery';

/** The last known card, which needs no call to the issuer. */
export function useStoredCard() {
  return useApiQuery('/card', {});
}
