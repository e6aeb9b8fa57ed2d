import { expect, test } from '../support';
import { expectBookmarkAtTop, findAyah, listPendingReminders, openSurah } from '../support/worship';

const MAX_MOUNTED_AYAH_COUNT = 60;

test.use({ timezoneId: 'America/New_York' });

test("a visitor gets a city's times and reminders in that city's zone", async ({ page, phone }) => {
  await page.clock.setFixedTime('2027-02-08T07:45:00Z');
  await phone.launch(undefined, { isOffline: true });
  await phone.tap("Prayer times & Qur'an");
  await phone.expectText(/^Asr 15:27\s*WIB$/);
  await phone.expectText('In 42 min');
  await phone.capture('worship/public');
  await page.getByRole('switch', { name: 'Fajr reminder' }).click();

  await phone.tap('Set my location');
  await phone.capture('worship/location');
  await phone.fill('Search for a city or regency', 'makassar');
  await phone.tap('Kota Makassar');

  await phone.expectText(/^Maghrib 18:\d\d\s*WITA$/);
  const reminders = await listPendingReminders(phone);
  expect(reminders).toHaveLength(60);
  expect(reminders.filter(({ body }) => body.endsWith('WITA · Kota Makassar'))).toHaveLength(59);
});

test('a bookmark at 2:282 reopens on that ayah at the largest text size', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.tap("Prayer times & Qur'an");
  await openSurah(phone, 'baqoroh', 'Al-Baqarah');
  await expect(findAyah(phone, 1).getByText('Last read')).toBeVisible();
  expect(await page.getByTestId('ayah').count()).toBeLessThanOrEqual(MAX_MOUNTED_AYAH_COUNT);
  await phone.tap('Go to ayah');
  await phone.fill('Ayah number', '282');
  await phone.tap('Go');
  await expectBookmarkAtTop(phone, 282);
  await phone.tap('Text size');
  await phone.tap('160%');
  await phone.capture('worship/text-size');
  await phone.tap('Save');
  await expectBookmarkAtTop(phone, 282);

  await phone.launch();
  await phone.tap("Prayer times & Qur'an");
  await phone.tap('Continue reading');

  await expectBookmarkAtTop(phone, 282);
  await phone.capture('worship/reader-largest');
});

test("a surah's short last ayah opens at the top", async ({ phone }) => {
  await phone.launch();
  await phone.tap("Prayer times & Qur'an");

  await openSurah(phone, '86:17', 'At-Tariq, ayah 17');

  await expectBookmarkAtTop(phone, 17);
});

test('the reader stays on its ayah when the window is resized', async ({ page, phone }) => {
  await phone.launch();
  await phone.tap("Prayer times & Qur'an");
  await openSurah(phone, '2:255', 'Al-Baqarah, ayah 255');
  await expectBookmarkAtTop(phone, 255);

  await page.setViewportSize({ width: 700, height: 844 });

  await expect.poll(async () => (await findAyah(phone, 255).boundingBox())?.width).toBe(660);
  await expectBookmarkAtTop(phone, 255);
});

test('on a slow device the reader opens at the ayah, and scrolls up to earlier ones', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.tap("Prayer times & Qur'an");
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await openSurah(phone, '2:283', 'Al-Baqarah, ayah 283');
  await expectBookmarkAtTop(phone, 283);

  await page.mouse.wheel(0, -400);

  await expect(findAyah(phone, 282)).toBeInViewport();
  await expect(findAyah(phone, 282).getByText('Last read')).toBeAttached();
});

test('the bookmark follows scrolling, and follows the customer to a new phone', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer();
  await phone.launch(customer);
  await phone.tap('Worship');
  await openSurah(phone, '112', 'Al-Ikhlas');
  await expect(findAyah(phone, 1).getByText('Last read')).toBeVisible();
  await phone.capture('worship/reader');
  await findAyah(phone, 4).evaluate((element) => element.scrollIntoView());
  await expect
    .poll(() => bank.callApi('/worship/sync', {}, customer))
    .toMatchObject({ quranBookmark: { surah: 112, ayah: 4 } });

  await phone.launch(customer);
  await phone.tap('Worship');

  await phone.expectText('Al-Ikhlas, ayah 4');
});

test('start-up loads no surah', async ({ page, phone }) => {
  const surahRequests: string[] = [];
  page.on('request', (request) =>
    surahRequests.push(...(/\/assets\/(\d+)-/.exec(request.url())?.slice(1) ?? []))
  );
  await phone.launch();
  await phone.tap("Prayer times & Qur'an");

  await openSurah(phone, 'yaseen', 'Yasin');

  await expect(findAyah(phone, 1)).toBeVisible();
  expect(surahRequests).toEqual(['36']);
});
