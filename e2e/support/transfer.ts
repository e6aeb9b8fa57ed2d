import type { Bank, TestCustomer } from './Bank';
import type { Phone } from './Phone';

/** The simulator names this account's holder Budi Santoso. */
const OTHER_BANK_ACCOUNT = { bankCode: '014', accountNumber: '5270318840' };

export async function saveBeneficiary(bank: Bank, customer: TestCustomer): Promise<void> {
  await bank.callApi('/beneficiaries', OTHER_BANK_ACCOUNT, customer);
}

/** From Home, opens the confirmation of a transfer to the account of `saveBeneficiary`. */
export async function startSavedTransfer(phone: Phone, amount: string): Promise<void> {
  await phone.tap('Transfer');
  await phone.expectText('New recipient');
  await phone.tap('BCA · 527 031 8840');
  await phone.fill('Amount', amount);
  await phone.tap('Continue');
}
