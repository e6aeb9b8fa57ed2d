import type { TestCustomer } from './Bank';
import type { Phone } from './Phone';

export async function openProduct(
  phone: Phone,
  customer: TestCustomer,
  product: string
): Promise<void> {
  await phone.launch(customer);
  await phone.tap(/^Invest/);
  await phone.tap(product);
}
