import { useMutation } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useFinishFlow } from '../../../hooks/useAppNavigation';
import type { ScreenLink } from '../../../navigation/types';
import { hasErrorCode, isRefusal } from '../../../services/api';
import {
  removeAttempt,
  saveAttempt,
  sendAttempt,
  type PaymentAttempt,
} from '../utils/paymentAttempts';
import { cacheTransaction } from './useTransaction';

type Submission = Omit<PaymentAttempt, 'idempotencyKey'> & { pin: string };

/** Returns the next screen. A refusal rejects, since only then is it certain that no money moved. */
async function submitPayment({ pin, ...order }: Submission): Promise<ScreenLink> {
  const attempt = { ...order, idempotencyKey: createUuid() };
  const { idempotencyKey } = attempt;
  await saveAttempt(attempt);
  const payment = await sendAttempt(attempt, pin).catch(async (error: unknown) => {
    if (isRefusal(error) && !hasErrorCode(error, 'QUOTE_ALREADY_PAID')) {
      await removeAttempt(idempotencyKey);
      throw error;
    }
    return null;
  });
  if (!payment || payment.status === 'pending') {
    return { screen: 'Processing', params: { idempotencyKey } };
  }
  cacheTransaction(payment);
  void removeAttempt(idempotencyKey);
  return { screen: 'Receipt', params: { transactionId: payment.id } };
}

export function useSubmitPayment(onSent: () => void) {
  const finishFlow = useFinishFlow();
  return useMutation({
    mutationFn: submitPayment,
    onSuccess(link) {
      onSent();
      finishFlow(link);
    },
  });
}
