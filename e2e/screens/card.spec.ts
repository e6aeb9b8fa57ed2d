import { test } from '../support';
import { openBilledCard } from '../support/card';

test('no card, and no answer from the issuer', async ({ phone, bank }) => {
  await phone.launch(await bank.createCustomer());
  await phone.tap(/Profile/);
  await phone.tap('Sharia credit card');
  await phone.expectText('You have no card yet');
  await phone.capture('card/none');
  await phone.tap('Back');
  await bank.setFailureMode('card_issuer', 'server_error');
  await phone.tap('Sharia credit card');
  await phone.expectText('The card service is having trouble');
  await phone.capture('card/unavailable');
});

test('bills, terms and the card PIN', async ({ phone, bank }) => {
  const customer = await openBilledCard(phone, bank);
  await phone.tap('Billed');
  await phone.findText('Elektronik Jaya').scrollIntoViewIfNeeded();
  await phone.capture('card/billed-transactions');
  await phone.tap('Past bills');
  await phone.expectText('Rp1.900.000');
  await phone.capture('card/statements');
  await phone.tap('Rp2.840.000');
  await phone.expectText('Bill date');
  await phone.capture('card/statement');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Fees and contract');
  await phone.expectText('Annual fee');
  await phone.capture('card/terms');
  await phone.tap('Back');
  await phone.tap('Change card PIN');
  await phone.enterPin('731946');
  await phone.expectText('Repeat your PIN');
  await phone.enterPin('731946');
  await phone.expectText('to change the card PIN');
  await phone.capture('card/pin-change');
  await phone.enterPin(customer.pin);
  await phone.expectText('Card PIN changed');
});

test('an overdue bill, an issuer outage and a block', async ({ phone, bank }) => {
  const customer = await openBilledCard(phone, bank);
  const reopenDashboard = async () => {
    await phone.launch();
    await phone.tap('Sharia credit card');
  };
  await bank.setFailureMode('card_issuer', 'server_error');
  await phone.tap('Freeze');
  await phone.expectText('has not confirmed the freeze');
  await phone.capture('card/freeze-pending');
  await bank.setFailureMode('card_issuer', 'none');
  await phone.advanceClock({ days: 10 });
  await bank.callApi('/dev/cards/block', {}, customer);
  await reopenDashboard();
  await phone.expectText('Overdue since');
  await phone.capture('card/blocked-and-overdue');
  await phone.tap('Pay bill');
  await phone.tap('Another amount');
  await phone.fill('Amount', '9000000');
  await phone.tap('Continue');
  await phone.expectText('The maximum is Rp3.240.000');
  await phone.capture('card/payment-other-amount');
});

test('a bill payment that the issuer has not confirmed', async ({ phone, bank }) => {
  const customer = await openBilledCard(phone, bank);
  await bank.setFailureMode('card_issuer', 'timeout_before_accepting');
  await phone.tap('Pay bill');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Pay Rp2.840.000', 'Processing');
  await phone.launch(customer);
  await phone.tap('Sharia credit card');
  await phone.expectText('Your last payment is still being processed');
  await phone.capture('card/payment-pending');
});
