import { expect, test } from '../support';

const CARD_PIN = '731946';

test('a newly issued card is activated with an OTP, and shows its limit and due date', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer();
  await bank.callApi('/dev/cards/issue', {}, customer);
  const cardNumber = await bank.getSample("Issued card's number");
  await phone.launch(customer);

  await phone.tap('Sharia credit card');
  await phone.expectText('Not activated');
  await phone.capture('card/not-activated');
  await phone.tap('Activate card');
  await phone.fill('Card number', cardNumber);
  await phone.fill('Expiry date', '0131');
  await phone.tap('Continue');
  await phone.expectText('Details do not match');
  await phone.capture('card/activation-mismatch');
  await phone.fill('Expiry date', await bank.getSample("Issued card's expiry"));
  await phone.tap('Continue');
  await phone.enterOtp(customer.phone);
  await phone.expectText('Create your card PIN');
  await phone.capture('card/activation-pin');
  await phone.enterPin(CARD_PIN);
  await phone.expectText('Repeat your PIN');
  await phone.enterPin(CARD_PIN);

  await phone.expectText(/^Active$/);
  await phone.expectText('Limit Rp20.000.000');
  await phone.expectText(/^Due \d+ \w{3}$/);
  await phone.capture('card/nothing-due');
  const deviceStorage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(deviceStorage).toContain('/accounts');
  expect(deviceStorage.replaceAll(' ', '')).not.toMatch(new RegExp(`${cardNumber}|"${CARD_PIN}`));
});
