import type { TFunction } from 'i18next';
import type { DetailItem, Presenter } from '../../types/presentation';
import { formatAccountNumber } from '../../utils/formatNumbers';
import { getHajjContract } from './utils/hajjContract';

function listAccountRows(accountNumber: string | null, t: TFunction): DetailItem[] {
  return accountNumber
    ? [{ label: t('hajj.accountNumber'), value: formatAccountNumber(accountNumber) }]
    : [];
}

export const presentHajjDeposit: Presenter<'hajj_deposit'> = (
  { accountNumber, isOpening, isScheduled },
  t,
  order
) => ({
  icon: 'bag-suitcase-outline',
  tone: 'success',
  label: t(isScheduled ? 'hajj.deposit.scheduledLabel' : 'hajj.deposit.label'),
  title: t('common.accountTypes.hajj_savings'),
  subtitle: t(isOpening ? 'hajj.deposit.firstAmount' : 'hajj.deposit.label'),
  rows: listAccountRows(accountNumber, t),
  contract: isOpening ? getHajjContract(t) : undefined,
  actionLabel: t('hajj.deposit.confirm', { total: order.total }),
});

export const presentHajjClosing: Presenter<'hajj_closing'> = ({ accountNumber }, t, order) => ({
  icon: 'bag-suitcase-off-outline',
  tone: 'accent',
  label: t('hajj.closing.label'),
  title: t('common.accountTypes.hajj_savings'),
  subtitle: t('hajj.closing.action'),
  rows: listAccountRows(accountNumber, t),
  warning: t('hajj.closing.warning'),
  actionLabel: t('hajj.closing.confirm', { total: order.total }),
});
