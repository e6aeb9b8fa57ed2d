import { expect, test } from '../support';

test('a new recipient at another bank is checked, saved and paid with the fee', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 1_000_000 });
  await phone.launch(customer);

  await phone.tap('Transfer');
  await phone.expectText('No recipients yet');
  await phone.capture('transfer/no-recipients');
  await phone.tap('New recipient');
  await phone.expectText('Instant and free');
  await phone.capture('transfer/banks');
  await phone.fill('Search banks', 'central asia');
  await phone.tap('BCA');
  await phone.fill('Account number', '5270310404');
  await phone.tap('Check account');
  await phone.expectText('We could not find this account');
  await phone.capture('transfer/account-not-found');
  await phone.fill('Account number', '527-031 8840');
  await phone.tap('Check account');
  await phone.fill('Amount', 'Rp 250.000,00');
  await phone.fill('Note (optional)', 'Arisan');
  await phone.expectText('Rp50.000.000');
  await phone.capture('transfer/amount');
  await phone.tap('Save this recipient');
  await phone.expectText('Budi Santoso is saved');
  await phone.tap('Continue');
  await phone.expectText('Transfer Rp252.500');
  await phone.capture('transfer/confirmation');
  await phone.confirmPayment(customer, 'Transfer Rp252.500');
  await phone.capture('transfer/receipt');

  expect(await bank.getBalance(customer)).toBe(747_500);
});

test('a beneficiary is added, renamed and removed in Profile', async ({ phone, bank }) => {
  const recipient = await bank.createCustomer({ fullName: 'Ahmad Fauzi' });
  await phone.launch(await bank.createCustomer());
  await phone.tap('Profile');
  await phone.tap('Beneficiaries');

  await phone.tap('Add beneficiary');
  await phone.tap('Instant and free');
  await phone.fill('Account number', recipient.accountNumber);
  await phone.capture('transfer/add-beneficiary');
  await phone.tap('Save');
  await phone.tap('Ahmad Fauzi');
  await phone.fill('Nickname (optional)', 'Kak Ahmad');
  await phone.capture('transfer/beneficiary');
  await phone.tap('Save');
  await phone.tap('Kak Ahmad');
  await phone.tap('Remove beneficiary');
  await phone.tap('Remove');

  await phone.expectText('No saved beneficiaries');
  await phone.capture('transfer/no-beneficiaries');
});

test('the account number is copied, and a credit from another bank reaches Home live', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);
  await phone.tap('Add money');
  await phone.expectText('From another bank');
  await phone.capture('transfer/add-money');
  await phone.tap('Copy number');
  expect(await phone.listDeviceEvents()).toContain(`Copied ${customer.accountNumber}`);
  await phone.tap('Back');
  await phone.tap(/Show balance/);

  await bank.callApi('/dev/transfers/incoming', {}, customer);

  await phone.expectText('Rp 600.000');
  await phone.tap('+Rp500.000');
  await phone.expectText('Incoming transfer');
  await phone.capture('transfer/incoming-receipt');
});
