import type { AppFeature } from '../../types/feature';
import { presentQrPayment } from './presentQrPayment';
import { QrAmountScreen } from './QrAmountScreen';
import { QrScannerScreen } from './QrScannerScreen';

export const qrFeature: AppFeature = {
  screens: { QrScanner: QrScannerScreen, QrAmount: QrAmountScreen },
  presenters: { qr_payment: presentQrPayment },
  quickActions: [
    { icon: 'qrcode-scan', labelKey: 'qr.title', link: { screen: 'QrScanner' }, isPrimary: true },
  ],
};
