import { expect, test } from '../support';
import { openMeter, openSchoolBills } from '../support/bills';

test('an electricity inquiry confirmed after 11 minutes re-runs before payment', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 200_000 });
  const requestedPaths: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST') {
      requestedPaths.push(...(/\/(bills\/inquiry|payments)$/.exec(request.url())?.slice(1) ?? []));
    }
  });
  await phone.launch(customer);
  await openMeter(phone, bank);
  await phone.tap('Rp100.000');
  await phone.capture('bills/token-amounts');
  await phone.tap('Continue');
  await phone.expectText('Pay Rp102.500');
  await phone.capture('bills/token-confirmation');

  await phone.advanceClock({ minutes: 11 });
  await phone.tap('Pay Rp102.500');
  await phone.expectText('We checked again, and nothing has changed.');
  await phone.capture('bills/rechecked-unchanged');
  await phone.enterPin(customer.pin);

  await phone.expectText('Electricity token · 67,6 kWh');
  await phone.capture('bills/token-receipt');
  expect(requestedPaths).toEqual(['bills/inquiry', 'bills/inquiry', 'payments']);
  expect(await bank.getBalance(customer)).toBe(97_500);
});

test('an amount that changed meanwhile needs a new confirmation', async ({ phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 1_000_000 });
  await phone.launch(customer);
  await openSchoolBills(phone, bank);
  await phone.tap(/days overdue/);
  await phone.tap('Continue');
  await phone.expectText('Pay Rp652.000');

  await bank.callApi('/dev/simulator/billers/raise-bill', {});
  await phone.advanceClock({ minutes: 11 });
  await phone.tap('Pay Rp652.000');
  await phone.expectText('the details have changed');
  await phone.capture('bills/rechecked-changed');
  await phone.confirmPayment(customer, 'Pay Rp677.000');

  expect(await bank.getBalance(customer)).toBe(323_000);
});
