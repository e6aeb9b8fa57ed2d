import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';
import { scanSample } from '../support/qr';

test('a delayed payment, its report and its re-check', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 100_000 });
  const openReports = async () => {
    await phone.launch(customer);
    await phone.tap(/Profile/);
    await phone.tap('My reports');
  };
  await openReports();
  await phone.expectText('No reports');
  await phone.capture('support/empty');
  await bank.setFailureMode('qris', 'timeout_after_accepting');
  await phone.launch();
  await scanSample(phone, bank, 'Fixed amount');
  await phone.tap('Pay Rp25.000');
  const paymentResponse = page.waitForResponse('**/api/payments');
  await phone.enterPin(customer.pin);
  const { id } = await (await paymentResponse).json();
  await bank.setFailureMode('qris', 'server_error');
  await bank.callApi(
    '/support/cases',
    { transactionId: id, reason: 'not_received', message: '' },
    customer
  );
  await phone.advanceClock({ minutes: 15 });
  await openReports();
  await phone.expectText('Waiting for a reply');
  await phone.capture('support/reports');

  const consolePage = await openConsole(page, bank, 'reviewer');
  await consolePage.getByRole('link', { name: 'Delayed payments' }).click();
  await consolePage.getByRole('button', { name: 'Re-check' }).click();
  await expect(consolePage.getByText('is still pending')).toBeVisible();
  await captureConsole(consolePage, 'delayed-payments');
});
