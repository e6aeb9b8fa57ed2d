import { test, type Bank, type Phone } from '../support';
import { openSchoolBills } from '../support/bills';
import { scanSample } from '../support/qr';

// Each is as long as the server accepts; the e-mail address and street address are merely long.
const CUSTOMER_NAME =
  'Raden Ayu Siti Nurhaliza Kusumawardhani Prawiranegara Mangkunegara Sastrowardoyo Hadiningrat Maulida';
const RECIPIENT_NAME =
  'MUHAMMAD ABDURRAHMAN WAHIDDUDDIN FATHURRAHMAN ZULKARNAIN WIRAKUSUMAH SASTRAWINATA MANGKUBUMI SIREGAR';
const NOTE = 'Pelunasan biaya renovasi rumah dan perabotan dapur';
const NICKNAME = 'Paman Abdurrahman kontraktor rumah di Banjarnegara';

async function scrollToText(phone: Phone, text: string | RegExp) {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.findText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function createWealthyCustomer(bank: Bank) {
  return bank.createCustomer({
    fullName: CUSTOMER_NAME,
    email: 'raden.ayu.siti.nurhaliza.kusumawardhani@kepegawaian.universitas.example.com',
    address:
      'Perumahan Griya Permata Indah Sejahtera Blok AB-12 No. 345, RT 012 RW 034, Kelurahan Talang Ubi Selatan, Kecamatan Talang Ubi, Kabupaten Penukal Abab Lematang Ilir, Sumatera Selatan 31211',
    balance: 999_250_000_000,
  });
}

test('Home, History and Profile with the longest name and balance', async ({ phone, bank }) => {
  await phone.launch(await createWealthyCustomer(bank));
  await phone.tap(/Show balance/);
  await phone.expectText('Opening balance');
  await phone.capture('long/home');
  await phone.tap('Add money');
  await phone.capture('long/add-money');
  await phone.tap('Back');
  await phone.tap('Opening balance');
  await phone.capture('long/opening-receipt');
  await phone.tap('Done');
  await phone.tap('Profile');
  await phone.capture('long/profile');
  await scrollToText(phone, 'Change e-mail');
  await phone.capture('long/profile-contacts');
  await phone.tap('Personal data');
  await phone.expectText('Perumahan Griya');
  await phone.capture('long/personal-data');
  await phone.page.goto('/phone.html?lock=absent');
  await phone.expectText('Enter your PIN to open Wafira');
  await phone.capture('long/lock');
});

test('a transfer with the longest name, nickname and note', async ({ phone, bank }) => {
  const customer = await createWealthyCustomer(bank);
  const recipient = await bank.createCustomer({ fullName: RECIPIENT_NAME });
  const { bankCode } = await bank.callApi<{ bankCode: string }>('/accounts', undefined, customer);
  await bank.callApi(
    '/beneficiaries',
    { bankCode, accountNumber: recipient.accountNumber, nickname: NICKNAME },
    customer
  );
  await phone.launch(customer);
  await phone.tap('Transfer');
  await phone.expectText(NICKNAME);
  await phone.capture('long/recipients');
  await phone.tap(NICKNAME);
  await phone.fill('Amount', '999250000000');
  await phone.tap('Continue');
  await phone.expectText('over your daily limit');
  await phone.capture('long/transfer-amount');
  await phone.fill('Amount', '50000000');
  await phone.fill('Note (optional)', NOTE);
  await phone.tap('Continue');
  await phone.expectText('Transfer Rp50.000.000');
  await phone.capture('long/transfer-confirmation');
  await phone.tap('Transfer Rp50.000.000');
  await phone.capture('long/transfer-pin');
  await phone.enterPin(customer.pin);
  await phone.expectText('Successful');
  await phone.capture('long/transfer-receipt');

  await phone.launch(recipient);
  await phone.tap(/^Notifications/);
  await phone.expectText(/Rp50.000.000/);
  await phone.capture('long/inbox');
});

test('a merchant and a school with the longest names and amounts', async ({ phone, bank }) => {
  const customer = await createWealthyCustomer(bank);
  await phone.launch(customer);
  await scanSample(phone, bank, 'Long names');
  await phone.expectText('Pay Rp10.000.000');
  await phone.capture('long/qr-confirmation');
  await phone.confirmPayment(customer);
  await phone.capture('long/qr-receipt');
  await phone.tap('Done');

  await openSchoolBills(phone, bank, 'Long names and amounts');
  await phone.expectText('1 open bill');
  await phone.capture('long/school-bills');
  await scrollToText(phone, 'Teaching hospital');
  await phone.capture('long/school-bill');
  await phone.tap('Save');
  await phone.expectText('Due-date reminder');
  await phone.tap('Save');
  await phone.tap('Continue');
  await phone.expectText('Pay Rp1.250.010.000');
  await phone.capture('long/school-confirmation');
  await phone.confirmPayment(customer);
  await scrollToText(phone, 'Virtual account');
  await phone.capture('long/school-receipt');
  await phone.tap('Done');

  await phone.tap('See all');
  await phone.expectText(/QR payment ·/);
  await phone.capture('long/history');
  await phone.tap('Back');
  await phone.tap('Bills');
  await scrollToText(phone, /^Muhammad/);
  await phone.capture('long/saved-numbers');
});
