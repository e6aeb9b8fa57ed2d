import type { ConsoleMessage, Page } from '@playwright/test';

// React Native Web prints this for each library that asks for the native animation driver.
const WEB_ONLY_WARNING_PATTERN = /^Animated: `useNativeDriver` is not supported/;

function isAppWarning(message: ConsoleMessage): boolean {
  // Chromium's own lines, such as those for a refused request, have no arguments.
  const isFromScript = message.args().length > 0;
  return (
    isFromScript &&
    ['error', 'warning'].includes(message.type()) &&
    !WEB_ONLY_WARNING_PATTERN.test(message.text())
  );
}

/** Returns an array that collects the page's uncaught errors, console errors and warnings. */
export function collectPageErrors(page: Page): string[] {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => isAppWarning(message) && pageErrors.push(message.text()));
  return pageErrors;
}
