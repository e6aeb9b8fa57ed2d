import { expect, type Page } from '@playwright/test';
import type { Phone } from './Phone';

export const APPLICANT = {
  fullName: 'Aisyah Putri',
  phone: '+6281355550001',
  email: 'aisyah@example.com',
  pin: '135790',
};

export async function verifyContacts(phone: Phone, contacts: { phone: string; email: string }) {
  await phone.fill('Mobile number', contacts.phone.replace('+62', '0'));
  await phone.fill('E-mail address', contacts.email);
  await phone.tap('Send code');
  await phone.enterOtp(contacts.phone);
  await phone.enterOtp(contacts.email);
}

export async function sendPhoto(phone: Phone, expectedText: string) {
  await phone.expectText(expectedText);
  await phone.tap('Take photo');
  await phone.tap('Use photo');
}

export async function sendSelfies(phone: Phone) {
  for (const poseNumber of [1, 2, 3]) {
    await sendPhoto(phone, `Selfie ${poseNumber} of 3`);
  }
}

async function chooseOption(phone: Phone, label: string, option: string) {
  await phone.tap(`${label}: Choose`);
  await phone.tap(option);
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export async function fillPersonalData(phone: Phone) {
  await phone.fill('Full name', APPLICANT.fullName);
  await phone.fill('ID number (NIK)', '3273 0252 0395 0004');
  await phone.fill('Date of birth', '12-3-1995');
  await phone.fill('Address', 'Jl. Cipaganti 45, Coblong, Bandung');
  await chooseOption(phone, 'Occupation', 'Private employee');
  await chooseOption(phone, 'Monthly income', 'Rp3 to 10 million');
  await chooseOption(phone, 'Purpose of the account', 'Saving');
  await phone.tap('I agree to the wadiah contract');
}

export async function createPin(phone: Phone, pin: string) {
  await phone.expectText(/^Create (your|a new) PIN/);
  await phone.enterPin(pin);
  await phone.enterPin(pin);
}

export async function openReview(consolePage: Page, fullName: string) {
  await consolePage.goto('/console/queue');
  await consolePage.getByRole('link', { name: fullName }).click();
}
