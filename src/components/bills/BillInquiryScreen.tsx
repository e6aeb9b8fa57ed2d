import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api';
import { Column, QueryView, Skeleton } from '../common';
import { PaymentSheet } from '../payment';
import { InquiryLayout, type OrderFormProps } from './components/InquiryLayout';
import { findRefusalCode, InquiryRefusal } from './components/InquiryRefusal';
import { OpenBillsForm } from './components/OpenBillsForm';
import { ProductsForm } from './components/ProductsForm';
import { WalletForm } from './components/WalletForm';
import { useBillOrder, type BillOrder } from './hooks/useBillOrder';

const ORDER_FORMS = { bills: OpenBillsForm, products: ProductsForm, wallet: WalletForm };

export function BillInquiryScreen({ route }: RootScreenProps<'BillInquiry'>) {
  const order = useBillOrder(route.params);
  const { data: inquiry, error } = order.inquiryQuery;
  // An outage during a re-check leaves the form and what was typed; any other refusal replaces it.
  const isOutdated = !!findRefusalCode(error) && !hasErrorCode(error, 'BILLER_UNAVAILABLE');
  return (
    <>
      {inquiry && !isOutdated ? (
        <OrderForm
          key={`${inquiry.biller.id}:${inquiry.customerNumber}`}
          order={order}
          inquiry={inquiry}
        />
      ) : (
        <InquiryStatus order={order} />
      )}
      <PaymentSheet flow={order.flow} />
    </>
  );
}

function OrderForm(props: OrderFormProps) {
  const Form = ORDER_FORMS[props.inquiry.biller.orderKind];
  return <Form {...props} />;
}

function InquiryStatus({ order }: { order: BillOrder }) {
  const { t } = useTranslation();
  const refusalCode = findRefusalCode(order.inquiryQuery.error);
  const skeleton = (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width={140} height={18} />
      <Skeleton height={72} />
      <Skeleton height={72} />
      <Skeleton height={72} />
    </Column>
  );
  return (
    <InquiryLayout order={order}>
      {refusalCode ? (
        <InquiryRefusal code={refusalCode} order={order} />
      ) : (
        <QueryView query={order.inquiryQuery} skeleton={skeleton}>
          {() => null}
        </QueryView>
      )}
    </InquiryLayout>
  );
}
