import type { Bank, TestCustomer } from './Bank';
import type { Phone } from './Phone';

const DAY_MILLISECONDS = 86_400_000;

/** Moves the clock to the plan's next run, which runs the real job. */
export async function advanceToNextRun(
  phone: Phone,
  bank: Bank,
  customer: TestCustomer
): Promise<void> {
  const { plan } = await bank.callApi<{ plan: { nextRun: string } }>('/hajj', undefined, customer);
  const { now } = await bank.callApi<{ now: string }>('/dev/clock');
  const runTime = Date.parse(`${plan.nextRun}T00:01:00+07:00`);
  await phone.advanceClock({ days: (runTime - Date.parse(now)) / DAY_MILLISECONDS });
}
