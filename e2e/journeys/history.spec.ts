import { expect, test } from '../support';
import { scanSample } from '../support/qr';
import { saveBeneficiary, startSavedTransfer } from '../support/transfer';

test('a transfer is found in History, saved as an image and paid again', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await saveBeneficiary(bank, customer);
  await phone.launch(customer);
  await startSavedTransfer(phone, '20000');
  await phone.confirmPayment(customer, 'Transfer Rp22.500');
  await phone.tap('Done');
  await phone.tap('See all');

  await phone.tap('Type: All types');
  await phone.tap('Zakat');
  await phone.expectText('No matching transactions');
  await phone.capture('history/no-match');
  await phone.tap('Clear filters');
  await phone.expectText('Opening balance');
  await phone.fill('Search name or note', 'santoso');
  await expect(phone.findText('Opening balance')).toBeHidden();
  await phone.tap('−Rp22.500');
  await phone.tap('Save as image');
  await phone.expectText('Receipt saved');
  expect(await phone.listDeviceEvents()).toEqual([
    expect.stringMatching(/^Saved Wafira-WF\w+\.png$/),
  ]);
  await phone.tap('Pay again');
  await phone.tap('Continue');
  await phone.expectText('You paid this payee the same amount');
  await phone.capture('transfer/duplicate-warning');
  await phone.confirmPayment(customer, 'Transfer Rp22.500');

  expect(await bank.getBalance(customer)).toBe(55_000);
});

test("this month's statement is shared as a PDF", async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer({ balance: 100_000 }));
  await phone.tap('See all');
  await phone.tap('Statements');

  await phone.tap('Up to today');

  await expect
    .poll(() => phone.listDeviceEvents())
    .toEqual([expect.stringMatching(/^Shared Wafira-\d{10}-\d{4}-\d{2}\.pdf$/)]);
});

test("a merchant's refund links to its payment", async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);
  await scanSample(phone, bank, 'Fixed amount');
  await phone.confirmPayment(customer);
  await phone.tap('Done');

  await bank.callApi('/dev/qr/refunds', {}, customer);
  await phone.tap('+Rp25.000');
  await phone.expectText('Merchant refund');
  await phone.capture('qr/refund');
  await phone.tap('See the original payment');

  await phone.expectText('Refunded by merchant');
});
