import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';

test('console pages', async ({ page: phonePage, bank }) => {
  const customer = await bank.seedLogins();
  await phonePage.setViewportSize({ width: 1360, height: 900 });
  await phonePage.goto('/console');
  await captureConsole(phonePage, 'sign-in');

  const page = await openConsole(phonePage, bank);
  const openLink = (name: string) => page.getByRole('link', { name, exact: true }).first().click();
  await captureConsole(page, 'queue');
  await openLink('Customer look-up');
  await page.getByRole('searchbox').fill(customer.fullName);
  await page.getByRole('button', { name: 'Search' }).click();
  await captureConsole(page, 'customer-search');
  await openLink(customer.fullName);
  await page.getByLabel('Reason').first().fill('Phone reported stolen');
  await page.getByRole('button', { name: 'Freeze' }).first().click();
  await expect(page.getByRole('status')).toContainText('is frozen');
  await captureConsole(page, 'customer');

  const screenshotNames = {
    'Rates, fees and limits': 'settings',
    'Audit log': 'audit-log',
    'Staff': 'staff',
    'Institutions': 'institutions',
    'Hajj and umrah packages': 'pilgrimage-packages',
    'Campaigns': 'campaigns',
    'New campaign': 'campaign-form',
    'Institution balances': 'institution-balances',
    'LAZ Amanah Umat': 'institution-payout',
  };
  for (const [linkName, screenshotName] of Object.entries(screenshotNames)) {
    await openLink(linkName);
    await captureConsole(page, screenshotName);
  }
});
