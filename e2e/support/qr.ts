import type { Bank } from './Bank';
import type { Phone } from './Phone';

/** Opens the scanner from Home and points the camera at the sample code `label`. */
export async function scanSample(phone: Phone, bank: Bank, label: string): Promise<void> {
  await phone.setDevice({ visibleQrCode: await bank.getSample(label) });
  await phone.tap('QR Pay');
}
