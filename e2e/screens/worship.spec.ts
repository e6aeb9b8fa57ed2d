import { test } from '../support';
import { expectBookmarkAtTop, openSurah } from '../support/worship';

test('prayer times', async ({ page, phone, bank }) => {
  await phone.launch(await bank.createCustomer({ balance: 2_500_000 }));
  await phone.tap('Worship');
  await phone.tap('Set my location');
  await phone.setDevice({ position: null });
  await phone.tap('Use current location');
  await phone.expectText('could not be found');
  await phone.capture('worship/location-unavailable');
  await phone.setDevice({ position: { latitude: -6.92, longitude: 107.62 } });
  await phone.tap('Use current location');
  await page.getByRole('switch', { name: 'Fajr reminder' }).click();
  await page.getByRole('switch', { name: 'Maghrib reminder' }).click();
  await phone.capture('worship/tab');
  await phone.tap('Prayer settings');
  await phone.capture('worship/settings');
  await phone.tap('Back');
  await phone.tap('Sources and licences');
  await phone.capture('worship/sources');
});

test('denied permissions', async ({ phone }) => {
  await phone.launch();
  await phone.setDevice({
    permissions: { camera: 'granted', location: 'blocked', notifications: 'blocked' },
  });
  await phone.tap("Prayer times & Qur'an");
  await phone.tap('Set my location');
  await phone.capture('worship/location-denied');
  await phone.fill('Search for a city or regency', 'atlantis');
  await phone.capture('worship/location-empty');
  await phone.fill('Search for a city or regency', 'jayapura');
  await phone.tap('Kota Jayapura');
  await phone.expectText('cannot sound');
  await phone.capture('worship/notifications-denied');
});

test.describe('on pilgrimage', () => {
  test.use({ timezoneId: 'Asia/Riyadh' });

  test('without exact alarms', async ({ page, phone }) => {
    await phone.launch();
    await phone.setDevice({
      position: { latitude: 21.42, longitude: 39.83 },
      canScheduleExactAlarms: false,
    });
    await phone.tap("Prayer times & Qur'an");
    await phone.tap('Set my location');
    await phone.tap('Use current location');
    await page.getByRole('switch', { name: 'Isha reminder' }).click();
    await phone.expectText('may come late');
    await phone.capture('worship/makkah-inexact-alarms');
  });
});

test("Qur'an", async ({ phone }) => {
  await phone.launch();
  await phone.tap("Prayer times & Qur'an");
  await openSurah(phone, '86:4', 'At-Tariq, ayah 4');
  await expectBookmarkAtTop(phone, 4);
  await phone.tap('Go to ayah');
  await phone.fill('Ayah number', '18');
  await phone.tap('Go');
  await phone.capture('worship/ayah-out-of-range');
  await phone.fill('Ayah number', '17');
  await phone.tap('Go');
  await expectBookmarkAtTop(phone, 17);
  await phone.capture('worship/reader-end');
  await phone.tap('Back');
  await phone.fill('Search: Yasin, 18 or 2:255', '115');
  await phone.capture('worship/surah-list-empty');
  await phone.tap('Clear');
  await phone.capture('worship/surah-list');
});
