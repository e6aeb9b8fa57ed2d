import { expect, test } from '../support';
import { openCategory, openMeter, openSchoolBills } from '../support/bills';

const TOKEN_PATTERN = /^\d{4}( \d{4}){4}$/;

test('two school bills are paid at once, the older one included by itself', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 2_000_000 });
  await phone.launch(customer);
  await openCategory(phone, 'Education fee');
  await phone.fill('Name, city or code', 'cendekia depok');
  await expect(phone.findText('Universitas')).toBeHidden();
  await phone.tap('SMA Islam Cendekia Lazuar');
  await phone.fill('Student number', '002 4118');
  await phone.capture('bills/student-number');
  await phone.tap('Check bills');

  await phone.tap('Rp725.000');
  await phone.expectText('2 bills + Rp2.000 fee');
  await phone.capture('bills/school-bills');
  await phone.tap('Continue');
  await phone.expectText('Pay Rp1.377.000');
  await phone.capture('bills/school-confirmation');
  await phone.confirmPayment(customer, 'Pay Rp1.377.000');

  await phone.expectText('9101 0024118');
  await phone.capture('bills/school-receipt');
  expect(await bank.getBalance(customer)).toBe(623_000);
});

test('a saved student shows what remains after a part-payment', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 2_000_000 });
  await phone.launch(customer);
  await openSchoolBills(phone, bank);
  await phone.tap('Save');
  await phone.fill('Nickname', 'Kakak');
  await phone.capture('bills/save-number');
  await phone.tap('Save');
  await phone.tap('Building fee');
  await phone.fill('Amount for Building fee', '400000');
  await phone.tap('Continue');
  await phone.expectText('The minimum is Rp500.000.');
  await phone.fill('Amount for Building fee', '1.200.000');
  await phone.expectText('Rp1.800.000 remains after this payment.');
  await phone.capture('bills/part-payment');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Pay Rp1.202.000');
  await phone.capture('bills/part-payment-receipt');

  await phone.tap('Done');
  await phone.tap('Bills');
  await phone.tap('Kakak');

  await expect(phone.findControl('Building fee')).toContainText('Rp1.800.000');
  await phone.tap('Payment history');
  await phone.expectText('−Rp1.202.000');
  await phone.capture('bills/history');
});

test('a token that arrives after a timeout is shown, and stays offline', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await bank.setFailureMode('billers', 'timeout_after_accepting');
  await phone.launch(customer);
  await openMeter(phone, bank);
  await phone.tap('Rp50.000');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Pay Rp52.500', 'Processing');

  await phone.advanceClock({ seconds: 30 });
  const token = await phone.findText(TOKEN_PATTERN).innerText();
  await phone.tap('Copy token');
  expect((await phone.listDeviceEvents()).join()).toContain(token.replaceAll(' ', ''));

  await phone.tap('Done');
  await phone.expectText('−Rp52.500');
  await phone.setDevice({ isOnline: false });
  await phone.tap('PLN Prabayar');
  await phone.expectText(token);
});

test('Top up on Home fills an e-wallet', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);
  await phone.tap('Top up');
  await phone.expectText('LinkAja');
  await phone.capture('bills/wallets');
  await phone.tap('GoPay');
  await phone.fill('Mobile number', '+62 812-9876-5432');
  await phone.capture('bills/wallet-number');
  await phone.tap('Check number');
  await phone.expectText('Ahmad F****');
  await phone.tap('Rp50.000');
  await phone.capture('bills/wallet-amount');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Pay Rp51.000');
  await phone.capture('bills/wallet-receipt');

  expect(await bank.getBalance(customer)).toBe(49_000);
});
