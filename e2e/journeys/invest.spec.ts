import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';
import { openProduct } from '../support/invest';

test('a gold sale whose price moves after 60 seconds is confirmed at the new price', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer();
  await bank.callApi('/dev/gold/grams', { grams: 2 }, customer);
  await openProduct(phone, customer, 'Gold');
  await phone.tap('Sell');
  await phone.tap('Sell all');
  await phone.capture('invest/gold-sell');
  await phone.tap('Continue');
  await phone.expectText('Receive Rp4.000.000');

  await bank.callApi('/dev/gold/price', { sellPerGram: 2_020_000 });
  await phone.advanceClock({ seconds: 61 });
  await phone.expectText(/the details have changed/);
  await phone.capture('invest/gold-new-price');
  await phone.confirmPayment(customer, 'Receive Rp4.040.000');

  expect(await bank.getBalance(customer)).toBe(4_040_000);
});

test('a sukuk order is allotted in the console and pays its first coupon', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 5_000_000 });
  await openProduct(phone, customer, 'Government sukuk');
  await phone.expectText('Rp4.725');
  await phone.capture('invest/bonds');
  await phone.tap('Sukuk Ritel SR026T3');
  await phone.fill('Units', '4');
  await phone.expectText('Rp 18.900');
  await phone.capture('invest/bond-series');
  await phone.tap('Order');
  await phone.expectText('Pay Rp4.000.000');
  await phone.capture('invest/bond-confirmation');
  await phone.confirmPayment(customer);
  await phone.tap('Done');

  await phone.advanceClock({ days: 15 });
  const consolePage = await openConsole(page, bank);
  await consolePage.getByRole('link', { name: 'Sukuk series' }).click();
  await captureConsole(consolePage, 'bond-series');
  await consolePage
    .getByRole('row', { name: 'SR026T3' })
    .getByRole('link', { name: 'Allot' })
    .click();
  await consolePage.getByLabel('Share of each order allotted (%)').fill('75');
  await captureConsole(consolePage, 'bond-allotment');
  await consolePage.getByRole('button', { name: 'Allot' }).click();
  await expect(consolePage.getByText('SR026T3 allotted')).toBeVisible();

  const { items } = await bank.callApi<{ items: { series: { firstCouponDate: string } }[] }>(
    '/bonds/orders',
    undefined,
    customer
  );
  const { now } = await bank.callApi<{ now: string }>('/dev/clock');
  await phone.advanceClock({
    seconds: (Date.parse(items[0]!.series.firstCouponDate) - Date.parse(now)) / 1000,
  });
  await phone.tap('Government sukuk');
  await phone.tap('My sukuk');
  await phone.tap('Allotted');
  await phone.expectText('Coupons paid: 1 of 36');
  await phone.capture('invest/bond-allotted');
  expect(await bank.getBalance(customer)).toBe(2_000_000 + 14_175);
});

test('a deposit whose renewal is turned off pays its profit share and principal', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 10_000_000 });
  await openProduct(phone, customer, 'Time deposit');
  await phone.expectText('No deposits yet');
  await phone.capture('invest/deposits-empty');
  await phone.tap('Open a deposit');
  await phone.fill('Amount', '10000000');
  await phone.tap('1');
  const renewalSwitch = page.getByRole('switch').filter({ visible: true }).last();
  await renewalSwitch.click();
  await phone.expectText('48 : 52');
  await phone.capture('invest/deposit-new');
  await phone.tap('Continue');
  await phone.expectText('Deposit Rp10.000.000');
  await phone.capture('invest/deposit-confirmation');
  await phone.confirmPayment(customer, 'Deposit Rp10.000.000');
  await phone.tap('Done');

  await phone.tap('Time deposit');
  await phone.tap('1-month deposit');
  const rolloverChange = page.waitForResponse(/rollover/);
  await renewalSwitch.click();
  await rolloverChange;
  await phone.advanceClock({ days: 31 });
  await phone.expectText('Waiting for the month’s income');
  await phone.capture('invest/deposit-matured');
  expect(await bank.getBalance(customer)).toBe(10_000_000);

  await bank.callApi('/dev/deposits/pool-income', {});
  await phone.tap('Paid to your savings');
  await phone.expectText('Profit share before tax');
  await phone.capture('invest/deposit-profit-receipt');
  expect(await bank.getBalance(customer)).toBeGreaterThan(10_030_000);
});

test('a fund above the risk profile is bought, priced later and sold', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 1_000_000 });
  await openProduct(phone, customer, 'Mutual funds');
  await phone.tap('Saham Tumbuh Syariah');
  await phone.tap('Buy');
  for (const answer of ['In 1 to 5 years', 'Steady growth', 'Wait for it to recover', 'Shares']) {
    await phone.tap(answer);
    await phone.capture('invest/risk-question');
    await phone.tap('Continue');
  }
  await phone.expectText(/^Money market, sukuk and mixed funds suit you/);
  await phone.capture('invest/risk-result');
  await phone.tap('Continue');
  await phone.tap('Rp1.000.000');
  await phone.expectText(/riskier than your profile/);
  await phone.capture('invest/fund-purchase');
  await phone.tap('Continue');
  await phone.expectText('Once the NAV is published');
  await phone.capture('invest/fund-confirmation');
  await phone.confirmPayment(customer);
  await phone.tap('Done');

  await phone.tap('Mutual funds');
  await phone.tap('Being processed: Rp1.000.000');
  await phone.expectText(/^Processing · NAV of/);
  await phone.capture('invest/fund-processing');
  await phone.advanceClock({ days: 4 });
  await phone.tap('Sell');
  await phone.tap('Sell all');
  await phone.capture('invest/fund-sell');
  await phone.tap('Continue');
  await phone.expectText('Estimated proceeds');
  await phone.capture('invest/fund-sell-confirmation');
  await phone.tap(/^Sell [\d.,]+ units$/);
  await phone.enterPin(customer.pin);
  await phone.expectText('Sale being processed');
  expect(await bank.getBalance(customer)).toBe(0);

  await phone.advanceClock({ days: 4 });
  expect(await bank.getBalance(customer)).toBeGreaterThan(950_000);
});
