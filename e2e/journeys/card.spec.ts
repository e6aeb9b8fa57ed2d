import { expect, test } from '../support';
import { openBilledCard } from '../support/card';

test('paying the minimum lowers the bill and raises the available amount', async ({
  phone,
  bank,
}) => {
  const customer = await openBilledCard(phone, bank);
  await phone.expectText('Rp16.760.000');
  await phone.capture('card/dashboard');

  await phone.tap('Pay bill');
  await phone.tap('Minimum payment');
  await phone.capture('card/payment');
  await phone.tap('Continue');
  await phone.expectText('The monthly fee applies');
  await phone.capture('card/payment-confirmation');
  await phone.confirmPayment(customer, 'Pay Rp142.000');
  await phone.tap('Done');
  await phone.tap('Sharia credit card');

  await phone.expectText('Rp16.902.000');
  await phone.expectText('The minimum payment is paid');
  expect(await bank.getBalance(customer)).toBe(4_858_000);
});

test('freezing takes one tap, and unfreezing the PIN', async ({ phone, bank }) => {
  const customer = await openBilledCard(phone, bank);

  await phone.tap('Freeze');
  await phone.expectText(/^Frozen$/);
  await phone.capture('card/frozen');
  expect(await bank.callApi('/dev/cards/purchase', {}, customer)).toEqual({ isDeclined: true });
  await phone.tap('Unfreeze');
  await phone.enterPin(customer.pin);
  await phone.expectText(/^Active$/);
  await bank.callApi('/dev/cards/purchase', {}, customer);

  await phone.expectText('Rp16.485.000');
});
