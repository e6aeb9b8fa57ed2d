import { expect, test } from '../support';

test('a push shows a banner that opens its screen, and the inbox keeps it', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);
  await phone.expectText('Opening balance');
  const { id } = await bank.callApi<{ id: string }>('/dev/notifications', {}, customer);
  const emitPush = () =>
    page.evaluate(
      (notificationId) => window.wafiraPreview.pushGateway.emitMessage({ notificationId }),
      id
    );

  await emitPush();
  await phone.expectText('Your month in review');
  await phone.capture('notifications/banner');
  await expect(phone.findControl('Dismiss notification')).toBeHidden();
  await phone.tap('Notifications, 1 unread');
  await phone.expectText('See where your money went');
  await phone.capture('notifications/inbox');
  await phone.tap('Back');
  await emitPush();
  await phone.tap('Your month in review');
  await phone.tap('Back');

  await expect(phone.findControl('Notifications')).toBeVisible();
});

test('a muted category leaves no unread notification', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer();
  await phone.launch(customer);
  await phone.tap('Notifications');
  await phone.expectText('No notifications yet');
  await phone.capture('notifications/empty');
  await phone.tap('Notification settings');

  const savedSetting = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await savedSetting;
  await phone.capture('notifications/settings');
  await bank.callApi('/dev/notifications', {}, customer);

  expect(await bank.callApi('/notifications/unread-count', undefined, customer)).toEqual({
    unreadCount: 0,
  });
});
