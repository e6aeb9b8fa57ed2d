import { expect, test } from '../support';
import { scanSample } from '../support/qr';

test('double taps on a slow network make one transaction', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route('**/api/payments', (route) => released.then(() => route.continue()));
  await phone.launch(customer);
  await scanSample(phone, bank, 'Fixed fee');

  await phone
    .findControl('Pay Rp5.500')
    .evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await phone.enterPin(customer.pin.slice(0, 5));
  await phone.findControl(customer.pin.slice(5)).dblclick();
  releaseRequests();

  await phone.expectText('Successful');
  const { items } = await bank.callApi<{ items: { type: string }[] }>(
    '/transactions',
    undefined,
    customer
  );
  expect(items.filter((item) => item.type === 'qr')).toHaveLength(1);
  expect(await bank.getBalance(customer)).toBe(94_500);
});
