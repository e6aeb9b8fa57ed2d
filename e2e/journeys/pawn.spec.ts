import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';
import { advanceDays, giveGoldPlan, pawnTenGrams, reopenFinancing } from '../support/financing';

test('a plan is pawned, reviewed, part-paid and redeemed', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 3_000_000 });
  await giveGoldPlan(bank, customer, 48);
  await phone.launch(customer);
  await phone.tap('Financing');
  await phone.tap('Gold instalment 10 gram');
  await phone.tap('Pawn this plan');
  await phone.expectText('Rp 14.974.968');
  await phone.tap('Apply for the pawn');
  await phone.expectText('Submitted');
  await phone.capture('financing/application-submitted');

  const consolePage = await openConsole(page, bank, 'reviewer');
  await consolePage.getByRole('link', { name: customer.fullName }).click();
  await captureConsole(consolePage, 'financing-pawn-review');
  await consolePage.getByRole('button', { name: 'Approve' }).click();

  await phone.expectText(/Accept the final terms by/);
  await phone.capture('financing/application-approved');
  await phone.tap('Review the final terms');
  await phone.expectText(/This closes your instalment plan/);
  await phone.capture('financing/pawn-confirmation');
  await phone.confirmPayment(customer, /^Sign and receive/);
  await phone.capture('financing/pawn-receipt');

  await reopenFinancing(phone, 'Gold pawn 10 gram');
  await phone.expectText('Rp 17.120.000');
  await phone.capture('financing/pawn-active');
  await phone.tap('Pay part');
  await phone.fill('Amount to pay', '2.120.000');
  await phone.capture('financing/pawn-part-payment');
  await phone.tap('Continue');
  await phone.confirmPayment(customer);

  await reopenFinancing(phone, 'Gold pawn 10 gram');
  await phone.tap('Redeem gold');
  await phone.confirmPayment(customer, 'Pay Rp15.000.000');
  await phone.expectText('Gold returned');
  expect(await bank.getBalance(customer)).toBe(854_968);
});

test('a pawn is renewed, left overdue and sold', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer();
  await pawnTenGrams(phone, bank, customer);

  await advanceDays(phone, bank, customer, 115);
  await phone.tap('Renew');
  await phone.expectText('New due date');
  await phone.capture('financing/pawn-renewal');
  await phone.confirmPayment(customer, 'Pay Rp985.000');

  await reopenFinancing(phone, 'Gold pawn 10 gram');
  await advanceDays(phone, bank, customer, 140);
  await phone.expectText(/we may sell enough of your gold/);
  await phone.capture('financing/pawn-overdue');
  await expect
    .poll(async () => (await bank.listMessages(customer.phone)).join())
    .toContain('is overdue');

  const consolePage = await openConsole(page, bank, 'reviewer');
  await consolePage.getByRole('link', { name: 'Overdue pawns' }).click();
  await captureConsole(consolePage, 'financing-overdue-pawns');
  await consolePage.getByRole('link', { name: customer.fullName }).click();
  await captureConsole(consolePage, 'financing-pawn-sale');
  await consolePage.getByRole('button', { name: 'Sell the gold' }).click();

  await phone.expectText(/We sold 9,04 gram of 10 gram/);
  await phone.capture('financing/pawn-sold');
});

test('a cancelled pawn is applied for again with its released gold', async ({ phone, bank }) => {
  const customer = await bank.createCustomer();
  await giveGoldPlan(bank, customer, 20);
  await bank.callApi('/dev/gold/grams', { grams: 4 }, customer);
  await phone.launch(customer);
  await phone.tap('Financing');
  await phone.tap('Work out my cash');
  await phone.expectText('Rp 6.775.000');
  await phone.tap('Apply for the pawn');
  await phone.tap('Cancel application');
  await phone.tap('Yes, cancel it');

  await phone.tap('Apply again');

  await phone.expectText('You have 4 gram available.');
});
