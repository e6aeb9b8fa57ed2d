import { useNow } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';

/** Returns when the current PIN lock ends, or null without one. */
export function usePinLock(): string | null {
  const lockedUntil = useProfile().data?.lockedUntil;
  const now = useNow();
  return lockedUntil && now < Date.parse(lockedUntil) ? lockedUntil : null;
}
