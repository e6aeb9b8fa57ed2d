import { useMutation, useQuery } from '@tanstack/react-query';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { Schemas } from '../../../services/api';
import { listAttempts, sendAttempt, type PaymentAttempt } from '../utils/paymentAttempts';
import { POLL_INTERVAL_MILLISECONDS } from './useTransaction';

/** Only the server says "not paid"; without its answer the state is `unknown`. */
type AttemptState = 'unknown' | 'pending' | 'resolved' | 'notReceived' | 'notPaid';

function getAttemptState(outcome: Schemas['PaymentOutcomeResponse'] | undefined): AttemptState {
  if (!outcome) {
    return 'unknown';
  }
  if (outcome.payment) {
    return outcome.payment.status === 'pending' ? 'pending' : 'resolved';
  }
  return outcome.isQuotePayable ? 'notReceived' : 'notPaid';
}

export function useStoredAttempt(idempotencyKey: string): PaymentAttempt | undefined {
  const { data } = useQuery({
    queryKey: ['paymentAttempts', idempotencyKey],
    queryFn: listAttempts,
    networkMode: 'always',
    staleTime: 'static',
  });
  return data?.find((attempt) => attempt.idempotencyKey === idempotencyKey);
}

export function useAttemptOutcome(attempt: PaymentAttempt) {
  const { idempotencyKey, quoteId } = attempt;
  const { data } = useApiQuery(
    '/payments/outcome',
    { query: { idempotencyKey, quoteId } },
    { refetchInterval: POLL_INTERVAL_MILLISECONDS }
  );
  const resend = useMutation({ mutationFn: (pin: string) => sendAttempt(attempt, pin) });
  return { state: getAttemptState(data), payment: data?.payment, resend };
}
