import { expect, test } from '../support';
import { expectBookmarkAtTop, openSurah } from '../support/worship';

test("airplane mode shows the banner, disables Transfer and opens the Qur'an at the bookmark", async ({
  page,
  phone,
  bank,
}) => {
  await phone.launch(await bank.createCustomer({ balance: 100_000 }));
  await expect(phone.findControl('Transfer')).toBeEnabled();
  await phone.tap('Worship');
  await openSurah(phone, 'kahfi 10', 'Al-Kahf, ayah 10');
  await expectBookmarkAtTop(phone, 10);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await phone.launch(undefined, { isOffline: true });

  await phone.expectText('You are offline');
  await expect(phone.findControl('Transfer')).toBeDisabled();
  await phone.capture('worship/home-offline');
  await phone.tap('Worship');
  await phone.tap('Continue reading');
  await expectBookmarkAtTop(phone, 10);
  await phone.expectText('when the youths retreated to the cave');
  await phone.capture('worship/reader-offline');
});
