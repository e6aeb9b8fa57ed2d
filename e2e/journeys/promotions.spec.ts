import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';

test('a promotion made in the console opens its tab from Home', async ({ page, phone, bank }) => {
  const consolePage = await openConsole(page, bank);
  await consolePage.goto('/console/promotions/new');
  await consolePage.getByLabel('Title (English)', { exact: true }).fill('Ready for Ramadan');
  await consolePage.getByLabel('Title (Indonesian)', { exact: true }).fill('Sambut Ramadan');
  await consolePage.getByLabel('Subtitle (English)').fill('Prayer times for your city');
  await consolePage.getByLabel('Subtitle (Indonesian)').fill('Jadwal salat kota Anda');
  await consolePage.getByLabel('Opens').selectOption('worship_tab');
  await captureConsole(consolePage, 'promotion-form');
  await consolePage.getByRole('button', { name: 'Save' }).click();
  await expect(consolePage.getByText('Promotion saved.')).toBeVisible();

  await page.bringToFront();
  await phone.launch(await bank.createCustomer());
  await phone.expectText('Prayer times for your city');
  await phone.capture('home/promotion');
  await phone.tap('Ready for Ramadan');

  await expect(page.getByRole('tab', { name: /Worship/ })).toHaveAttribute('aria-selected', 'true');
});
