import { useEffect } from 'react';
import { useOpenLink } from '../../../hooks/useAppNavigation';
import { listAttempts } from '../utils/paymentAttempts';

/** Reopens "Processing" when the app was closed during a payment. */
export function ResumePayments() {
  const openLink = useOpenLink();
  useEffect(() => {
    void listAttempts().then((attempts) => {
      const idempotencyKey = attempts.at(-1)?.idempotencyKey;
      if (idempotencyKey) {
        openLink({ screen: 'Processing', params: { idempotencyKey } });
      }
    });
  }, [openLink]);
  return null;
}
