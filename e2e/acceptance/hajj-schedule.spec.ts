import { expect, test } from '../support';
import { advanceToNextRun } from '../support/hajj';

test('a plan for 500,000 on day 5 raises the hajj balance on day 5, with a push', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 1_000_000 });
  await phone.launch(customer);

  await phone.tap('Worship');
  await phone.tap('Hajj');
  await phone.expectText('Start saving for hajj');
  await phone.capture('hajj/introduction');
  await phone.tap('Open hajj savings');
  await phone.tap('Rp100.000');
  await phone.capture('hajj/first-deposit');
  await phone.tap('Continue');
  await phone.expectText('Wadiah contract');
  await phone.capture('hajj/opening-confirmation');
  await phone.confirmPayment(customer, 'Deposit Rp100.000');
  await phone.capture('hajj/receipt');
  await phone.tap('View hajj savings');

  await phone.tap('Set up a schedule');
  await phone.tap('Rp500.000');
  await phone.tap('Day 5 of each month');
  await phone.capture('hajj/plan-form');
  await phone.tap('Continue');
  await phone.expectText('Target reached');
  await phone.capture('hajj/plan-confirmation');
  await phone.tap('Save schedule');
  await phone.enterPin(customer.pin);
  await phone.expectText(/^On track for/);

  await advanceToNextRun(phone, bank, customer);
  await phone.expectText('Rp500.000 was added to your hajj savings.');
  await phone.expectText('Rp 600.000');
  await phone.capture('hajj/push');
  expect(await bank.getBalance(customer)).toBe(400_000);
});
