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
    'Trial balance': 'trial-balance',
    'Reconciliation': 'reconciliation',
    'Change password': 'change-password',
    'Staff': 'staff',
    'Institutions': 'institutions',
    'New institution': 'institution-form',
    'Hajj and umrah packages': 'pilgrimage-packages',
    'New package': 'pilgrimage-package-form',
    'Promotions': 'promotions',
    'Vehicle dealers': 'financing-dealers',
    'New dealer': 'dealer-form',
    'Campaigns': 'campaigns',
    'New campaign': 'campaign-form',
    'Institution balances': 'institution-balances',
    'LAZ Amanah Umat': 'institution-payout',
  };
  for (const [linkName, screenshotName] of Object.entries(screenshotNames)) {
    await openLink(linkName);
    await captureConsole(page, screenshotName);
  }

  await page.goto('/console/funds/new');
  await captureConsole(page, 'fund-form');
});

test('console refusals', async ({ page: phonePage, bank }) => {
  const page = await openConsole(phonePage, bank);
  await page.goto('/console/bond-series/new');
  await page.locator('main form').evaluate((form: HTMLFormElement) => form.submit());
  await expect(page.locator('.field-error').first()).toBeVisible();
  await captureConsole(page, 'form-errors');
  await page.goto('/console/customers?search=nobody');
  await captureConsole(page, 'customer-search-empty');
  await page.goto('/console/customers/00000000-0000-0000-0000-000000000000');
  await captureConsole(page, 'not-found');
});
