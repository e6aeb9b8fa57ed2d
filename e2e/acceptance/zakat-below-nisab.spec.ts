import { expect, test } from '../support';

test('assets below the nisab show "Zakat not obligatory" and can be given as charity', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 5_000_000 });
  await phone.launch(customer);

  await phone.tap('Worship');
  await phone.tap('Zakat');
  await expect(phone.page.getByLabel('Savings and deposits')).toHaveValue('5.000.000');
  await phone.capture('zakat/calculator');
  await phone.tap('Calculate zakat');
  await phone.expectText('Zakat not obligatory');
  await phone.expectText('Nisab (85 grams)');
  await phone.capture('zakat/below-nisab');

  await phone.tap('Give as charity');
  await phone.tap('Rp50.000');
  await phone.capture('giving/charity');
  await phone.tap('Continue');
  await phone.confirmPayment(customer, 'Give Rp50.000');
  await phone.expectText('Charity');
  expect(await bank.getBalance(customer)).toBe(4_950_000);
});
