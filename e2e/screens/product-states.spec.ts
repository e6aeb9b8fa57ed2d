import type { Route } from '@playwright/test';
import { test } from '../support';
import { openSurah } from '../support/worship';

const leavePending = () => undefined;
const failRequest = (route: Route) =>
  route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR' } });

/** Each screen's name, its API path and the taps that open it from Home. */
const SCREENS: [string, string, string[]][] = [
  ['zakat/form', 'zakat', ['Worship', 'Zakat']],
  ['giving/campaigns', 'giving', ['Worship', 'Infaq']],
  ['hajj/overview', 'hajj', ['Worship', 'Hajj']],
  ['hajj/packages', 'hajj/packages', ['Worship', 'Hajj', 'Hajj and umrah packages']],
  ['financing/tab', 'financing', ['Financing']],
  ['financing/pawn-form', 'financing/collateral', ['Financing', 'Work out my cash']],
  ['financing/financings', 'financing/financings', ['Financing', 'My financings']],
  ['invest/funds', 'funds', ['Invest', 'Mutual funds']],
];

for (const [name, path, taps] of SCREENS) {
  test(`${name} while loading, offline and failing`, async ({ page, phone, bank }) => {
    const customer = await bank.createCustomer();
    const openScreen = async (handleRoute: (route: Route) => unknown) => {
      await page.route(new RegExp(`api/${path}`), handleRoute);
      await phone.launch(customer);
      for (const control of taps) {
        await phone.tap(control);
      }
    };

    await openScreen(leavePending);
    await phone.capture(`${name}-loading`);
    await openScreen(failRequest);
    await phone.expectText('This could not be loaded');
    await phone.capture(`${name}-error`);
    await phone.setDevice({ isOnline: false });
    await phone.tap('Try again');
    await phone.expectText('Not available offline');
    await phone.capture(`${name}-offline`);
  });
}

test('the Financing tab without its financings', async ({ page, phone, bank }) => {
  await page.route(/api\/financing\/financings/, failRequest);
  await phone.launch(await bank.createCustomer());
  await phone.tap('Financing');
  await phone.expectText('due dates could not be loaded');
  await phone.capture('financing/tab-financings-error');
});

test('a surah while loading and failing', async ({ page, phone }) => {
  await page.route(/assets\/36-/, leavePending);
  await page.route(/assets\/18-/, failRequest);
  await phone.launch();
  await phone.tap("Prayer times & Qur'an");
  await openSurah(phone, '36', 'Yasin');
  await phone.capture('worship/reader-loading');
  await phone.tap('Back');
  await phone.tap('Back');
  await openSurah(phone, '18', 'Al-Kahf');
  await phone.expectText('This could not be loaded');
  await phone.capture('worship/reader-error');
});
