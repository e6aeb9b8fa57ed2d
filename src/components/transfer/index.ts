import type { AppFeature } from '../../types/feature';
import { AddMoneyScreen } from './AddMoneyScreen';
import { BeneficiariesScreen } from './BeneficiariesScreen';
import { BeneficiaryScreen } from './BeneficiaryScreen';
import { presentIncomingTransfer, presentOutgoingTransfer } from './presentTransfer';
import { RecipientAccountScreen } from './RecipientAccountScreen';
import { RecipientBankScreen } from './RecipientBankScreen';
import { TransferAmountScreen } from './TransferAmountScreen';
import { TransferScreen } from './TransferScreen';

export const transferFeature: AppFeature = {
  screens: {
    Transfer: TransferScreen,
    RecipientBank: RecipientBankScreen,
    RecipientAccount: RecipientAccountScreen,
    TransferAmount: TransferAmountScreen,
    Beneficiaries: BeneficiariesScreen,
    Beneficiary: BeneficiaryScreen,
    AddMoney: AddMoneyScreen,
  },
  presenters: {
    internal_transfer: presentOutgoingTransfer,
    interbank_transfer: presentOutgoingTransfer,
    incoming_transfer: presentIncomingTransfer,
  },
  quickActions: [
    { icon: 'send-outline', labelKey: 'transfer.title', link: { screen: 'Transfer' } },
  ],
  accountAction: {
    icon: 'plus',
    labelKey: 'transfer.addMoney.title',
    link: { screen: 'AddMoney' },
  },
  profileLinks: [
    {
      icon: 'account-multiple-outline',
      labelKey: 'transfer.beneficiaries.title',
      link: { screen: 'Beneficiaries' },
    },
  ],
};
