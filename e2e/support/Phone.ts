import { expect, type Locator, type Page } from '@playwright/test';
import type { FakeDeviceState } from '../../dev/devices/fakeDevice';
import type { Bank, TestCustomer } from './Bank';
import { captureApp } from './screenshots';

type Duration = Partial<Record<'seconds' | 'minutes' | 'hours' | 'days', number>>;

const TAPPABLE_ROLES = ['button', 'tab', 'radio', 'checkbox'] as const;

/** The app as a customer uses it, in English. Covered screens stay mounted, so only visible elements count. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly bank: Bank
  ) {}

  /** Launches the app, signed in as `customer` if given. Without one, this is also a restart. */
  async launch(customer?: TestCustomer, { isOffline = false } = {}): Promise<void> {
    if (customer) {
      await this.page.goto('/api/health');
      const session = JSON.stringify({ accessToken: customer.accessToken, scope: 'banking' });
      await this.page.evaluate((value) => {
        localStorage.clear();
        localStorage.setItem('keychain.session', value);
      }, session);
    }
    await this.page.goto(`/phone.html${isOffline ? '?offline' : ''}`);
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Matches a control by its whole name, or a row by the whole text of one of its lines. */
  findControl(name: string | RegExp): Locator {
    const hasLine = { has: this.page.getByText(name, { exact: true }) };
    return TAPPABLE_ROLES.map((role) =>
      this.page.getByRole(role, { name, exact: true }).or(this.page.getByRole(role).filter(hasLine))
    )
      .reduce((allControls, controls) => allControls.or(controls))
      .filter({ visible: true })
      .last();
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.findControl(name).click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name: label, exact: true })
      .filter({ visible: true })
      .fill(text);
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.findText(text)).toBeVisible();
  }

  async enterPin(pin: string): Promise<void> {
    for (const digit of pin) {
      await this.page.getByRole('button', { name: digit, exact: true }).last().click();
    }
  }

  async enterOtp(recipient: string): Promise<void> {
    await this.expectText(recipient.includes('@') ? 'Check your e-mail' : 'Check your SMS');
    await this.fill('Verification code', await this.bank.readOtp(recipient));
  }

  /** Confirms the open payment sheet, enters the PIN and waits for `expectedStatus`. */
  async confirmPayment(
    customer: TestCustomer,
    button: string | RegExp = /^(Pay|Receive) Rp/,
    expectedStatus = 'Successful'
  ): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name: button }).last().click();
    await this.enterPin(customer.pin);
    await expect(
      this.page.getByRole('heading', { name: expectedStatus, exact: true })
    ).toBeVisible();
  }

  async setDevice(change: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate((state) => window.wafiraPreview.device.setState(state), change);
  }

  listDeviceEvents(): Promise<string[]> {
    return this.page.evaluate(() => window.wafiraPreview.device.getState().events);
  }

  /** Advances the server's clock, which runs every job, and the app's with it. */
  async advanceClock({ seconds = 0, minutes = 0, hours = 0, days = 0 }: Duration): Promise<void> {
    const body = { seconds: seconds + 60 * (minutes + 60 * (hours + 24 * days)) };
    const { now } = await this.bank.callApi<{ now: string }>('/dev/clock/advance', body);
    await this.page.evaluate((time) => window.wafiraPreview?.synchronizeClock(time), now);
  }

  /** Saves this screen as `<feature>/<state>` during `npm run screenshots`. */
  capture(name: string): Promise<void> {
    return captureApp(this.page, name);
  }
}
