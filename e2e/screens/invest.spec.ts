import { captureConsole, test } from '../support';
import { openConsole } from '../support/console';
import { openProduct } from '../support/invest';

test('every product with a history', async ({ phone, bank }) => {
  const customer = await bank.seedLogins();
  await phone.launch(customer);
  await phone.tap(/^Invest/);
  await phone.expectText(/^Today$/);
  await phone.capture('invest/portfolio');
  await phone.tap('Gold');
  await phone.expectText('Average cost / gram');
  await phone.capture('invest/gold');
  await phone.findText('+0,25 gram').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await phone.capture('invest/gold-activity');
  await phone.tap('Back');
  await phone.tap('Government sukuk');
  await phone.tap('Upcoming');
  await phone.expectText('Orders open on');
  await phone.capture('invest/bond-upcoming');
  await phone.tap('Back');
  await phone.tap('My sukuk');
  await phone.expectText('Allotted');
  await phone.capture('invest/bond-orders');
  await phone.tap('Back');
  await phone.tap('Mutual funds');
  await phone.expectText('Your funds');
  await phone.capture('invest/funds');
  await phone.tap('Berimbang Barakah');
  await phone.expectText('Your investment');
  await phone.capture('invest/fund');
  await openProduct(phone, customer, 'Time deposit');
  await phone.expectText('6-month deposit');
  await phone.capture('invest/deposits');
  await phone.tap('6-month deposit');
  await phone.expectText('Profit shares');
  await phone.capture('invest/deposit');
  await phone.tap('Withdraw early');
  await phone.expectText('You give up');
  await phone.capture('invest/deposit-withdrawal');
});

test('the portfolio when empty, offline, loading, failing and five years old', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer();
  const openTab = async () => {
    await phone.launch(customer);
    await phone.tap(/^Invest/);
  };
  await openTab();
  await phone.expectText('Grow your money');
  await phone.capture('invest/portfolio-empty');

  await bank.callApi('/dev/gold/grams', { grams: 600, cost: 900_000_000 }, customer);
  const points = Array.from({ length: 60 }, (_, index) => ({
    date: new Date(Date.now() - (59 - index) * 31 * 86_400_000).toLocaleDateString('sv', {
      timeZone: 'Asia/Jakarta',
    }),
    value: Math.round(1_200_000_000 * (1 - 0.04 * Math.sin(59 - index)) * ((index + 1) / 60) ** 2),
  }));
  await page.route(/portfolio\/chart\?range=all/, (route) => route.fulfill({ json: { points } }));
  await openTab();
  await phone.tap('All');
  await phone.expectText(/^Today$/);
  await phone.capture('invest/portfolio-five-years');
  await phone.setDevice({ isOnline: false });
  await phone.expectText('You are offline');
  await phone.capture('invest/portfolio-offline');

  await page.route(/api\/portfolio/, () => undefined);
  await openTab();
  await phone.capture('invest/portfolio-loading');
  await page.route(/api\/portfolio/, (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR' } })
  );
  await openTab();
  await phone.expectText('This could not be loaded');
  await phone.capture('invest/portfolio-error');
});

test('gold below the minimum, then paused, and the console pages', async ({
  page,
  phone,
  bank,
}) => {
  await openProduct(phone, await bank.createCustomer(), 'Gold');
  await phone.tap('Buy');
  await phone.fill('Amount', '15000');
  await phone.tap('Continue');
  await phone.expectText('about Rp21.000');
  await phone.capture('invest/gold-below-minimum');
  await phone.tap('Back');
  await bank.callApi('/dev/gold/price', { sellPerGram: 3_000_000 });
  await phone.expectText('moved unusually');
  await phone.capture('invest/gold-paused');

  const consolePage = await openConsole(page, bank);
  for (const path of ['gold-price', 'pool-income', 'pool-income/new', 'funds', 'bond-series/new']) {
    await consolePage.goto(`/console/${path}`);
    await captureConsole(consolePage, path.replace('/', '-'));
  }
});

test('a sukuk order is cancelled', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 1_000_000 });
  await openProduct(phone, customer, 'Government sukuk');
  await phone.tap('My sukuk');
  await phone.expectText('No sukuk yet');
  await phone.capture('invest/bond-orders-empty');
  await phone.tap('See the series');
  await phone.tap('Sukuk Ritel SR026T5');
  await phone.tap('Order');
  await phone.confirmPayment(customer);
  await phone.tap('Done');
  await phone.tap('Government sukuk');
  await phone.tap('My sukuk');
  await phone.tap('Awaiting allotment');
  await phone.expectText('Cancel order');
  await phone.capture('invest/bond-ordered');
  await phone.tap('Cancel order');
  await phone.confirmPayment(customer);
  await phone.capture('invest/bond-cancelled');
});
