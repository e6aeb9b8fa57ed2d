import { test } from '../support';
import { openConsole } from '../support/console';
import {
  APPLICANT,
  createPin,
  fillPersonalData,
  openReview,
  sendPhoto,
  sendSelfies,
  verifyContacts,
} from '../support/onboarding';

test('a rejected applicant sees the reason, redoes only that item and is approved', async ({
  phone,
  bank,
}) => {
  await phone.launch();
  await phone.tap('Open account');
  await verifyContacts(phone, APPLICANT);
  await sendPhoto(phone, 'Photograph your ID card');
  await sendSelfies(phone);
  await fillPersonalData(phone);
  await phone.tap('Continue');
  await createPin(phone, APPLICANT.pin);
  await phone.expectText('Under review');

  const consolePage = await openConsole(phone.page, bank, 'reviewer');
  await openReview(consolePage, APPLICANT.fullName);
  await consolePage.getByLabel('ID card photo').check();
  await consolePage.getByLabel('Reason').fill('NIK pada foto KTP tertutup pantulan cahaya.');
  await consolePage.getByRole('button', { name: 'Reject' }).click();

  await phone.expectText('tertutup pantulan cahaya');
  await phone.capture('onboarding/rejected');
  await phone.tap('Fix and resend');
  await sendPhoto(phone, 'Photograph your ID card');
  await phone.expectText('Under review');

  await openReview(consolePage, APPLICANT.fullName);
  await consolePage.getByRole('button', { name: 'Approve and open account' }).click();
  await phone.expectText('Recent transactions');
});
