import { test } from '../support';
import { saveBeneficiary, startSavedTransfer } from '../support/transfer';

test('recipients, History and statements of a customer with a past', async ({ phone, bank }) => {
  await phone.launch(await bank.seedLogins());
  await phone.tap('Add money');
  await phone.expectText('From another bank');
  await phone.capture('transfer/add-money');
  await phone.tap('Back');
  await phone.tap('Transfer');
  await phone.expectText('Kontrakan');
  await phone.capture('transfer/recipients');
  await phone.fill('Search name or number', 'zzz');
  await phone.capture('transfer/no-match');
  await phone.tap('Back');

  await phone.tap('See all');
  await phone.expectText(/QR payment ·/);
  await phone.capture('history/days');
  await phone.tap('Period: Any time');
  await phone.expectText('Last 7 days');
  await phone.capture('history/period-filter');
  await phone.tap('Choose dates');
  await phone.fill('From', '01/01/2020');
  await phone.capture('history/date-range');
  await phone.tap('Show transactions');
  await phone.fill('Search name or note', 'belanja');
  await phone.expectText('Sri Wahyuni');
  await phone.capture('history/filtered');
  await phone.tap('Statements');
  await phone.expectText('Up to today');
  await phone.capture('history/statements');

  await phone.launch();
  await phone.tap('Profile');
  await phone.tap('Beneficiaries');
  await phone.tap('Kontrakan');
  await phone.tap('Remove beneficiary');
  await phone.expectText('Past transfers stay');
  await phone.capture('transfer/remove-beneficiary');
  await phone.tap('Not now');
  await phone.tap('Back');
  await phone.capture('transfer/beneficiaries');
});

test('a transfer over the limit, and with the switch down', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 90_000_000 });
  await saveBeneficiary(bank, customer);
  await phone.launch(customer);
  await startSavedTransfer(phone, '60000000');
  await phone.expectText('over your daily limit');
  await phone.capture('transfer/over-limit');

  await bank.setFailureMode('interbank', 'server_error');
  await phone.launch();
  await phone.tap('Transfer');
  await phone.tap('Budi Santoso');
  await phone.expectText('This could not be loaded');
  await phone.capture('transfer/switch-down');
});

test('History with failed and pending rows, then offline', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 1_000_000 });
  await saveBeneficiary(bank, customer);
  for (const [mode, status] of [
    ['refusal', 'Failed'],
    ['timeout_after_accepting', 'Processing'],
  ] as const) {
    await bank.setFailureMode('interbank', mode);
    await phone.launch(customer);
    await startSavedTransfer(phone, '75000');
    await phone.confirmPayment(customer, 'Transfer Rp77.500', status);
  }
  await phone.launch(customer);
  await phone.tap('See all');
  await phone.expectText(/^Today$/);
  await phone.capture('history/statuses');
  await phone.setDevice({ isOnline: false });
  await phone.expectText('You are offline');
  await phone.capture('history/offline');
});

test('History while empty and while loading', async ({ page, phone, bank }) => {
  await phone.launch(await bank.createCustomer());
  await phone.tap('See all');
  await phone.expectText('Period');
  await phone.capture('history/empty');
  await page.route(/\/api\/transactions/, () => undefined);
  await phone.tap('Period: Any time');
  await phone.tap('Last month');
  await phone.capture('history/loading');
});
