import { captureConsole, expect, test, type Phone } from '../support';
import { openConsole } from '../support/console';
import { advanceDays, openFinalTerms, reopenFinancing } from '../support/financing';

async function photographIncomeDocument(phone: Phone): Promise<void> {
  await phone.tap('Use camera');
  await phone.tap('Take photo');
  await phone.tap('Use photo');
  await phone.expectText('Uploaded');
}

test('gold is bought in instalments and joins the holding when settled', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 30_000_000 });
  await phone.launch(customer);
  await phone.tap('Financing');
  await phone.expectText('Work out my cash');
  await phone.capture('financing/hub-new');
  await phone.tap('Gold instalment');
  await phone.tap('10 g');
  await phone.tap('12');
  await phone.expectText('12 × Rp1.526.000');
  await phone.capture('financing/gold-instalment-form');
  await phone.tap('Submit application');
  await openFinalTerms(phone, bank, customer);
  await phone.expectText('Sign and pay Rp4.200.000');
  await phone.capture('financing/instalment-confirmation');
  await phone.confirmPayment(customer, /^Sign and pay/);

  await reopenFinancing(phone, 'Gold instalment 10 gram');
  await phone.tap('Pay instalment');
  await phone.confirmPayment(customer, 'Pay Rp1.526.000');
  await reopenFinancing(phone, 'Gold instalment 10 gram');
  await phone.expectText('1 of 12 instalments paid');
  await phone.capture('financing/contract-up-to-date');
  await phone.tap('Settle early');
  await phone.expectText('−Rp1.512.000');
  await phone.capture('financing/early-settlement');
  await phone.confirmPayment(customer);

  await reopenFinancing(phone, 'My financings');
  await phone.tap('Closed');
  await phone.tap('Settled early');
  await phone.expectText(/10 gram is now in your gold holding/);
  await phone.capture('financing/contract-settled');
  expect(await bank.getBalance(customer)).toBe(9_000_000);
});

test('multipurpose financing is rejected, resubmitted and paid off by automatic debit', async ({
  page,
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 1_200_000 });
  await phone.launch(customer);
  await phone.tap('Financing');
  await phone.tap('Multipurpose financing');
  await phone.fill('Amount needed', '12.000.000');
  await phone.tap('12');
  await phone.fill('Net monthly income', '2.000.000');
  await phone.expectText(/The most is Rp800.000 a month/);
  await phone.capture('financing/income-exceeded');
  await phone.fill('Net monthly income', '9.000.000');
  await photographIncomeDocument(phone);
  await phone.capture('financing/multipurpose-form');
  await phone.tap('Submit application');
  await phone.expectText('Submitted');

  const consolePage = await openConsole(page, bank, 'reviewer');
  await consolePage.getByRole('link', { name: customer.fullName }).click();
  await consolePage.getByLabel('Reason for rejection').fill('Slip gaji tidak terbaca.');
  await captureConsole(consolePage, 'financing-review');
  await consolePage.getByRole('button', { name: 'Reject' }).click();

  await phone.expectText('Slip gaji tidak terbaca.');
  await phone.capture('financing/application-rejected');
  await phone.tap('Apply again');
  await phone.expectText('From your last application');
  await phone.tap('Submit application');
  await openFinalTerms(phone, bank, customer);
  await phone.confirmPayment(customer, 'Sign and receive Rp12.000.000');

  await reopenFinancing(phone, 'Rp1.100.000');
  await page.getByRole('switch', { name: 'Automatic debit' }).click();
  await phone.enterPin(customer.pin);
  await phone.expectText('Paid from your savings on each due date');
  await advanceDays(phone, bank, customer, 367);
  await phone.expectText('Paid off');
  expect(await bank.getBalance(customer)).toBe(0);
});

test('a vehicle is financed through a dealer and settled', async ({ page, phone, bank }) => {
  const customer = await bank.createCustomer({ balance: 31_000_000 });
  await phone.launch(customer);
  await phone.tap('Financing');
  await phone.tap('Vehicle financing');
  await phone.tap('Motorcycle');
  await phone.fill('Vehicle price', 'Rp 30.000.000');
  await phone.tap('Dealer: Choose');
  await phone.tap('Berkah Motor');
  await phone.expectText('24 × Rp1.120.000');
  await phone.capture('financing/vehicle-form');
  await phone.fill('Net monthly income', '8.000.000');
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tap('Choose file');
  await (
    await fileChooser
  ).setFiles({ name: 'payslip.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await phone.expectText('payslip.png');
  await phone.tap('Submit application');
  await openFinalTerms(phone, bank, customer);
  await phone.confirmPayment(customer, 'Sign and pay Rp6.000.000');

  await reopenFinancing(phone, 'Rp1.120.000');
  await phone.tap('Settle early');
  await phone.confirmPayment(customer, 'Pay Rp24.000.000');
  expect(await bank.getBalance(customer)).toBe(1_000_000);
});
