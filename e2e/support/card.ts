import type { Bank, Phone, TestCustomer } from '.';

/** Opens the dashboard of an active card with a bill of 2,840,000, due in 8 days. */
export async function openBilledCard(phone: Phone, bank: Bank): Promise<TestCustomer> {
  const customer = await bank.createCustomer({ balance: 5_000_000 });
  await bank.callApi('/dev/cards/history', {}, customer);
  await phone.launch(customer);
  await phone.tap('Sharia credit card');
  await phone.expectText('SPBU Cikini');
  return customer;
}
