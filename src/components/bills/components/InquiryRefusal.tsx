import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { hasErrorCode } from '../../../services/api';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../types/icon';
import { StateMessage, type ButtonProps } from '../../common';
import type { BillOrder } from '../hooks/useBillOrder';

type RefusalAction = 'changeNumber' | 'openHistory' | 'retry';

const REFUSALS = {
  BILL_NUMBER_INVALID: { icon: 'numeric', tone: 'warning', action: 'changeNumber' },
  BILL_CUSTOMER_NOT_FOUND: {
    icon: 'account-search-outline',
    tone: 'warning',
    action: 'changeNumber',
  },
  BILL_NOTHING_DUE: { icon: 'calendar-check-outline', tone: 'accent', action: 'openHistory' },
  BILL_ALREADY_PAID: { icon: 'check-decagram-outline', tone: 'success', action: 'openHistory' },
  BILL_PERIOD_CLOSED: { icon: 'calendar-lock-outline', tone: 'warning', action: 'retry' },
  BILLER_UNAVAILABLE: { icon: 'lan-disconnect', tone: 'error', action: 'retry' },
  WALLET_FULL: { icon: 'wallet-outline', tone: 'warning', action: 'retry' },
} satisfies Record<string, { icon: IconName; tone: Tone; action: RefusalAction }>;

type RefusalCode = keyof typeof REFUSALS;

export function findRefusalCode(error: unknown): RefusalCode | undefined {
  return (Object.keys(REFUSALS) as RefusalCode[]).find((code) => hasErrorCode(error, code));
}

export function InquiryRefusal({ code, order }: { code: RefusalCode; order: BillOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { params, inquiryQuery } = order;
  const { icon, tone, action } = REFUSALS[code];
  const actions: Record<RefusalAction, ButtonProps> = {
    changeNumber: { label: t('bills.inquiry.changeNumber'), onPress: navigation.goBack },
    openHistory: {
      label: t('bills.history.title'),
      onPress: () => navigation.navigate('BillHistory', params),
    },
    retry: {
      label: t('common.tryAgain'),
      needsConnection: true,
      isLoading: inquiryQuery.isFetching,
      onPress: inquiryQuery.refetch,
    },
  };
  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`bills.refusals.${code}`)}
      text={t(`bills.errors.${code}`)}
      action={actions[action]}
    />
  );
}
