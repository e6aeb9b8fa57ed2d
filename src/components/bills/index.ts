import type { AppFeature } from '../../types/feature';
import { BillersScreen } from './BillersScreen';
import { BillHistoryScreen } from './BillHistoryScreen';
import { BillInquiryScreen } from './BillInquiryScreen';
import { BillNumberScreen } from './BillNumberScreen';
import { BillsScreen } from './BillsScreen';
import { presentBillPayment, presentWalletTopUp } from './presentBillOrders';
import { SavedBillNumberScreen } from './SavedBillNumberScreen';

export const billsFeature: AppFeature = {
  screens: {
    Bills: BillsScreen,
    Billers: BillersScreen,
    BillNumber: BillNumberScreen,
    BillInquiry: BillInquiryScreen,
    BillHistory: BillHistoryScreen,
    SavedBillNumber: SavedBillNumberScreen,
  },
  presenters: { bill_payment: presentBillPayment, wallet_top_up: presentWalletTopUp },
  quickActions: [
    { icon: 'receipt-text-outline', labelKey: 'bills.title', link: { screen: 'Bills' } },
    {
      icon: 'wallet-plus-outline',
      labelKey: 'bills.topUp',
      link: { screen: 'Billers', params: { category: 'ewallet' } },
    },
  ],
};
