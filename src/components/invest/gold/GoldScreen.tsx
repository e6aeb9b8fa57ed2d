import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery, usePagedQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/api';
import { formatDay } from '../../../utils/formatDates';
import { formatGrams, formatRupiah } from '../../../utils/formatNumbers';
import {
  Card,
  Column,
  DetailList,
  HeroCard,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '../../common';
import { GainPill } from '../components/GainPill';
import { TradeButtons } from '../components/TradeButtons';
import { ValueChart, type ChartRange } from '../components/ValueChart';
import { PRODUCT_STYLES } from '../products';
import { GoldPriceCard } from './GoldPriceCard';
import { useGoldHolding, useGoldPrice, useRefetchOnGoldPrice } from './useGold';

export function GoldScreen({ navigation }: RootScreenProps<'Gold'>) {
  const { t } = useTranslation();
  const holdingQuery = useGoldHolding();
  const isTradable = useGoldPrice().data?.pauseReason === null;
  const movementsQuery = usePagedQuery('/gold/movements', {});
  const createAction = (side: 'buy' | 'sell', isPossible: boolean) => ({
    label: t(`invest.gold.actions.${side}`),
    isDisabled: !isTradable || !isPossible,
    onPress: () => navigation.navigate('GoldTrade', { side }),
  });
  return (
    <Screen
      title={t('invest.gold.title')}
      layout="fill"
      footer={
        <TradeButtons
          buy={createAction('buy', true)}
          sell={createAction('sell', Number(holdingQuery.data?.freeGrams) > 0)}
        />
      }
    >
      <PagedList
        query={movementsQuery}
        ListHeaderComponent={
          <Column gap="lg">
            <QueryView query={holdingQuery} skeleton={<Skeleton height={130} />}>
              {(holding) => <HoldingSummary holding={holding} />}
            </QueryView>
            <GoldPriceCard />
            <SectionHeader title={t('invest.gold.priceChart')} />
            <PriceChart />
            <SectionHeader title={t('invest.gold.activity')} />
          </Column>
        }
        renderItem={({ item }) => <MovementRow movement={item} />}
        empty={{
          ...PRODUCT_STYLES.gold,
          title: t('invest.gold.empty.title'),
          text: t('invest.gold.empty.text'),
        }}
      />
    </Screen>
  );
}

function HoldingSummary({ holding }: { holding: Schemas['GoldHoldingResponse'] }) {
  const { t } = useTranslation();
  const bucketRows = (['free', 'reserved', 'pledged'] as const)
    .filter((bucket) => bucket === 'free' || Number(holding[`${bucket}Grams`]))
    .map((bucket) => ({
      label: t(`invest.gold.${bucket}`),
      value: formatGrams(holding[`${bucket}Grams`]),
    }));
  return (
    <>
      <HeroCard kind="gold">
        <Column gap="sm">
          <Column>
            <Text color="gold">{t('invest.gold.holding')}</Text>
            <Text
              variant="amount"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {formatGrams(holding.grams)}
            </Text>
            <Text color="textSecondary">{t('invest.gold.worth', { value: holding.value })}</Text>
          </Column>
          <GainPill gain={holding.value - holding.cost} cost={holding.cost} isOnHero />
        </Column>
      </HeroCard>
      {Number(holding.grams) > 0 && (
        <Card>
          <DetailList
            items={[
              ...bucketRows,
              { label: t('invest.gold.averageCost'), value: formatRupiah(holding.avgCost) },
            ]}
          />
        </Card>
      )}
    </>
  );
}

function PriceChart() {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('3m');
  const query = useApiQuery(
    '/gold/chart',
    { query: { range } },
    { placeholderData: keepPreviousData }
  );
  useRefetchOnGoldPrice(query);
  return (
    <ValueChart
      title={t('invest.gold.priceChart')}
      tone="gold"
      query={query}
      range={range}
      onRangeChange={setRange}
    />
  );
}

const MOVEMENT_STYLES = {
  bought: { icon: 'plus', sign: '+' },
  sold: { icon: 'minus', sign: '−' },
  free: { icon: 'lock-open-outline', sign: '' },
  reserved: { icon: 'timer-sand', sign: '' },
  pledged: { icon: 'lock-outline', sign: '' },
} as const;

function MovementRow({ movement }: { movement: Schemas['GoldMovementResponse'] }) {
  const { t } = useTranslation();
  const { source, destination, grams, amount, createdAt } = movement;
  const kind = source ? (destination ?? 'sold') : 'bought';
  const { icon, sign } = MOVEMENT_STYLES[kind];
  return (
    <ListRow
      icon={icon}
      tone="gold"
      title={t(`invest.gold.movements.${kind}`)}
      subtitle={formatDay(createdAt) + (amount ? ` · ${formatRupiah(amount)}` : '')}
      value={sign + formatGrams(grams)}
    />
  );
}
