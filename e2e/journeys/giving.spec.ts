import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';

test('zakat on wealth is paid, listed for the year and owed in the console', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000_000 });
  await phone.launch(customer);

  await phone.tap('Worship');
  await phone.tap('Zakat');
  await phone.fill('Other assets', '320000000');
  await phone.fill('Debts due', '20000000');
  await phone.tap('Calculate zakat');
  await phone.tap('LAZ Cahaya Ilmu');
  await phone.capture('zakat/due');
  await phone.tap('Pay zakat');
  await phone.expectText('Zakat (2,5%)');
  await phone.capture('zakat/confirmation');
  await phone.confirmPayment(customer, 'Pay Rp10.000.000');
  await phone.capture('zakat/receipt');
  await phone.tap('Done');
  await phone.tap('Worship');
  await phone.tap('Zakat');
  await phone.tap('Zakat paid');
  await phone.expectText('Rp 10.000.000');
  await phone.capture('zakat/history');

  const consolePage = await openConsole(phone.page, bank);
  await consolePage.getByRole('link', { name: 'Institution balances' }).click();
  await expect(consolePage.getByRole('row', { name: /LAZ Cahaya Ilmu/ })).toContainText(
    'Rp10.000.000'
  );
  await captureConsole(consolePage, 'institution-balances');
});

test("a donation raises its campaign's progress", async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 500_000 });
  await phone.launch(customer);

  await phone.tap('Worship');
  await phone.tap('Infaq');
  await phone.expectText('Rp162.500.000');
  await phone.capture('giving/campaigns');
  await phone.tap('Scholarships for 100 orphans');
  await phone.tap('Rp100.000');
  await phone.capture('giving/campaign');
  await phone.tap('Continue');
  await phone.expectText('Give Rp100.000');
  await phone.capture('giving/confirmation');
  await phone.confirmPayment(customer, 'Give Rp100.000');
  await phone.tap('Done');

  await phone.tap('Worship');
  await phone.tap('Infaq');
  await phone.expectText('Rp162.600.000');
});
