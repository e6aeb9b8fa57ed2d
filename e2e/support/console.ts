import { expect, type Page } from '@playwright/test';
import logins from '../../dev/logins.json';
import type { Bank } from './Bank';
import { captureConsole } from './screenshots';

/** Signs in to the real console in a new desktop page, which closes with `phonePage`'s context. */
export async function openConsole(
  phonePage: Page,
  bank: Bank,
  role: 'administrator' | 'reviewer' = 'administrator'
): Promise<Page> {
  const { email, password } = logins.staff.find((staff) => staff.role === role)!;
  const page = await phonePage.context().newPage();
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto('/console/sign-in');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Code').fill(await bank.readOtp(email));
  await captureConsole(page, 'sign-in-code');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'All reviews' })).toBeVisible();
  return page;
}
