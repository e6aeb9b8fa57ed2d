import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { api, type Schemas } from '../../../services/api';
import { formatDate } from '../../../utils/formatDates';
import { formatRupiah, groupThousands } from '../../../utils/formatNumbers';
import {
  Amount,
  Card,
  ContractDisclosure,
  DetailList,
  HeroCard,
  Notice,
  ProgressBar,
  QueryScreen,
  Screen,
  Text,
} from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { getBondContract, getTermRows } from './presenters';

type Order = Schemas['BondOrderResponse'];

export function BondOrderScreen({ route }: RootScreenProps<'BondOrder'>) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const path = { id: route.params.orderId };
  const query = useApiQuery('/bonds/orders/{id}', { path });
  const handleCancel = () =>
    flow.startPayment(() => api.post('/bonds/orders/{id}/cancellation-quotes', { path }));
  return (
    <QueryScreen title={t('invest.bonds.title')} query={query}>
      {(order) => (
        <Screen
          title={order.series.name}
          onRefresh={query.refetch}
          error={flow.quoteError}
          footer={
            order.isCancellable && (
              <QuoteButton
                flow={flow}
                variant="destructive"
                label={t('invest.bonds.cancel')}
                onPress={handleCancel}
              />
            )
          }
        >
          <HeroCard>
            <Text color="onHeroMuted">{t(`invest.bonds.orderStatuses.${order.status}`)}</Text>
            <Amount value={order.principal} />
          </HeroCard>
          {order.isCancellable && (
            <Notice text={t('invest.bonds.cancelWindow', { offerEnd: order.series.offerEnd })} />
          )}
          {!!order.allottedUnits && <CouponProgress order={order} />}
          <Card>
            <DetailList
              items={[
                { label: t('invest.bonds.netCoupon'), value: formatRupiah(order.coupon.net) },
                { label: t('invest.bonds.orderedUnits'), value: groupThousands(order.units) },
                ...(order.allottedUnits === null
                  ? []
                  : [
                      {
                        label: t('invest.bonds.allottedUnits'),
                        value: groupThousands(order.allottedUnits),
                      },
                    ]),
                ...getTermRows(order.series, t),
              ]}
            />
          </Card>
          <ContractDisclosure contract={getBondContract(t)} />
          <PaymentSheet flow={flow} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function CouponProgress({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { paidCouponCount, couponsReceived, nextCouponDate, series } = order;
  const label = t('invest.bonds.couponsPaid', {
    paidCount: paidCouponCount,
    totalCount: series.tenorMonths,
  });
  return (
    <Card gap="md">
      <Text variant="rowTitle">{label}</Text>
      <ProgressBar progress={paidCouponCount / series.tenorMonths} label={label} />
      <DetailList
        items={[
          {
            label: t('invest.bonds.couponsReceived'),
            value: formatRupiah(couponsReceived),
            color: 'success',
          },
          ...(nextCouponDate
            ? [{ label: t('invest.bonds.nextCoupon'), value: formatDate(nextCouponDate) }]
            : []),
        ]}
      />
    </Card>
  );
}
