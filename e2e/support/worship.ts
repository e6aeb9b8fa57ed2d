import type { Locator } from '@playwright/test';
import { expect, type Phone } from '.';

export function findAyah(phone: Phone, ayahNumber: number): Locator {
  const heading = phone.page.getByRole('heading', { name: `Ayah ${ayahNumber}`, exact: true });
  return phone.page.getByTestId('ayah').filter({ has: heading });
}

/** Searches the surah list, from the Worship screen, and opens the row named `title`. */
export async function openSurah(phone: Phone, query: string, title: string): Promise<void> {
  await phone.tap("Qur'an");
  await phone.fill('Search: Yasin, 18 or 2:255', query);
  await phone.tap(title);
}

/** Waits until the ayah carries the bookmark and starts at the list's top edge. */
export async function expectBookmarkAtTop(phone: Phone, ayahNumber: number): Promise<void> {
  const ayah = findAyah(phone, ayahNumber);
  await expect(ayah.getByText('Last read')).toBeInViewport();
  await expect(phone.page.getByTestId('layout-cover')).toBeHidden();
  const listBox = await phone.page.getByTestId('ayah-list').boundingBox();
  expect(Math.abs((await ayah.boundingBox())!.y - listBox!.y)).toBeLessThan(2);
}

export function listPendingReminders(phone: Phone) {
  return phone.page.evaluate(() => window.wafiraPreview.device.getState().pendingReminders);
}
