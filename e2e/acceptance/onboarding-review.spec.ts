import { captureConsole, expect, test } from '../support';
import { openConsole } from '../support/console';
import {
  APPLICANT,
  createPin,
  fillPersonalData,
  openReview,
  sendSelfies,
  verifyContacts,
} from '../support/onboarding';

test('a new customer is under review until approved, then has an empty savings account', async ({
  phone,
  bank,
}) => {
  await phone.launch();
  await phone.tap('Open account');
  await phone.capture('onboarding/contacts');
  await verifyContacts(phone, APPLICANT);

  await phone.expectText('Photograph your ID card');
  await phone.capture('onboarding/id-card');
  await phone.tap('Take photo');
  await phone.tap('Retake');
  await phone.tap('Take photo');
  await phone.capture('onboarding/id-card-preview');
  await phone.tap('Use photo');
  await phone.expectText('Step 3 of 5');

  // A restart resumes at the same step.
  await phone.launch();
  await phone.expectText('Step 3 of 5');
  await phone.capture('onboarding/selfie');
  await sendSelfies(phone);
  await phone.expectText('About you');
  await phone.capture('onboarding/personal-data');
  await fillPersonalData(phone);
  await phone.capture('onboarding/consent');
  await phone.tap('Continue');
  await createPin(phone, APPLICANT.pin);
  await phone.expectText('Under review');
  await phone.capture('onboarding/under-review');

  const consolePage = await openConsole(phone.page, bank, 'reviewer');
  await openReview(consolePage, APPLICANT.fullName);
  await expect(consolePage.getByRole('img', { name: 'ID card' })).toHaveJSProperty(
    'naturalWidth',
    900
  );
  await captureConsole(consolePage, 'onboarding-review');
  await consolePage.getByRole('button', { name: 'Approve and open account' }).click();

  await phone.expectText('Recent transactions');
  await phone.expectText('Wadiah Savings');
  await phone.tap(/Show balance/);
  await phone.expectText(/^Rp\s?0$/);
});
