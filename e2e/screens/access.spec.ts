import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';
import {
  APPLICANT,
  createPin,
  openReview,
  sendPhoto,
  sendSelfies,
  verifyContacts,
} from '../support/onboarding';

test('onboarding: denied camera, failed upload, invalid data and leaving', async ({ phone }) => {
  await phone.launch();
  await phone.setDevice({
    permissions: { camera: 'blocked', location: 'granted', notifications: 'granted' },
  });
  await phone.tap('Open account');
  await verifyContacts(phone, APPLICANT);
  await phone.expectText('Allow the camera');
  await phone.capture('onboarding/camera-denied');

  await phone.launch();
  await phone.page.route('**/kyc/documents', (route) => route.abort(), { times: 1 });
  await sendPhoto(phone, 'Photograph your ID card');
  await phone.expectText('could not reach the bank');
  await phone.capture('onboarding/upload-failed');
  await phone.tap('Try again');
  await sendSelfies(phone);
  await phone.tap('Continue');
  await phone.expectText('Enter 16 digits');
  await phone.capture('onboarding/personal-data-invalid');
  await phone.tap('Close');
  await phone.expectText('Leave the application?');
  await phone.capture('onboarding/leave');
});

test('the lock screen offline, with and without a device lock', async ({ phone, bank }) => {
  const customer = await bank.createCustomer();
  await phone.launch(customer);
  await phone.expectText('Recent transactions');
  await phone.page.goto('/phone.html?offline&lock=refuses');
  await phone.expectText('Use phone lock');
  await phone.capture('access/lock-offline');
  await phone.page.goto('/phone.html?offline&lock=absent');
  await phone.expectText("Prayer times and the Qur'an still work");
  await phone.capture('access/lock-offline-no-device-lock');
  await phone.tap(/Prayer times/);
  await phone.capture('access/lock-worship');
});

test('Profile, its pages and the freeze link', async ({ phone, bank }) => {
  const customer = await bank.createCustomer();
  await phone.launch(customer);
  await phone.tap('Profile');
  await phone.capture('profile/profile');
  for (const [row, expectedText, name] of [
    ['Personal data', 'Jl. Kenanga', 'personal-data'],
    ['Signed-in device', 'This phone', 'device'],
    ['Licences and credits', 'GeoNames', 'licences'],
  ] as const) {
    await phone.tap(row);
    await phone.expectText(expectedText);
    await phone.capture(`profile/${name}`);
    await phone.tap('Back');
  }
  await phone.capture('profile/profile-end');
  await phone.tap('Licences and credits');
  await phone.tap('Plus Jakarta Sans');
  await phone.expectText('PERMISSION & CONDITIONS');
  await phone.capture('profile/licence-text');
  await phone.launch();
  await phone.tap('Profile');

  await phone.tap('Change PIN');
  await phone.capture('profile/change-pin');
  await phone.tap('Back');

  await phone.tap('Change mobile number');
  await phone.fill('Mobile number', '0813-7777-0001');
  await phone.capture('profile/change-phone');
  await phone.tap('Continue');
  await phone.expectText('To change to');
  await phone.capture('profile/change-phone-pin');
  await phone.tap('Forgot PIN');
  await phone.expectText('Set a new PIN');
  await phone.tap('Back');
  await phone.enterPin(customer.pin);
  await phone.enterOtp('+6281377770001');
  await phone.expectText('0813 7777 0001');
  await phone.tap('Change PIN');
  await phone.enterPin(customer.pin);
  await createPin(phone, '975310');
  await phone.expectText('Your PIN was changed');

  const findFreezeUrl = async () =>
    /http\S+/.exec((await bank.listMessages(customer.phone)).join(' '))?.[0];
  await expect.poll(findFreezeUrl).toBeDefined();
  const freezePage = await phone.page.context().newPage();
  await freezePage.goto((await findFreezeUrl())!);
  await captureConsole(freezePage, 'freeze-link');
  await freezePage.getByRole('button').click();
  await captureConsole(freezePage, 'freeze-link-used');
  await phone.expectText('You were signed out');
  const consolePage = await openConsole(phone.page, bank, 'reviewer');
  await openReview(consolePage, customer.fullName);
  await captureConsole(consolePage, 'freeze-link-review');
});

test('a forgotten PIN during sign-in', async ({ phone, bank }) => {
  const customer = await bank.createCustomer();
  const verifyPhoneAndEmail = async () => {
    await phone.fill('Mobile number', customer.phone);
    await phone.tap('Send code');
    await phone.enterOtp(customer.phone);
    await phone.enterOtp(customer.email);
  };
  await phone.launch();
  await phone.tap('Sign in');
  await verifyPhoneAndEmail();
  await phone.tap('Forgot PIN');
  await phone.capture('access/forgot-pin-signed-out');
  await verifyPhoneAndEmail();
  await phone.fill('ID number (NIK)', customer.nationalId);
  await phone.fill('Date of birth', '17/08/1990');
  await phone.tap('Continue');
  await createPin(phone, '975310');
  await phone.expectText('Recent transactions');
});
