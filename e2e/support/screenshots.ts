import { appendFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/controls';

const VARIANTS = {
  dark: { language: 'id', theme: 'dark', width: 390, height: 844 },
  light: { language: 'en', theme: 'light', width: 390, height: 844 },
  narrow: { language: 'id', theme: 'dark', width: 320, height: 640 },
} as const;

const JOURNEY_VARIANT = { language: null, theme: 'dark', width: 390, height: 844 } as const;

type Variant = (typeof VARIANTS)[keyof typeof VARIANTS] | typeof JOURNEY_VARIANT;

async function applyVariant(
  page: Page,
  { language, theme, width, height }: Variant
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.evaluate((preferences) => window.wafiraPreview.preferences.setState(preferences), {
    language,
    theme,
  });
}

/** Sheets move on the JavaScript thread, so only two equal pictures show that they have settled. */
async function saveSettledScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    // The Qur'an reader covers its list while it scrolls back to its ayah.
    await page.getByTestId('layout-cover').waitFor({ state: 'detached' });
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function recordAccessibilityFindings(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const lines = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}\t${id}\t${nodes[0]?.html.slice(0, 200)}\n`);
  await appendFile('screenshots/accessibility.tsv', lines.join(''));
}

/** Saves the app's screen in each variant that `SCREENSHOTS` lists; without it, does nothing. */
export async function captureApp(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) {
    return;
  }
  const originalPreferences = await page.evaluate(() =>
    window.wafiraPreview.preferences.getState()
  );
  for (const variantName of process.env.SCREENSHOTS.split(',') as (keyof typeof VARIANTS)[]) {
    await applyVariant(page, VARIANTS[variantName]);
    await saveSettledScreenshot(page, `screenshots/${variantName}/${name}.png`);
    if (variantName === 'light') {
      await recordAccessibilityFindings(page, name);
    }
  }
  await applyVariant(page, { ...JOURNEY_VARIANT, ...originalPreferences } as Variant);
}

export async function captureConsole(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: `screenshots/console/${name}.png`, fullPage: true });
    await recordAccessibilityFindings(page, `console/${name}`);
  }
}
