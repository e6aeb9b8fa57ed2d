import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';

test('a report from a receipt reaches the console, and the reply the inbox', async ({
  page,
  phone,
  bank,
}) => {
  await phone.launch(await bank.createCustomer({ balance: 100_000 }));
  await phone.tap('Opening balance');
  await phone.tap('Report a problem');
  await phone.tap('The amount is wrong');
  await phone.fill('Tell us more', 'I paid in Rp150.000 at the branch.');
  await phone.capture('support/report');
  await phone.tap('Back');
  await phone.expectText('Leave without sending?');
  await phone.tap('Not now');
  await phone.tap('Send report');
  await phone.expectText('Waiting for a reply');
  await phone.capture('support/waiting');

  const consolePage = await openConsole(page, bank, 'reviewer');
  await consolePage.getByRole('link', { name: 'Siti Rahmawati' }).click();
  await expect(consolePage.getByText('I paid in Rp150.000 at the branch.')).toBeVisible();
  await consolePage.getByLabel('Reply').fill('The slip shows Rp100.000. We have e-mailed a copy.');
  await captureConsole(consolePage, 'support-case');
  await consolePage.getByRole('button', { name: 'Send reply' }).click();

  await page.bringToFront();
  await phone.expectText('Reply from the bank');
  await phone.capture('support/answered');
  await phone.launch();
  await phone.tap('Notifications, 1 unread');
  await phone.expectText('The slip shows Rp100.000');
});
