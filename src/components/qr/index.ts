import type { AppFeature } from '../../types/feature';
import { RefundedPaymentLink } from './components/RefundedPaymentLink';
import { presentQrPayment, presentQrRefund } from './presentQrPayment';
import { QrAmountScreen } from './QrAmountScreen';
import { QrScannerScreen } from './QrScannerScreen';

export const qrFeature: AppFeature = {
  screens: { QrScanner: QrScannerScreen, QrAmount: QrAmountScreen },
  presenters: { qr_payment: presentQrPayment, qr_refund: presentQrRefund },
  ReceiptAction: RefundedPaymentLink,
  quickActions: [
    { icon: 'qrcode-scan', labelKey: 'qr.title', link: { screen: 'QrScanner' }, isPrimary: true },
  ],
};
