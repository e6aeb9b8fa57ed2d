import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../services/api';
import type { DetailItem } from '../../../types/presentation';
import { formatDate, toBankTime } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Card, Column, DetailList, Divider, Pill, Row, Text, Touchable } from '../../common';
import { formatTenor } from '../products';
import { getCouponRateRow } from './presenters';

export type Series = Schemas['BondSeriesResponse'];

const STATUS_STYLES = {
  open: { tone: 'success', icon: 'check-circle-outline' },
  upcoming: { tone: 'accent', icon: 'clock-outline' },
  closed: { tone: 'textMuted', icon: 'lock-outline' },
} as const;

export function getOfferWindowRow({ offerStart, offerEnd }: Series, t: TFunction): DetailItem {
  return {
    label: t('invest.bonds.offerWindow'),
    value: `${toBankTime(offerStart).format('D MMM')} – ${formatDate(offerEnd)}`,
  };
}

export function SeriesCard({ series, onPress }: { series: Series; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress()}>
      <Card gap="md">
        <Row>
          <Column isFlexible>
            <Text variant="rowTitle" numberOfLines={2}>
              {series.name}
            </Text>
          </Column>
          <Pill
            {...STATUS_STYLES[series.status]}
            label={t(`invest.bonds.offerStatuses.${series.status}`)}
          />
        </Row>
        <Column>
          <Text variant="title">{formatRupiah(series.unitCoupon.net)}</Text>
          <Text variant="caption" color="textMuted">
            {t('invest.bonds.netPerUnit', { unit: series.unit })}
          </Text>
        </Column>
        <Divider />
        <DetailList
          items={[
            getCouponRateRow(series.couponRate, t),
            { label: t('invest.tenor'), value: formatTenor(series.tenorMonths, t) },
            getOfferWindowRow(series, t),
          ]}
        />
      </Card>
    </Touchable>
  );
}
