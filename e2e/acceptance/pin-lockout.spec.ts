import { expect, test } from '../support';
import { scanSample } from '../support/qr';
import { saveBeneficiary, startSavedTransfer } from '../support/transfer';

test('three wrong PINs on a transfer lock every money action for 30 minutes', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await saveBeneficiary(bank, customer);
  await phone.launch(customer);
  await startSavedTransfer(phone, '10000');
  await phone.tap('Transfer Rp12.500');

  for (const message of [
    'Attempts left: 2',
    'Attempts left: 1',
    'Payments are locked for 30 min',
  ]) {
    await phone.enterPin('000000');
    await phone.expectText(message);
  }
  await phone.capture('transfer/pin-locked');

  await phone.advanceClock({ minutes: 20 });
  await phone.launch();
  await phone.expectText('Payments are locked for 10 min');
  await scanSample(phone, bank, 'Fixed amount');
  await expect(phone.findControl('Pay Rp25.000')).toBeDisabled();
  expect(await bank.getBalance(customer)).toBe(100_000);

  await phone.advanceClock({ minutes: 10 });
  await phone.launch();
  await startSavedTransfer(phone, '10000');
  await phone.confirmPayment(customer, 'Transfer Rp12.500');
  expect(await bank.getBalance(customer)).toBe(87_500);
});
