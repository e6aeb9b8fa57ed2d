import { expect, test } from '../support';
import { giveGoldPlan } from '../support/financing';

test('a plan that is 70% paid is not yet eligible for a pawn', async ({ phone, bank }) => {
  const customer = await bank.createCustomer();
  await giveGoldPlan(bank, customer, 42);
  await phone.launch(customer);

  await phone.tap('Financing');
  await phone.tap('Work out my cash');

  await phone.expectText('Not yet eligible');
  await phone.expectText('Instalments still needed to reach 80%: 6');
  await expect(phone.findControl('Apply for the pawn')).toHaveCount(0);
  await phone.capture('financing/pawn-not-eligible');
});

test('a plan that is 80% paid shows a loan value of 85%', async ({ phone, bank }) => {
  const customer = await bank.createCustomer();
  await giveGoldPlan(bank, customer, 48);
  await phone.launch(customer);

  await phone.tap('Financing');
  await phone.tap('Work out my cash');

  await phone.expectText('48 of 60 instalments paid');
  await expect(phone.findText('Appraised value').locator('..')).toContainText('Rp20.000.000');
  await expect(phone.findText('Loan (85%)').locator('..')).toContainText('Rp17.000.000');
  await phone.capture('financing/pawn-form-plan');
});
