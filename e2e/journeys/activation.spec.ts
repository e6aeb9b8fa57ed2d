import { Phone, test, type TestCustomer } from '../support';

async function submitDetails(phone: Phone, customer: TestCustomer, birthDate: string) {
  await phone.fill('Account number', customer.accountNumber);
  await phone.fill('Last 6 digits of your card', customer.cardLastDigits);
  await phone.fill('Date of birth', birthDate);
  await phone.tap('Continue');
}

async function startSignIn(phone: Phone, customer: TestCustomer) {
  await phone.tap('Sign in');
  await phone.fill('Mobile number', customer.phone.replace('+62', '0'));
  await phone.capture('auth/sign-in');
  await phone.tap('Send code');
  await phone.enterOtp(customer.phone);
}

test('an existing customer activates the app, signs out and signs in again', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer({ balance: 100_000, pin: null, email: null });
  await phone.launch();
  await phone.expectText('Wafira');
  await phone.capture('auth/welcome');

  await phone.tap('Activate existing account');
  await submitDetails(phone, customer, '18/08/1990');
  await phone.expectText('Details do not match');
  await phone.capture('auth/activation-mismatch');
  await submitDetails(phone, customer, '17-8-1990');
  await phone.expectText('Check your SMS');
  await phone.capture('auth/otp');
  await phone.enterOtp(customer.phone);
  await phone.fill('E-mail address', ' Siti@Example.com ');
  await phone.capture('auth/add-email');
  await phone.tap('Send code');
  await phone.enterOtp('siti@example.com');
  await phone.expectText('Create your PIN');
  await phone.capture('auth/create-pin');
  await phone.enterPin('135790');
  await phone.enterPin('135790');
  await phone.expectText('Recent transactions');

  await phone.tap('Profile');
  await phone.tap('Sign out');
  await phone.expectText('Sign out of Wafira?');
  await phone.tap('Sign out');
  await startSignIn(phone, customer);
  await phone.enterPin('135790');
  await phone.expectText('Recent transactions');
});

test('signing in on a new phone signs the old one out with an explanation', async ({
  phone,
  bank,
  browser,
  baseURL,
}) => {
  const customer = await bank.createCustomer();
  const oldPhone = new Phone(await (await browser.newContext({ baseURL })).newPage(), bank);
  await oldPhone.launch(customer);
  await oldPhone.expectText('No transactions yet');
  await oldPhone.capture('home/empty');
  await phone.launch();

  await startSignIn(phone, customer);
  await phone.enterOtp(customer.email);
  await phone.enterPin(customer.pin);

  await oldPhone.expectText('opened on another phone');
  await oldPhone.capture('auth/session-ended');
  await oldPhone.page.context().close();
});
