import { test } from '../support';
import { scanSample } from '../support/qr';

test('paying a 25,000 QR code leaves 75,000 and a success row in History', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  await phone.launch(customer);

  await scanSample(phone, bank, 'Fixed amount');
  await phone.expectText(/Sukabumi · NMID ID/);
  await phone.capture('qr/confirmation');
  await phone.confirmPayment(customer, 'Pay Rp25.000');
  await phone.capture('qr/receipt');
  await phone.tap('Done');

  await phone.tap(/Show balance/);
  await phone.expectText('Rp 75.000');
  await phone.tap('See all');
  await phone.expectText('History');
  await phone.tap('−Rp25.000');
  await phone.expectText('Successful');
});
