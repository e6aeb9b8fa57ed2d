import { pickText } from '../../i18n';
import type { Presenter } from '../../types/presentation';
import { formatRate, formatRupiah } from '../../utils/formatNumbers';
import nisab from './data/nisab.json';

export const presentGiving: Presenter<'giving'> = (
  { purpose, campaignId, campaignTitle, institutionId },
  t,
  order
) => ({
  icon: 'hand-heart-outline',
  tone: 'success',
  label: t(`giving.purposes.${purpose}`),
  subtitle: t(`giving.purposes.${purpose}`),
  rows: campaignTitle ? [{ label: t('giving.campaign'), value: pickText(campaignTitle) }] : [],
  actionLabel: t('giving.give', { total: order.total }),
  repeatLink: campaignId
    ? { screen: 'Campaign', params: { campaignId } }
    : {
        screen: 'InstitutionGiving',
        params: { purpose: purpose === 'charity' ? 'charity' : 'infaq', institutionId },
      },
});

export const presentZakat: Presenter<'zakat'> = (details, t, order) => ({
  icon: 'hand-coin-outline',
  tone: 'success',
  label: t(`giving.zakat.labels.${details.basis}`),
  subtitle: t(`giving.zakat.labels.${details.basis}`),
  rows: [
    {
      label: t(details.basis === 'wealth' ? 'giving.zakat.netAssets' : 'giving.zakat.income'),
      value: formatRupiah(details.netAssets),
    },
    { label: t('giving.zakat.nisab'), value: formatRupiah(details.nisab) },
  ],
  amountRows: [
    {
      label: t('giving.zakat.amount', { rate: formatRate(nisab.rate) }),
      value: formatRupiah(order.amount),
    },
  ],
  receiptRows: [{ label: t('giving.zakat.licence'), value: details.licenceNumber }],
});
