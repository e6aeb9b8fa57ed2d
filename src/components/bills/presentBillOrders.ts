import type { TFunction } from 'i18next';
import { pickText } from '../../i18n';
import type { Schemas } from '../../services/api';
import type { DetailItem, DetailsOf, Presentation, Presenter } from '../../types/presentation';
import { formatRupiah } from '../../utils/formatNumbers';
import { BillReceiptHighlight } from './components/BillReceiptHighlight';
import { CATEGORY_STYLES } from './utils/categories';
import { formatCustomerNumber } from './utils/customerNumbers';
import { getItemTitle } from './utils/describeItems';

function presentOrder(
  {
    biller,
    customerNumber,
    customerName,
    customerDetails,
  }: DetailsOf<'bill_payment' | 'wallet_top_up'>,
  t: TFunction
): Presentation {
  const label = t(`bills.categories.${biller.category}`);
  return {
    ...CATEGORY_STYLES[biller.category],
    label,
    subtitle: label,
    rows: [
      {
        label: t(biller.category === 'education' ? 'bills.receipt.student' : 'bills.receipt.name'),
        value: customerName,
      },
      { label: pickText(biller.numberLabel), value: formatCustomerNumber(biller, customerNumber) },
      ...customerDetails.map((detail) => ({ label: pickText(detail.label), value: detail.value })),
    ],
    repeatLink: { screen: 'BillInquiry', params: { billerId: biller.id, customerNumber } },
  };
}

function createSubRow(
  label: string,
  amount: number,
  color: DetailItem['color'] = 'textMuted'
): DetailItem {
  return { label, value: formatRupiah(amount), color, isNested: true };
}

function listItemRows(
  item: Schemas['PaidBillItem'],
  isReturned: boolean,
  t: TFunction
): DetailItem[] {
  const { amount, components, remainingAmount } = item;
  return [
    { label: getItemTitle(item), value: formatRupiah(amount) },
    ...components.map((component) => createSubRow(pickText(component.name), component.amount)),
    ...(remainingAmount && !isReturned
      ? [createSubRow(t('bills.receipt.remaining'), remainingAmount, 'warning')]
      : []),
  ];
}

export const presentBillPayment: Presenter<'bill_payment'> = (details, t, order) => {
  const { biller, customerNumber, items, token } = details;
  const isReturned =
    'status' in order && (order.status === 'failed' || order.status === 'reversed');
  const tokenRows = token
    ? [
        createSubRow(t('bills.receipt.energy'), token.energyAmount),
        createSubRow(t('bills.receipt.tax'), token.taxAmount),
      ]
    : [];
  const virtualAccountRow = {
    label: t('bills.receipt.virtualAccount'),
    value: `${biller.code} ${customerNumber}`,
  };
  const billNumberRow = {
    label: t('bills.receipt.billNumber'),
    value: items.map((item) => item.id).join(', '),
  };
  return {
    ...presentOrder(details, t),
    amountRows: [...items.flatMap((item) => listItemRows(item, isReturned, t)), ...tokenRows],
    receiptRows: [
      ...(biller.category === 'education' ? [virtualAccountRow] : []),
      ...(biller.orderKind === 'bills' ? [billNumberRow] : []),
    ],
    ReceiptHighlight: BillReceiptHighlight,
  };
};

export const presentWalletTopUp: Presenter<'wallet_top_up'> = presentOrder;
