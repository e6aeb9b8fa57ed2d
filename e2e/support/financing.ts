import type { Bank, TestCustomer } from './Bank';
import type { Phone } from './Phone';

export async function giveGoldPlan(
  bank: Bank,
  customer: TestCustomer,
  paidCount: number,
  overdueCount = 0
): Promise<void> {
  await bank.callApi(
    `/dev/financing/plans?paidCount=${paidCount}&overdueCount=${overdueCount}`,
    {},
    customer
  );
}

/** Leaves a receipt, and opens a row of the Financing tab. */
export async function reopenFinancing(phone: Phone, name: string): Promise<void> {
  await phone.tap('Done');
  await phone.tap('Financing');
  await phone.tap(name);
}

/** Approves the application that is on screen, and opens its final terms. */
export async function openFinalTerms(
  phone: Phone,
  bank: Bank,
  customer: TestCustomer
): Promise<void> {
  await phone.expectText(/We will notify you of the decision/);
  await bank.callApi('/dev/financing/approve', {}, customer);
  await phone.tap('Review the final terms');
}

/** Pawns 10 g from the holding for the maximum loan, and opens the pawn. */
export async function pawnTenGrams(
  phone: Phone,
  bank: Bank,
  customer: TestCustomer
): Promise<void> {
  await bank.callApi('/dev/gold/grams', { grams: 10 }, customer);
  await phone.launch(customer);
  await phone.tap('Financing');
  await phone.tap('Work out my cash');
  await phone.expectText('Rp 16.975.000');
  await phone.capture('financing/pawn-form-holding');
  await phone.tap('Apply for the pawn');
  await openFinalTerms(phone, bank, customer);
  await phone.confirmPayment(customer, 'Sign and receive Rp16.975.000');
  await reopenFinancing(phone, 'Gold pawn 10 gram');
}

/** A session ends after 90 unused days, so the customer opens the app on the way. */
export async function advanceDays(
  phone: Phone,
  bank: Bank,
  customer: TestCustomer,
  dayCount: number
): Promise<void> {
  for (let remainingCount = dayCount; remainingCount > 0; remainingCount -= 80) {
    await phone.advanceClock({ days: Math.min(remainingCount, 80) });
    await bank.getBalance(customer);
  }
}
