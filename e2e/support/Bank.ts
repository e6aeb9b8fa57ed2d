import { expect, type APIRequestContext } from '@playwright/test';

export interface TestCustomer {
  customerId: string;
  accountId: string;
  accountNumber: string;
  cardLastDigits: string;
  fullName: string;
  nationalId: string;
  birthDate: string;
  phone: string;
  email: string;
  pin: string;
  accessToken: string;
}

interface SentMessage {
  recipient: string;
  text: string;
}

/** The server and its partners, as a journey arranges and inspects them. */
export class Bank {
  private readonly readOtpCounts = new Map<string, number>();

  constructor(private readonly request: APIRequestContext) {}

  /** Calls the API or a `/dev` route, as `customer` if given. A body makes it a POST. */
  async callApi<Result>(path: string, body?: object, customer?: TestCustomer): Promise<Result> {
    const response = await this.request.fetch(`/api${path}`, {
      method: body ? 'POST' : 'GET',
      data: body,
      headers: customer && { Authorization: `Bearer ${customer.accessToken}` },
      timeout: 120_000,
    });
    expect(response.ok(), `${path}: ${await response.text()}`).toBe(true);
    return response.status() === 204 ? (undefined as Result) : response.json();
  }

  /** Takes the fields of `create_sample_customer`; `pin: null` leaves the account unactivated. */
  createCustomer(
    fields: { balance?: number } & Record<string, unknown> = {}
  ): Promise<TestCustomer> {
    return this.callApi('/dev/customers', fields);
  }

  /** Creates the test logins, and returns the one with a history in every product. */
  seedLogins(): Promise<TestCustomer> {
    return this.callApi('/dev/seed', {});
  }

  async getBalance(customer: TestCustomer): Promise<number | undefined> {
    const { items } = await this.callApi<{ items: { id: string; balance: number }[] }>(
      '/accounts',
      undefined,
      customer
    );
    return items.find((account) => account.id === customer.accountId)?.balance;
  }

  async getSample(label: string): Promise<string> {
    const { samples } = await this.callApi<{ samples: { label: string; value: string }[] }>(
      '/dev/panel'
    );
    const sample = samples.find((item) => item.label === label);
    if (!sample) {
      throw new Error(`No sample is labelled "${label}"`);
    }
    return sample.value;
  }

  async setFailureMode(partner: string, mode: string): Promise<void> {
    await this.callApi('/dev/simulator/failure-modes', { partner, mode });
  }

  async listMessages(recipient: string): Promise<string[]> {
    const messages = await this.callApi<SentMessage[]>('/dev/simulator/messages');
    return messages
      .filter((message) => message.recipient === recipient)
      .map((message) => message.text);
  }

  /** Waits for a code to `recipient` that this journey has not read yet. */
  async readOtp(recipient: string): Promise<string> {
    const listCodes = async () =>
      (await this.listMessages(recipient)).flatMap((text) => /\b\d{6}\b/.exec(text) ?? []);
    await expect
      .poll(async () => (await listCodes()).length, { intervals: [200] })
      .toBeGreaterThan(this.readOtpCounts.get(recipient) ?? 0);
    const codes = await listCodes();
    this.readOtpCounts.set(recipient, codes.length);
    return codes.at(-1)!;
  }
}
