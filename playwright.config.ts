import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const paths = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => join(directory, name))
  );
  return process.env.CHROMIUM_PATH ?? paths.find((path) => existsSync(path));
}

export default defineConfig({
  testDir: 'e2e',
  // These only visit states to take their pictures.
  testIgnore: process.env.SCREENSHOTS ? [] : ['**/screens/**'],
  globalSetup: './e2e/support/buildPreview.ts',
  // Each worker has its own database and server, so a journey may move the clock.
  workers: Number(process.env.E2E_WORKER_COUNT ?? Math.min(3, availableParallelism())),
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: process.env.SCREENSHOTS ? 400_000 : 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 25_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
});
