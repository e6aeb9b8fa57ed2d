import { useTranslation } from 'react-i18next';
import { Column, ListRow, Text, type ListRowProps } from '../../common';
import type { Fund } from './FundLoader';
import { formatReturn } from './presenters';

const TYPE_ICONS = {
  money_market: 'cash-multiple',
  sukuk: 'bank-outline',
  mixed: 'chart-donut',
  equity: 'chart-line',
} as const;

export const RISK_TONES = {
  conservative: 'success',
  moderate: 'warning',
  aggressive: 'error',
} as const;

/** Shows the year's return, unless a `value` is given. */
export function FundRow({ fund, ...rowProps }: { fund: Fund } & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const { type, riskLevel, yearReturn } = fund;
  const returnFigure = yearReturn !== null && !rowProps.value && (
    <Column align="flex-end">
      <Text variant="label" color={Number(yearReturn) < 0 ? 'error' : 'success'}>
        {formatReturn(yearReturn)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('invest.funds.oneYear')}
      </Text>
    </Column>
  );
  return (
    <ListRow
      icon={TYPE_ICONS[type]}
      tone={RISK_TONES[riskLevel]}
      title={fund.name}
      subtitle={`${t(`invest.funds.types.${type}`)} · ${t(`invest.funds.risks.${riskLevel}`)}`}
      trailing={returnFigure || undefined}
      {...rowProps}
    />
  );
}
