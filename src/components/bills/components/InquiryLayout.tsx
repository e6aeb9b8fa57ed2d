import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { pickText } from '../../../i18n';
import { hasErrorCode } from '../../../services/api';
import {
  Column,
  DetailList,
  IconBadge,
  IconButton,
  Notice,
  Row,
  Screen,
  SkeletonRows,
  Text,
} from '../../common';
import { useBiller } from '../hooks/useBillers';
import type { BillOrder } from '../hooks/useBillOrder';
import { findSavedNumber, useSavedNumbers } from '../hooks/useSavedNumbers';
import type { Biller, BillInquiry } from '../types';
import { CATEGORY_STYLES } from '../utils/categories';
import { describeCustomerNumber, formatCustomerNumber } from '../utils/customerNumbers';
import { SaveButton } from './SaveButton';

export interface OrderFormProps {
  order: BillOrder;
  inquiry: BillInquiry;
}

interface InquiryLayoutProps {
  order: BillOrder;
  footer?: ReactNode;
  children: ReactNode;
}

/** What every state of an inquiry shows: whose number it is, its history, and saving it. */
export function InquiryLayout({ order, footer, children }: InquiryLayoutProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { params, inquiryQuery, recheckedAt } = order;
  const billerQuery = useBiller(params.billerId);
  const biller = inquiryQuery.data?.biller ?? billerQuery.data;
  const details = inquiryQuery.data?.customerDetails ?? [];
  return (
    <Screen
      title={t(biller ? `bills.categories.${biller.category}` : 'bills.title')}
      headerAction={
        <IconButton
          icon="history"
          label={t('bills.history.title')}
          onPress={() => navigation.navigate('BillHistory', params)}
        />
      }
      footer={footer}
      onRefresh={inquiryQuery.refetch}
    >
      {biller ? (
        <CustomerHeader biller={biller} order={order} />
      ) : (
        billerQuery.isFetching && <SkeletonRows rowCount={1} />
      )}
      {recheckedAt !== undefined && !inquiryQuery.error && (
        <Notice icon="refresh" text={t('bills.inquiry.rechecked', { checkedAt: recheckedAt })} />
      )}
      {details.length > 0 && (
        <DetailList
          items={details.map(({ label, value }) => ({ label: pickText(label), value }))}
        />
      )}
      {children}
    </Screen>
  );
}

function CustomerHeader({ biller, order }: { biller: Biller; order: BillOrder }) {
  const navigation = useAppNavigation();
  const { params, inquiryQuery } = order;
  const savedNumber = findSavedNumber(useSavedNumbers().data?.items ?? [], params);
  const customerName = inquiryQuery.data?.customerName;
  const name = customerName ?? savedNumber?.nickname;
  const isNumberKnown =
    !!customerName ||
    hasErrorCode(
      inquiryQuery.error,
      'BILL_NOTHING_DUE',
      'BILL_ALREADY_PAID',
      'BILL_PERIOD_CLOSED',
      'WALLET_FULL'
    );
  const { icon, tone } = CATEGORY_STYLES[biller.category];
  // Only a student's name is unmasked.
  const suggestedNickname = biller.category === 'education' ? customerName : undefined;
  return (
    <Row>
      <IconBadge name={icon} tone={tone} size={44} />
      <Column isFlexible>
        <Text variant="header" role="heading" numberOfLines={3}>
          {name ?? formatCustomerNumber(biller, params.customerNumber)}
        </Text>
        <Text variant="caption" color="textMuted">
          {name ? describeCustomerNumber(biller, params.customerNumber) : biller.name}
        </Text>
      </Column>
      {(savedNumber || isNumberKnown) && (
        <SaveButton
          isSaved={!!savedNumber}
          onPress={() => navigation.navigate('SavedBillNumber', { ...params, suggestedNickname })}
        />
      )}
    </Row>
  );
}
