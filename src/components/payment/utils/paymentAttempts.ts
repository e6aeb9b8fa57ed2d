import { api, invalidatePath, type Transaction } from '../../../services/api';
import { customerStorage } from '../../../services/customerStorage';

const STORAGE_KEY = 'paymentAttempts';

/** Stored before a payment is sent, so that a restart can find its outcome. It holds no PIN. */
export interface PaymentAttempt {
  idempotencyKey: string;
  quoteId: string;
  accountId: string;
  title: string;
  total: number;
}

export async function listAttempts(): Promise<PaymentAttempt[]> {
  return JSON.parse((await customerStorage.getItem(STORAGE_KEY)) ?? '[]') as PaymentAttempt[];
}

async function replaceAttempt(
  idempotencyKey: string,
  replacements: PaymentAttempt[]
): Promise<void> {
  const otherAttempts = (await listAttempts()).filter(
    (attempt) => attempt.idempotencyKey !== idempotencyKey
  );
  await customerStorage.setItem(STORAGE_KEY, JSON.stringify([...otherAttempts, ...replacements]));
}

export function saveAttempt(attempt: PaymentAttempt): Promise<void> {
  return replaceAttempt(attempt.idempotencyKey, [attempt]);
}

export function removeAttempt(idempotencyKey: string): Promise<void> {
  return replaceAttempt(idempotencyKey, []);
}

export async function sendAttempt(attempt: PaymentAttempt, pin: string): Promise<Transaction> {
  try {
    return await api.post('/payments', {
      header: { 'Idempotency-Key': attempt.idempotencyKey },
      body: { quoteId: attempt.quoteId, accountId: attempt.accountId, pin },
    });
  } finally {
    // A refusal can change data too: a wrong PIN may start a lock.
    void invalidatePath('/');
  }
}
