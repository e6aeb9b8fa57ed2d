import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { scanSample } from '../support/qr';
import { saveBeneficiary, startSavedTransfer } from '../support/transfer';

const PIN_DIGIT_COUNT = 6;

/** Counts the pointer presses that reach the app. Typing into a field causes none. */
async function countTaps(page: Page, runJourney: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  await runJourney();
  return (await counter.jsonValue()).tapCount;
}

test('a repeat transfer takes 4 taps besides the amount and the PIN', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await saveBeneficiary(bank, customer);
  await phone.launch(customer);

  const tapCount = await countTaps(page, async () => {
    await startSavedTransfer(phone, '50000');
    await phone.confirmPayment(customer, 'Transfer Rp52.500');
  });

  expect(tapCount - PIN_DIGIT_COUNT).toBe(4);
});

test('a fixed-amount QR payment takes 2 taps besides the PIN', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);

  const tapCount = await countTaps(page, async () => {
    await scanSample(phone, bank, 'Fixed amount');
    await phone.confirmPayment(customer, 'Pay Rp25.000');
  });

  expect(tapCount - PIN_DIGIT_COUNT).toBe(2);
});
