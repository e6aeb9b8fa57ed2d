import type { Locator } from '@playwright/test';
import { expect, type Phone } from '.';

/** The offline banner, the screen's header and the links to earlier ayat lie above. */
const MAX_FIRST_AYAH_TOP = 150;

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

/** Waits until the ayah carries the bookmark and is the first on the screen. */
export async function expectBookmarkAtTop(phone: Phone, ayahNumber: number): Promise<void> {
  const ayah = findAyah(phone, ayahNumber);
  await expect(ayah.getByText('Last read')).toBeInViewport();
  expect((await ayah.boundingBox())!.y).toBeLessThan(MAX_FIRST_AYAH_TOP);
}

export function listPendingReminders(phone: Phone) {
  return phone.page.evaluate(() => window.wafiraPreview.device.getState().pendingReminders);
}
