import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { formatDate } from '../../../../utils/formatDates';
import { formatRate, formatRupiah } from '../../../../utils/formatNumbers';
import { Button, Card, Divider, ListRow, SectionHeader } from '../../../common';
import type { Pawn } from '../../types';

/** A term has 8 storage fees, and each renewal adds as many. */
const COLLAPSED_LINE_COUNT = 12;

function StatementRow({ line }: { line: Pawn['statement'][number] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { kind, entryDate, periodEnd, amount, storageFeeRate, appraisedValue, transactionId } =
    line;
  const feeBasis =
    periodEnd &&
    storageFeeRate &&
    ` – ${formatDate(periodEnd)}\n${t('financing.pawns.feeBasis', { rate: formatRate(storageFeeRate), value: appraisedValue })}`;
  return (
    <ListRow
      title={t(`financing.pawns.entries.${kind}`)}
      subtitle={formatDate(entryDate) + (feeBasis ?? '')}
      value={formatRupiah(amount)}
      valueColor={amount < 0 ? 'success' : undefined}
      onPress={transactionId ? () => navigation.navigate('Receipt', { transactionId }) : undefined}
    />
  );
}

/** Every charge and payment, oldest first. The lines add up to today's debt. */
export function Statement({ pawn }: { pawn: Pawn }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = isExpanded ? pawn.statement : pawn.statement.slice(-COLLAPSED_LINE_COUNT);
  return (
    <>
      <SectionHeader title={t('financing.pawns.statement')} />
      <Card isList>
        {lines.length < pawn.statement.length && (
          <Button
            variant="link"
            label={t('financing.pawns.showEarlier')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {lines.map((line, index) => (
          <StatementRow key={index} line={line} />
        ))}
        <Divider />
        <ListRow title={t('financing.pawns.debt')} value={formatRupiah(pawn.summary.debt.total)} />
      </Card>
    </>
  );
}
