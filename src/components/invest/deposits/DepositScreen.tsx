import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../../navigation/types';
import { api, invalidatePath, type Schemas } from '../../../services/api';
import { useIsOnline } from '../../../services/connectivity';
import { formatDate } from '../../../utils/formatDates';
import { formatRupiah, formatSignedRupiah } from '../../../utils/formatNumbers';
import {
  Amount,
  Card,
  Column,
  ContractDisclosure,
  DetailList,
  ErrorNotice,
  HeroCard,
  ListRow,
  QueryScreen,
  Screen,
  SectionHeader,
  Text,
} from '../../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../../payment';
import { getDepositContract, getTermRows } from './presenters';
import { RolloverCard } from './RolloverCard';

export function DepositScreen({ route }: RootScreenProps<'Deposit'>) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const isOnline = useIsOnline();
  const path = { id: route.params.depositId };
  const query = useApiQuery('/deposits/{id}', { path });
  const rolloverChange = useMutation({
    mutationFn: (rollover: boolean) =>
      api.put('/deposits/{id}/rollover', { path, body: { rollover } }),
    onSuccess: () => invalidatePath('/deposits'),
  });
  const handleWithdraw = () =>
    flow.startPayment(() => api.post('/deposits/{id}/withdrawal-quotes', { path }));

  return (
    <QueryScreen title={t('invest.deposits.title')} query={query}>
      {({ deposit, estimate, shares }) => {
        const isActive = deposit.status === 'active';
        return (
          <Screen
            title={t('invest.deposits.name', { monthCount: deposit.tenorMonths })}
            onRefresh={query.refetch}
            error={flow.quoteError}
            footer={
              isActive && (
                <QuoteButton
                  flow={flow}
                  variant="secondary"
                  label={t('invest.deposits.withdraw')}
                  onPress={handleWithdraw}
                />
              )
            }
          >
            <HeroCard>
              <Text color="onHeroMuted">{t(`invest.deposits.statuses.${deposit.status}`)}</Text>
              <Amount value={deposit.principal} />
              <Text color="onHeroMuted">{`${formatDate(deposit.startDate)} – ${formatDate(deposit.maturityDate)}`}</Text>
            </HeroCard>
            <Card>
              <DetailList
                items={[
                  {
                    label: t('invest.deposits.profitReceived'),
                    value: formatRupiah(deposit.profitReceived),
                    color: 'success',
                  },
                  ...(deposit.nextProfitDate
                    ? [
                        {
                          label: t('invest.deposits.nextProfit'),
                          value: formatDate(deposit.nextProfitDate),
                        },
                      ]
                    : []),
                  ...getTermRows({ ...deposit, estimate: isActive ? estimate : null }, t),
                ]}
              />
            </Card>
            {isActive && (
              <RolloverCard
                isOn={rolloverChange.isPending ? rolloverChange.variables : deposit.rollover}
                isDisabled={rolloverChange.isPending || !isOnline}
                onChange={rolloverChange.mutate}
              />
            )}
            <ErrorNotice error={rolloverChange.error} />
            <ContractDisclosure contract={getDepositContract(t)} />
            {shares.length > 0 && (
              <Column gap="xs">
                <SectionHeader title={t('invest.deposits.shares')} />
                {shares.map((share) => (
                  <ShareRow key={share.dueDate} share={share} />
                ))}
              </Column>
            )}
            <PaymentSheet flow={flow} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function ShareRow({ share }: { share: Schemas['DepositShareResponse'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { dueDate, netAmount, transactionId } = share;
  if (netAmount === null) {
    return (
      <ListRow
        icon="timer-sand"
        tone="warning"
        title={formatDate(dueDate)}
        subtitle={t('invest.deposits.sharePending')}
      />
    );
  }
  return (
    <ListRow
      icon="check"
      tone="success"
      title={formatDate(dueDate)}
      subtitle={t('invest.deposits.sharePaid')}
      value={formatSignedRupiah(netAmount)}
      valueColor="success"
      onPress={transactionId ? () => navigation.navigate('Receipt', { transactionId }) : undefined}
    />
  );
}
