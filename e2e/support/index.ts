import { test as base, expect } from '@playwright/test';
import { Bank } from './Bank';
import { collectPageErrors } from './pageErrors';
import { Phone } from './Phone';
import { runStack } from './stack';

export { expect };
export type { Bank, TestCustomer } from './Bank';
export { Phone };
export { captureConsole } from './screenshots';

/** Each journey starts on an empty database with the catalogue seeded and the clock at the present. */
export const test = base.extend<{ bank: Bank; phone: Phone }, { stackUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument.
  stackUrl: [({}, use) => runStack(use), { scope: 'worker', timeout: 300_000 }],
  baseURL: ({ stackUrl }, use) => use(stackUrl),
  bank: async ({ request }, use) => {
    const bank = new Bank(request);
    await bank.callApi('/dev/reset', {});
    await use(bank);
  },
  phone: async ({ page, bank }, use) => {
    const pageErrors = collectPageErrors(page);
    await use(new Phone(page, bank));
    expect(pageErrors).toEqual([]);
  },
});
