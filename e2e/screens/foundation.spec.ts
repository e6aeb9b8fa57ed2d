import { test } from '../support';
import { scanSample } from '../support/qr';

test('Home with a history, online and offline', async ({ phone, bank }) => {
  await phone.launch(await bank.seedLogins());
  await phone.expectText(/(Today|Yesterday) ·/);
  await phone.capture('home/masked');
  await phone.tap(/Wadiah Savings. Show balance/);
  await phone.setDevice({ isOnline: false });
  await phone.expectText(/As of/);
  await phone.capture('home/offline');
});

test('Home while loading and after an error', async ({ page, phone, bank }) => {
  const dataRoutes = /\/api\/(accounts|profile|transactions)/;
  await page.route(dataRoutes, () => undefined);
  await phone.launch(await bank.createCustomer());
  await phone.expectText('Recent transactions');
  await phone.capture('home/loading');
  await page.route(dataRoutes, (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR' } })
  );
  await phone.launch();
  await phone.expectText('This could not be loaded');
  await phone.capture('home/error');
});

test('the scanner, with and without the camera', async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer());
  await phone.tap('QR Pay');
  await phone.expectText('Point the camera');
  await phone.capture('qr/scanner');
  await phone.tap('Back');
  await phone.setDevice({
    permissions: { camera: 'blocked', location: 'granted', notifications: 'granted' },
  });
  await phone.tap('QR Pay');
  await phone.expectText('Allow the camera');
  await phone.capture('qr/camera-denied');
});

test('a wrong PIN, then a refused payment', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await bank.setFailureMode('qris', 'refusal');
  await phone.launch(customer);
  await scanSample(phone, bank, 'Fixed amount');
  await phone.tap('Pay Rp25.000');
  await phone.enterPin('000000');
  await phone.expectText('Wrong PIN');
  await phone.enterPin(customer.pin.slice(0, 3));
  await phone.capture('payment/wrong-pin');
  await phone.enterPin(customer.pin.slice(3));
  await phone.expectText('is back in your account');
  await phone.capture('payment/failed');
});

test('a balance that is too low', async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer({ balance: 1_000 }));
  await scanSample(phone, bank, 'Fixed fee');
  await phone.expectText('Rp4.500 short');
  await phone.capture('payment/insufficient-balance');
});
