import { captureConsole, expect, test, type Phone, type TestCustomer } from '../support';
import { openConsole } from '../support/console';
import {
  APPLICANT,
  createPin,
  openReview,
  sendPhoto,
  sendSelfies,
  verifyContacts,
} from '../support/onboarding';

async function fillIdentity(phone: Phone, customer: TestCustomer) {
  await phone.fill('ID number (NIK)', customer.nationalId);
  await phone.fill('Date of birth', '17/08/1990');
}

async function setVisibility(phone: Phone, visibilityState: DocumentVisibilityState) {
  await phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a customer who forgot the PIN sets a new one from the lock screen', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer();
  await phone.launch(customer);
  await phone.page.goto('/phone.html?lock=absent');
  await phone.tap('Forgot PIN');
  await phone.expectText('capped at Rp1.000.000');
  await phone.capture('access/forgot-pin');
  await phone.tap('Send code');
  await phone.enterOtp(customer.phone);
  await phone.enterOtp(customer.email);
  await fillIdentity(phone, customer);
  await phone.capture('access/forgot-pin-identity');
  await phone.tap('Continue');
  await createPin(phone, '975310');
  await phone.tap('Profile');

  await phone.page.reload();
  await phone.expectText('Enter your PIN to open Wafira');
  await phone.enterPin('975310');
  await expect(phone.findControl('Profile')).toBeVisible();
});

async function openRecovery(phone: Phone) {
  await phone.launch();
  await phone.tap('Sign in');
  await phone.tap('Lost your number or e-mail?');
}

test('a recovery resumes at its step after a restart', async ({ phone }) => {
  await openRecovery(phone);
  await verifyContacts(phone, APPLICANT);
  await phone.expectText('Confirm it is you');

  await openRecovery(phone);

  await phone.expectText('Confirm it is you');
});

test('a recovery older than 30 minutes starts afresh', async ({ phone }) => {
  await openRecovery(phone);
  await verifyContacts(phone, APPLICANT);
  await phone.expectText('Confirm it is you');
  await phone.launch();
  await phone.tap('Sign in');
  await phone.advanceClock({ minutes: 31 });

  await phone.tap('Lost your number or e-mail?');

  await phone.fill('Mobile number', APPLICANT.phone);
  await phone.expectText('Where can we reach you now?');
});

test('going back in a verified recovery asks before discarding it', async ({ phone }) => {
  await openRecovery(phone);
  await verifyContacts(phone, APPLICANT);
  await phone.expectText('Confirm it is you');

  await phone.tap('Back');
  await phone.expectText('Start again?');
  await phone.capture('access/recovery-restart');
  await phone.tap('Start again');

  await phone.expectText('Where can we reach you now?');
});

test('a customer who lost the number signs in with a new one after review', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer();
  const contacts = { phone: '+6281377770001', email: customer.email };
  await openRecovery(phone);
  await phone.capture('access/recovery-contacts');
  await verifyContacts(phone, contacts);
  await fillIdentity(phone, customer);
  await phone.fill('Registered mobile number', customer.phone);
  await phone.fill('Account number', customer.accountNumber);
  await phone.fill('Last 6 digits of your card', customer.cardLastDigits);
  await phone.capture('access/recovery-identity');
  await phone.tap('Continue');
  await sendPhoto(phone, 'Photograph your ID card');
  await sendSelfies(phone);
  await phone.expectText('Send without PIN');
  await phone.capture('access/recovery-pin');
  await phone.enterPin(customer.pin);
  await phone.expectText('Request sent');
  await phone.capture('access/recovery-sent');
  await phone.tap('Done');

  const consolePage = await openConsole(phone.page, bank, 'reviewer');
  await openReview(consolePage, customer.fullName);
  await captureConsole(consolePage, 'recovery-review');
  await consolePage.getByRole('button', { name: 'Approve' }).click();
  await expect(consolePage.getByText('The contacts were replaced')).toBeVisible();

  await phone.tap('Sign in');
  await phone.fill('Mobile number', contacts.phone);
  await phone.tap('Send code');
  await phone.enterOtp(contacts.phone);
  await phone.enterOtp(contacts.email);
  await phone.enterPin(customer.pin);
  await phone.expectText('Recent transactions');
});

test('after 5 minutes away the lock covers an open sheet, and unlocking returns to it', async ({
  phone,
  bank,
}) => {
  const customer = await bank.createCustomer();
  await phone.launch(customer);
  await phone.tap('Profile');
  await phone.tap('Theme');
  const sheet = phone.page.getByRole('dialog', { name: 'Theme' });
  await expect(sheet).toBeVisible();
  await phone.page.evaluate(() => window.wafiraPreview.deviceLock.setState({ mode: 'refuses' }));

  await setVisibility(phone, 'hidden');
  await phone.advanceClock({ minutes: 5, seconds: 10 });
  await setVisibility(phone, 'visible');

  await phone.expectText('Enter your PIN to open Wafira');
  await expect(sheet).toBeHidden();
  await phone.capture('access/lock');
  await phone.enterPin(customer.pin);
  await expect(sheet).toBeVisible();
});
