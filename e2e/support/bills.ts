import type { Bank } from './Bank';
import type { Phone } from './Phone';

const SAMPLE_STUDENT = 'Three bills, oldest first';

/** From the education search, pastes a sample virtual account and opens its inquiry. */
export async function pasteVirtualAccount(
  phone: Phone,
  bank: Bank,
  sampleLabel: string
): Promise<void> {
  const virtualAccount = await bank.getSample(sampleLabel);
  await phone.fill('Name, city or code', virtualAccount);
  await phone.tap(`Student number ${virtualAccount.slice(4)}`);
}

export async function openCategory(phone: Phone, category: string): Promise<void> {
  await phone.tap('Bills');
  await phone.tap(category);
}

export async function openSchoolBills(
  phone: Phone,
  bank: Bank,
  sampleLabel = SAMPLE_STUDENT
): Promise<void> {
  await openCategory(phone, 'Education fee');
  await pasteVirtualAccount(phone, bank, sampleLabel);
}

export async function openMeter(
  phone: Phone,
  bank: Bank,
  sampleLabel = 'Electricity meter'
): Promise<void> {
  await openCategory(phone, 'Electricity token');
  await phone.fill('Meter number or customer ID', await bank.getSample(sampleLabel));
  await phone.tap('Check number');
}
