import { expect, test } from '../support';
import { scanSample } from '../support/qr';

test('an entered amount and a tip are paid together', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);

  await scanSample(phone, bank, 'Tip prompt');
  await phone.fill('Amount', 'Rp 40.000,00');
  await phone.tap('Rp5.000');
  await phone.capture('qr/amount-and-tip');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Pay Rp45.000');

  expect(await bank.getBalance(customer)).toBe(55_000);
});

test('an unsupported code names its reason, and scanning resumes', async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer({ balance: 100_000 }));

  await scanSample(phone, bank, 'Expired');
  await phone.expectText('Code not supported');
  await phone.expectText('The code has expired');
  await phone.capture('qr/unsupported');
  await phone.setDevice({ visibleQrCode: await bank.getSample('Fixed amount') });
  await phone.tap('Scan again');

  await phone.expectText('Pay Rp25.000');
});

test('a partner timeout shows Processing, and then the receipt', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await bank.setFailureMode('qris', 'timeout_after_accepting');
  await phone.launch(customer);
  await scanSample(phone, bank, 'Fixed amount');

  await phone.confirmPayment(customer, 'Pay Rp25.000', 'Processing');
  await phone.expectText('waiting for the payee');
  await phone.capture('payment/processing');
  await phone.advanceClock({ seconds: 30 });

  await phone.expectText('Successful');
});

test('an app killed mid-payment resumes at Processing and pays once', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await page.route('**/api/payments', () => undefined, { times: 1 });
  await phone.launch(customer);
  await scanSample(phone, bank, 'Fixed amount');
  await phone.tap('Pay Rp25.000');
  const lostRequest = page.waitForRequest('**/api/payments');
  await phone.enterPin(customer.pin);
  const lostKey = (await lostRequest).headers()['idempotency-key'];

  await phone.launch();
  await phone.expectText('has not received this payment yet');
  await phone.capture('payment/not-received');
  await phone.tap('Try again');
  const resentRequest = page.waitForRequest('**/api/payments');
  await phone.enterPin(customer.pin);

  await phone.expectText('Successful');
  expect((await resentRequest).headers()['idempotency-key']).toBe(lostKey);
  expect(await bank.getBalance(customer)).toBe(75_000);
});

test('a saved image is paid without the camera, once it shows one code', async ({
  page,
  phone,
  bank,
}) => {
  const chooseImage = async (codeCount: number) => {
    const buffer = await (await page.request.get(`/api/dev/qr/images/${codeCount}`)).body();
    const chooser = page.waitForEvent('filechooser');
    await phone.tap('Pay from an image');
    await (await chooser).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
  };
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);
  await phone.setDevice({
    permissions: { camera: 'blocked', location: 'granted', notifications: 'granted' },
  });
  await phone.tap('QR Pay');

  await chooseImage(2);
  await phone.expectText('This image has more than one code');
  await phone.capture('qr/several-codes');
  await phone.tap('Scan again');
  await chooseImage(1);
  await phone.confirmPayment(customer, 'Pay Rp25.000');

  expect(await bank.getBalance(customer)).toBe(75_000);
});

test('a payment that is short of money continues after money is added', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 1_000 });
  await phone.launch(customer);
  await scanSample(phone, bank, 'Fixed amount');
  await phone.expectText('Rp24.000 short');

  await phone.tap('Add money');
  await phone.expectText('From another bank');
  await bank.callApi('/dev/transfers/incoming', {}, customer);
  await phone.tap('Back');
  await phone.confirmPayment(customer);

  expect(await bank.getBalance(customer)).toBe(476_000);
});
