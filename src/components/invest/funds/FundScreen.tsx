import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery, usePagedQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/api';
import { formatDate } from '../../../utils/formatDates';
import { formatDecimal, formatRupiah } from '../../../utils/formatNumbers';
import {
  Amount,
  Card,
  Column,
  DetailList,
  ListRow,
  Notice,
  PagedList,
  Pill,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '../../common';
import { GainPill } from '../components/GainPill';
import { TradeButtons } from '../components/TradeButtons';
import { ValueChart, type ChartRange } from '../components/ValueChart';
import { PRODUCT_STYLES } from '../products';
import { FundLoader, type Fund } from './FundLoader';
import { RISK_TONES } from './FundRow';
import { formatNav, formatReturn } from './presenters';

export function FundScreen({ navigation, route }: RootScreenProps<'Fund'>) {
  const { t } = useTranslation();
  const { fundId } = route.params;
  const ordersQuery = usePagedQuery('/funds/{id}/orders', { path: { id: fundId } });
  return (
    <FundLoader fundId={fundId}>
      {(fund, { riskProfile }) => (
        <Screen
          title={fund.name}
          layout="fill"
          footer={
            <TradeButtons
              buy={{
                label: t('invest.funds.buy'),
                isDisabled: !fund.isOnSale,
                onPress: () =>
                  navigation.navigate(riskProfile ? 'FundPurchase' : 'RiskProfile', { fundId }),
              }}
              sell={{
                label: t('invest.funds.sell'),
                isDisabled: !Number(fund.position?.freeUnits),
                onPress: () => navigation.navigate('FundRedemption', { fundId }),
              }}
            />
          }
        >
          <PagedList
            query={ordersQuery}
            ListHeaderComponent={<FundSummary fund={fund} />}
            renderItem={({ item }) => <OrderRow order={item} />}
            empty={{
              ...PRODUCT_STYLES.funds,
              title: t('invest.funds.noOrders.title'),
              text: t('invest.funds.noOrders.text'),
            }}
          />
        </Screen>
      )}
    </FundLoader>
  );
}

function FundSummary({ fund }: { fund: Fund }) {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('1y');
  const chartQuery = useApiQuery(
    '/funds/{id}/chart',
    { path: { id: fund.id }, query: { range } },
    { placeholderData: keepPreviousData }
  );
  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text color="textMuted">{t('invest.funds.navOn', { date: fund.navDate })}</Text>
        <Text variant="amount" maxFontSizeMultiplier={1.3}>
          {formatNav(fund.nav)}
        </Text>
        <Row gap="sm">
          <Pill label={t(`invest.funds.types.${fund.type}`)} />
          <Pill
            tone={RISK_TONES[fund.riskLevel]}
            icon="speedometer"
            label={t(`invest.funds.risks.${fund.riskLevel}`)}
          />
        </Row>
        <ValueChart
          title={t('invest.funds.nav')}
          formatValue={formatNav}
          query={chartQuery}
          range={range}
          onRangeChange={setRange}
        />
      </Column>
      {fund.position && <PositionCard position={fund.position} />}
      {fund.isAboveProfile && <Notice tone="warning" text={t('invest.funds.aboveProfile')} />}
      {!fund.isOnSale && <Notice text={t('invest.errors.FUND_NOT_ON_SALE')} />}
      <Card>
        <DetailList
          items={[
            ...(fund.yearReturn
              ? [{ label: t('invest.funds.yearReturn'), value: formatReturn(fund.yearReturn) }]
              : []),
            { label: t('invest.funds.manager'), value: fund.manager },
            { label: t('invest.funds.minimum'), value: formatRupiah(fund.minPurchase) },
          ]}
        />
      </Card>
      <SectionHeader title={t('invest.funds.orders')} />
    </Column>
  );
}

function PositionCard({ position }: { position: Schemas['FundPosition'] }) {
  const { t } = useTranslation();
  const { units, freeUnits, value, cost, processingAmount } = position;
  const redeemingUnits = Number(units) - Number(freeUnits);
  return (
    <Card gap="sm">
      <Column>
        <Text color="textMuted">{t('invest.funds.value')}</Text>
        <Amount value={value + processingAmount} size={26} />
        <GainPill gain={value - cost} cost={cost} />
      </Column>
      <DetailList
        items={[
          {
            isShown: Number(units) > 0,
            label: t('invest.funds.units'),
            value: formatDecimal(units),
          },
          {
            isShown: processingAmount > 0,
            label: t('invest.funds.processingPurchase'),
            value: formatRupiah(processingAmount),
          },
          {
            isShown: redeemingUnits > 0,
            label: t('invest.funds.processingSale'),
            value: t('invest.funds.unitCount', { units: formatDecimal(redeemingUnits) }),
          },
        ].filter((item) => item.isShown)}
      />
    </Card>
  );
}

function OrderRow({ order }: { order: Schemas['FundOrderResponse'] }) {
  const { t } = useTranslation();
  const { side, tradeDate, amount, units, nav } = order;
  const title = t(`invest.funds.sides.${side}`);
  const unitsText = t('invest.funds.unitCount', { units: formatDecimal(units ?? 0) });
  const value = amount === null ? unitsText : formatRupiah(amount);
  return nav === null ? (
    <ListRow
      icon="timer-sand"
      tone="warning"
      title={title}
      subtitle={t('invest.funds.awaitingNav', { date: tradeDate })}
      value={value}
    />
  ) : (
    <ListRow
      icon={side === 'purchase' ? 'plus' : 'minus'}
      title={title}
      subtitle={`${formatDate(tradeDate)} · ${formatNav(nav)}\n${unitsText}`}
      value={value}
    />
  );
}
