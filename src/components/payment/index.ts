import type { AppFeature } from '../../types/feature';
import { ResumePayments } from './components/ResumePayments';
import { ProcessingScreen } from './ProcessingScreen';
import { ReceiptScreen } from './ReceiptScreen';

export { PaymentSheet } from './components/PaymentSheet';
export { PinLockNotice } from './components/PinLockNotice';
export { QuoteButton } from './components/QuoteButton';
export { TransactionItem } from './components/TransactionItem';
export { usePaymentFlow, type PaymentFlow } from './hooks/usePaymentFlow';
export { usePresentOrder } from './hooks/usePresentOrder';
export { useTransaction } from './hooks/useTransaction';

export const paymentFeature: AppFeature = {
  screens: { Processing: ProcessingScreen, Receipt: ReceiptScreen },
  presenters: {
    opening_balance: (_, t) => ({
      icon: 'bank-outline',
      tone: 'success',
      label: t('payment.openingBalance'),
      title: t('payment.openingBalance'),
    }),
  },
  SessionEffect: ResumePayments,
};
