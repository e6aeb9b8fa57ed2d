import type { Page } from '@playwright/test';
import { expect, test } from '../support';

function readStoredQueries(page: Page): Promise<string> {
  return page.evaluate(
    () => Object.entries(localStorage).find(([key]) => key.includes('customer.queries'))?.[1] ?? ''
  );
}

test('a launch without the server shows stored data, and recovers without a restart', async ({
  page,
  phone,
  bank,
}) => {
  await phone.launch(await bank.createCustomer({ balance: 100_000 }));
  await expect.poll(() => readStoredQueries(page)).toContain('opening_balance');
  await expect.poll(() => readStoredQueries(page)).toContain('/accounts');

  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await phone.launch();
  await phone.expectText('You are offline');
  await phone.expectText(/As of \d\d:\d\d WIB/);
  await phone.tap(/Show balance/);
  await expect(phone.findControl(/Rp100\.000\. Hide balance/)).toBeVisible();
  await expect(phone.findControl('QR Pay')).toBeDisabled();
  await phone.tap('Opening balance');
  await phone.expectText('Successful');
  await phone.capture('home/offline-receipt');
  await phone.tap('Done');
  await page.unroute('**/api/**');

  await expect(phone.findControl('QR Pay')).toBeEnabled();
  await expect(phone.findText('You are offline')).toBeHidden();
});

test('a launch in airplane mode shows the stored balance, and sign-out erases it', async ({
  page,
  phone,
  bank,
}) => {
  await phone.launch(await bank.createCustomer({ balance: 100_000 }));
  await expect.poll(() => readStoredQueries(page)).toContain('/accounts');

  await phone.launch(undefined, { isOffline: true });
  await phone.expectText(/As of/);
  await phone.tap(/Profile/);
  await phone.tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await phone.expectText('Activate existing account');

  await expect.poll(() => readStoredQueries(page)).toBe('');
});
