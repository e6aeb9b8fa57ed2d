import type { TFunction } from 'i18next';
import type { Quote, Transaction } from '../../services/api';
import type { DetailItem, DetailsOf, Presentation, Presenter } from '../../types/presentation';
import { formatAccountNumber } from '../../utils/formatNumbers';

type OutgoingKind = 'internal_transfer' | 'interbank_transfer';

function getNoteRows(note: string | null, t: TFunction): DetailItem[] {
  return note ? [{ label: t('transfer.note'), value: note }] : [];
}

function getOutgoingLabel(details: DetailsOf<OutgoingKind>, t: TFunction): string {
  if (details.kind === 'interbank_transfer') {
    return t('transfer.labels.interbank');
  }
  return t(details.isOwnAccount ? 'transfer.labels.own' : 'transfer.labels.internal');
}

export function presentOutgoingTransfer(
  details: DetailsOf<OutgoingKind>,
  t: TFunction,
  { amount, total }: Quote | Transaction
): Presentation {
  const { bankCode, bankName, accountNumber, note } = details;
  return {
    icon: 'arrow-top-right',
    tone: 'accent',
    label: getOutgoingLabel(details, t),
    rows: [
      { label: t('transfer.bank'), value: bankName },
      { label: t('transfer.accountNumber'), value: formatAccountNumber(accountNumber) },
      ...getNoteRows(note, t),
    ],
    actionLabel: t('transfer.send', { total }),
    repeatLink: {
      screen: 'TransferAmount',
      params: { bankCode, accountNumber, amount, note: note ?? undefined },
    },
  };
}

export const presentIncomingTransfer: Presenter<'incoming_transfer'> = (
  { bankName, accountNumber, note },
  t
) => ({
  icon: 'arrow-bottom-left',
  tone: 'success',
  label: t('transfer.labels.incoming'),
  rows: [
    { label: t('transfer.senderBank'), value: bankName },
    { label: t('transfer.senderAccount'), value: `•••• ${accountNumber}` },
    ...getNoteRows(note, t),
  ],
});
