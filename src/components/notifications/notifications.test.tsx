import { act, screen } from '@testing-library/react-native';
import { fakePushGateway } from '../../../dev/devices';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

async function receivePush(link) {
  const api = await renderApp({
    responses: {
      'GET /notifications/unread-count': { unreadCount: 100 },
      'GET /notification-settings': { mutedCategories: [] },
      'POST /notifications/{id}/read': {},
      'GET /notifications/{id}': {
        id: 'notification',
        createdAt: '2027-01-12T03:00:00Z',
        category: 'reminder',
        title: { en: 'Bill due', id: 'Jatuh tempo' },
        body: { en: 'Pay by Friday.', id: 'Bayar sebelum Jumat.' },
        link,
        readAt: null,
      },
    },
  });
  await screen.findByRole('button', { name: 'Notifications, 99+ unread' });
  await act(async () => fakePushGateway.emitMessage({ notificationId: 'notification' }));
  return api;
}

test('a banner opens its link', async () => {
  await receivePush({ screen: 'NotificationSettings', params: {} });

  await pressButton(/Bill due/);

  expect(await screen.findByText('Always on')).toBeOnTheScreen();
  expect(fakePushGateway.registeredToken).toBe('token');
});

test('a banner ignores a link to an unknown screen', async () => {
  await receivePush({ screen: 'ScreenOfALaterVersion', params: {} });
  const logError = jest.spyOn(console, 'error');

  await pressButton(/Bill due/);

  expect(screen.queryByText('Bill due')).toBeNull();
  expect(screen.getByText('Recent transactions')).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalledWith(expect.stringContaining('was not handled'));
});
