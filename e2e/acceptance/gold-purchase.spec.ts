import { expect, test } from '../support';
import { openProduct } from '../support/invest';

test('buying 0.5 g of gold raises the holding by 0.5 g and debits the quoted amount', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 2_000_000 });
  await openProduct(phone, customer, 'Gold');
  await phone.expectText(/^0 gram$/);
  await phone.capture('invest/gold-empty');

  await phone.tap('Buy');
  await phone.tap('In grams');
  await phone.fill('Weight', '0,5');
  await phone.capture('invest/gold-buy');
  await phone.tap('Continue');
  await phone.expectText(/Price holds for/);
  await phone.capture('invest/gold-confirmation');
  await phone.confirmPayment(customer, 'Pay Rp1.050.000');
  await phone.capture('invest/gold-receipt');
  await phone.tap('Done');

  await phone.expectText('The chart grows from tomorrow');
  await phone.capture('invest/portfolio-first-day');
  await phone.tap('Gold');
  await phone.expectText('+0,5 gram');
  await phone.expectText('Worth Rp1.000.000');
  expect(await bank.getBalance(customer)).toBe(950_000);
});
