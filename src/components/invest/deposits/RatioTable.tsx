import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { formatRate } from '../../../utils/formatNumbers';
import { Column, HeroCard, Row, Skeleton, Text, type TextProps } from '../../common';
import { formatTenor } from '../products';
import { formatRatio } from './presenters';

const ALIGNMENTS = ['left', 'center', 'right'] as const;

/** Today's ratios. When they cannot be loaded, the list below it shows the error. */
export function RatioTable() {
  const { t } = useTranslation();
  const { data, isLoading } = useApiQuery('/deposits/offer', {});
  if (!data) {
    return isLoading && <Skeleton height={190} />;
  }
  return (
    <HeroCard>
      <Column gap="sm">
        <TableRow
          variant="caption"
          color="onHeroMuted"
          cells={[
            t('invest.tenor'),
            t('invest.deposits.ratio'),
            t('invest.deposits.indicativeYearly'),
          ]}
        />
        {data.terms.map(({ tenorMonths, ratio, estimate }) => (
          <TableRow
            key={tenorMonths}
            variant="rowTitle"
            cells={[
              formatTenor(tenorMonths, t),
              formatRatio(ratio),
              estimate ? formatRate(estimate.annualRate) : '–',
            ]}
          />
        ))}
      </Column>
    </HeroCard>
  );
}

function TableRow({ cells, ...textProps }: TextProps & { cells: string[] }) {
  return (
    <Row gap="sm" align="flex-end">
      {ALIGNMENTS.map((align, index) => (
        <Column key={align} isFlexible>
          <Text align={align} {...textProps}>
            {cells[index]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
