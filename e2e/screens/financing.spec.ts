import { test } from '../support';
import { openConsole } from '../support/console';
import { advanceDays, giveGoldPlan, pawnTenGrams } from '../support/financing';

test('financing with nothing yet', async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer());
  await phone.tap('Financing');
  await phone.tap('My applications');
  await phone.expectText('No applications yet');
  await phone.capture('financing/applications-empty');
  await phone.tap('Back');
  await phone.tap('My financings');
  await phone.expectText('No active financing');
  await phone.capture('financing/financings-empty');
  await phone.tap('Back');

  await phone.tap('Work out my cash');
  await phone.expectText('No gold to pawn');
  await phone.capture('financing/pawn-no-gold');
  await phone.tap('Gold instalment');
  await phone.capture('financing/pawn-no-plan');
  await phone.tap('How a gold pawn works');
  await phone.expectText('If you are late');
  await phone.capture('financing/pawn-guide');
  await phone.tap('Close');
  await phone.tap('Start a plan');
  await phone.fill('Down payment', '100.000');
  await phone.expectText(/The down payment must be at least/);
  await phone.capture('financing/down-payment-too-low');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Multipurpose financing');
  await phone.tap('Submit application');
  await phone.expectText('Add your income document.');
  await phone.capture('financing/form-errors');
  await phone.tap('Use camera');
  await phone.expectText('Photograph the whole page');
  await phone.capture('financing/income-camera');
  await phone.tap('Back');
  await phone.fill('Amount needed', '5.000.000');
  await phone.tap('Back');
  await phone.expectText('Leave without sending?');
  await phone.capture('financing/form-discard');
  await phone.tap('Leave');
  await phone.expectText('Work out my cash');
});

test('financing with a history', async ({ page, phone, bank }) => {
  const customer = await bank.seedLogins();
  await giveGoldPlan(bank, customer, 20, 1);
  await phone.launch(customer);
  await phone.tap('Financing');
  await phone.tap('Gold instalment');
  await phone.expectText('Your costs');
  await phone.tap('Submit application');
  await phone.tap('Cancel application');
  await phone.capture('financing/application-cancel');
  await phone.tap('Not now');
  await phone.tap('Back');
  await phone.expectText('In progress');
  await phone.capture('financing/hub');
  await phone.tap('My applications');
  await phone.expectText('Disbursed');
  await phone.capture('financing/applications');
  await phone.tap('Multipurpose financing');
  await phone.expectText('Signed terms');
  await phone.capture('financing/application-disbursed');
  await phone.tap('See this financing');
  await page.getByRole('switch', { name: 'Automatic debit' }).click();
  await phone.expectText(/Debit each instalment/);
  await phone.capture('financing/automatic-debit');

  await phone.launch();
  await phone.tap('Financing');
  await phone.tap('My financings');
  await phone.expectText('Closed');
  await phone.capture('financing/financings');
  await phone.tap(/days? overdue/);
  await phone.expectText(/There is no late fee/);
  await phone.capture('financing/contract-overdue');
  await phone.tap('Back');
  await phone.tap('Gold pawn 3 gram');
  await phone.findText('Owed today').scrollIntoViewIfNeeded();
  await phone.capture('financing/pawn-statement');

  await phone.launch(undefined, { isOffline: true });
  await phone.tap('Financing');
  await phone.capture('financing/hub-offline');
});

test('a pawn whose gold has fallen', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer();
  await pawnTenGrams(phone, bank, customer);
  await advanceDays(phone, bank, customer, 136);
  for (const sellPerGram of [1_920_000, 1_840_000, 1_770_000]) {
    await bank.callApi('/dev/gold/price', { sellPerGram });
  }
  await phone.tap('Renew');
  await phone.expectText(/now secures a smaller loan/);
  await phone.capture('financing/pawn-renewal-excess');

  const consolePage = await openConsole(page, bank, 'reviewer');
  await consolePage.getByRole('link', { name: 'Overdue pawns' }).click();
  await consolePage.getByRole('link', { name: customer.fullName }).click();
  await consolePage.getByRole('button', { name: 'Sell the gold' }).click();
  await phone.launch();
  await phone.tap('Financing');
  await phone.tap('Still owed');
  await phone.expectText('Still owed after the sale');
  await phone.capture('financing/pawn-shortfall');
  await phone.tap('Pay the rest');
  await phone.confirmPayment(customer);
});
