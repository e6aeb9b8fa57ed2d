import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { invalidatePath } from '../../../services/api';
import {
  Amount,
  Column,
  HeroCard,
  Introduction,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../common';
import { GainPill } from '../components/GainPill';
import { ValueChart, type ChartRange } from '../components/ValueChart';
import { GoldPriceCard } from '../gold/GoldPriceCard';
import { useRefetchOnGoldPrice } from '../gold/useGold';
import { ProductList } from './ProductList';

function refreshPortfolio() {
  return Promise.all([invalidatePath('/portfolio'), invalidatePath('/gold/price')]);
}

export function InvestScreen() {
  const { t } = useTranslation();
  const query = useApiQuery('/portfolio', {}, { isPersisted: true });
  useRefetchOnGoldPrice(query);
  const skeleton = (
    <>
      <Skeleton width="60%" height={64} />
      <Skeleton height={190} />
      <SkeletonRows />
    </>
  );
  return (
    <Screen title={t('common.tabs.Invest')} kind="tab" onRefresh={refreshPortfolio}>
      <QueryView query={query} skeleton={skeleton}>
        {(portfolio) => (
          <>
            {portfolio.total.value ? (
              <Column>
                <Text color="textMuted">{t('invest.portfolioValue')}</Text>
                <Amount value={portfolio.total.value} />
                <GainPill gain={portfolio.total.gain} cost={portfolio.total.cost} />
                <PortfolioChart />
              </Column>
            ) : (
              <HeroCard kind="gold">
                <Introduction title={t('invest.start.title')} text={t('invest.start.text')} />
              </HeroCard>
            )}
            <ProductList portfolio={portfolio} />
            <GoldPriceCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PortfolioChart() {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('1y');
  const query = useApiQuery(
    '/portfolio/chart',
    { query: { range } },
    { placeholderData: keepPreviousData, isPersisted: true }
  );
  useRefetchOnGoldPrice(query);
  return (
    <ValueChart
      title={t('invest.portfolioValue')}
      query={query}
      range={range}
      onRangeChange={setRange}
    />
  );
}
