import { captureConsole, test } from '../support';
import { openCategory, openMeter, openSchoolBills, pasteVirtualAccount } from '../support/bills';
import { openConsole } from '../support/console';

const SCHOOL_STATES = [
  ['Student not found', 'Number not found', 'not-found'],
  ['Nothing due', 'Nothing is due', 'nothing-due'],
  ['Bills already paid', 'Every bill for this number', 'already-paid'],
  ['Payment period closed', 'The payment period has closed', 'period-closed'],
  ['Institution unavailable', 'Unavailable for now', 'unavailable'],
  ['Part-payment with components', '2 open bills', 'university'],
  ['24 open bills', '24 open bills', 'many-bills'],
] as const;

test('the hub and the search with saved numbers', async ({ phone, bank }) => {
  await phone.launch(await bank.seedLogins());
  await phone.tap('Bills');
  await phone.expectText('Rumah');
  await phone.capture('bills/hub');
  await phone.tap('Education fee');
  await phone.expectText('Universitas Bahtera Ilmu');
  await phone.capture('bills/institutions');
  await phone.tap('Nadia');
  await phone.tap('Saved');
  await phone.tap('Remove');
  await phone.expectText('Remove Nadia?');
  await phone.capture('bills/remove-number');
});

test('each answer of a school', async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer());
  await phone.tap('Bills');
  await phone.expectText('Save a number when');
  await phone.capture('bills/hub-empty');
  await phone.tap('Education fee');
  await phone.fill('Name, city or code', 'sekolah antah');
  await phone.expectText('No match');
  await phone.capture('bills/no-match');
  for (const [sampleLabel, text, name] of SCHOOL_STATES) {
    await pasteVirtualAccount(phone, bank, sampleLabel);
    await phone.expectText(text);
    await phone.capture(`bills/${name}`);
    await phone.tap('Back');
  }
  await phone.capture('bills/virtual-account-match');
  await pasteVirtualAccount(phone, bank, 'Minimum, maximum and open amounts');
  await phone.tap('Select all');
  await phone.capture('bills/amount-modes');
  await phone.tap('Payment history');
  await phone.expectText('No payments yet');
  await phone.capture('bills/history-empty');
});

test('an inquiry that loads, goes offline and expires', async ({ page, phone, bank }) => {
  await phone.launch(await bank.createCustomer({ balance: 1_000_000 }));
  await page.route('**/api/bills/inquiry', () => undefined, { times: 1 });
  await openMeter(phone, bank);
  await phone.capture('bills/loading');
  await phone.launch();
  await openMeter(phone, bank);
  await phone.tap('Rp20.000');
  await phone.setDevice({ isOnline: false });
  await phone.capture('bills/offline');
  await phone.setDevice({ isOnline: true });
  await phone.advanceClock({ minutes: 11 });
  await phone.tap('Continue');
  await phone.expectText('Pay Rp22.500');
  await phone.expectText('We checked with the biller again');
  await phone.capture('bills/rechecked-before-quote');
});

test('a bill that was paid elsewhere, and one that is pending', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 2_000_000 });
  await phone.launch(customer);
  await openSchoolBills(phone, bank);
  await phone.tap(/days overdue/);
  await phone.tap('Continue');
  await bank.callApi('/dev/simulator/billers/pay-elsewhere', {});
  await phone.confirmPayment(customer, 'Pay Rp652.000', 'Failed');
  await phone.capture('bills/paid-elsewhere');
  await phone.tap('Done');
  await bank.setFailureMode('billers', 'timeout_before_accepting');
  await openSchoolBills(phone, bank);
  await phone.tap('Rp725.000');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Pay Rp727.000', 'Processing');
  await phone.tap('Close');
  await openSchoolBills(phone, bank);
  await phone.expectText('A payment for this is being processed');
  await phone.capture('bills/pending-bill');
});

test('a token that has not arrived', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);
  await openMeter(phone, bank, 'Meter whose token is late');
  await phone.tap('Rp20.000');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Pay Rp22.500', 'Processing');
  await phone.tap('Close');
  await phone.tap('PLN Prabayar');
  await phone.expectText('Your token will appear here');
  await phone.capture('bills/token-pending');
});

test('the other categories', async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer());
  await openCategory(phone, 'Electricity bill');
  await phone.fill('Customer ID', '5321');
  await phone.tap('Check bills');
  await phone.expectText('Enter 12 digits.');
  await phone.capture('bills/invalid-number');
  await phone.fill('Customer ID', await bank.getSample('Electricity bill, water or internet'));
  await phone.tap('Check bills');
  await phone.expectText('1 open bill');
  await phone.capture('bills/electricity-bill');
  await phone.launch();
  await openCategory(phone, 'Data plan');
  await phone.tap('Telkomsel');
  await phone.tap('Use my number');
  await phone.tap('Check number');
  await phone.tap('20 GB, 30 days');
  await phone.capture('bills/data-plans');
  await phone.launch();
  await phone.tap('Top up');
  await phone.tap('OVO');
  await phone.fill('Mobile number', await bank.getSample('Full e-wallet'));
  await phone.tap('Check number');
  await phone.expectText('This wallet is at its limit');
  await phone.capture('bills/wallet-full');
});

test('the billers in the console', async ({ page, bank }) => {
  const consolePage = await openConsole(page, bank);
  await consolePage.getByRole('link', { name: 'Billers' }).click();
  await captureConsole(consolePage, 'billers');
  await consolePage.goto('/console/billers/new');
  await captureConsole(consolePage, 'biller-new');
});
