import { useTranslation } from 'react-i18next';
import { formatDate, getBusinessDate, toBankTime } from '../../../../utils/formatDates';
import { formatRupiah } from '../../../../utils/formatNumbers';
import { Card, DetailList, Divider, Notice, ProgressBar, Row, Text } from '../../../common';
import { FigureCard } from '../../components/FigureCard';
import type { Pawn } from '../../types';
import { formatOverdueDays, formatRemainingDays } from '../../utils/dueLabels';

function ActivePawnOverview({ pawn }: { pawn: Pawn }) {
  const { t } = useTranslation();
  const { debt, dueDate, overdueDayCount } = pawn.summary;
  const remainingDayCount = toBankTime(dueDate).diff(toBankTime(getBusinessDate()), 'days');
  const timeLabel = overdueDayCount
    ? formatOverdueDays(overdueDayCount, t)
    : formatRemainingDays(remainingDayCount, t);
  return (
    <>
      <FigureCard product="gold_pawn" label={t('financing.pawns.redeemToday')} amount={debt.total}>
        <ProgressBar
          progress={1 - remainingDayCount / pawn.termDayCount}
          label={timeLabel}
          tone={overdueDayCount ? 'error' : 'gold'}
        />
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary">
            {formatDate(dueDate)}
          </Text>
          <Text variant="captionStrong">{timeLabel}</Text>
        </Row>
      </FigureCard>
      {overdueDayCount > 0 && (
        <Notice
          tone="error"
          text={t('financing.pawns.saleWarning', { date: pawn.firstSaleDate })}
        />
      )}
      <Card gap="md">
        <DetailList
          items={[
            { label: t('financing.terms.loan'), value: formatRupiah(debt.principal) },
            { label: t('financing.pawns.unpaidFee'), value: formatRupiah(debt.storageFee) },
          ]}
        />
        <Divider />
        <DetailList
          items={[
            { label: t('financing.terms.storageFee'), value: formatRupiah(pawn.storageFee) },
            ...(pawn.nextFeeDate
              ? [{ label: t('financing.pawns.nextFee'), value: formatDate(pawn.nextFeeDate) }]
              : []),
            { label: t('financing.terms.dueDate'), value: formatDate(dueDate) },
          ]}
        />
      </Card>
    </>
  );
}

export function PawnOverview({ pawn }: { pawn: Pawn }) {
  const { t } = useTranslation();
  const { status, grams, debt } = pawn.summary;
  if (status === 'active') {
    return <ActivePawnOverview pawn={pawn} />;
  }
  const title = t(`financing.pawns.statuses.${status}`);
  if (status === 'redeemed') {
    return <Notice tone="success" title={title} text={t('financing.pawns.redeemed', { grams })} />;
  }
  return (
    <>
      {status === 'shortfall' && (
        <FigureCard product="gold_pawn" label={t('financing.pawns.owed')} amount={debt.total} />
      )}
      <Notice
        title={title}
        text={t(`financing.pawns.${status}`, { grams, soldGrams: pawn.soldGrams })}
      />
    </>
  );
}
