import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import {
  Button,
  Card,
  Column,
  ContractDisclosure,
  ErrorNotice,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
} from '../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../payment';
import { HajjBalance } from './components/HajjBalance';
import { HajjIntroduction } from './components/HajjIntroduction';
import { HajjPlanCard, HajjPlanInvitation } from './components/HajjPlanCard';
import { useHajjOverview } from './hooks/useHajjOverview';
import { getHajjContract } from './utils/hajjContract';

export function HajjScreen({ navigation }: RootScreenProps<'Hajj'>) {
  const { t } = useTranslation();
  const query = useHajjOverview();
  const closingFlow = usePaymentFlow();
  const account = query.data?.account;

  return (
    <Screen
      title={t('hajj.title')}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            label={t(account ? 'hajj.deposit.action' : 'hajj.open')}
            needsConnection
            isDisabled={account?.status === 'frozen'}
            onPress={() => navigation.navigate('HajjDeposit')}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton height={180} />}>
        {(overview) =>
          account ? (
            <>
              <HajjBalance overview={overview} account={account} />
              {overview.plan ? <HajjPlanCard plan={overview.plan} /> : <HajjPlanInvitation />}
              <Card isList>
                <ListRow
                  icon="history"
                  title={t('hajj.runs.title')}
                  onPress={() => navigation.navigate('HajjRuns')}
                />
              </Card>
            </>
          ) : (
            <HajjIntroduction overview={overview} />
          )
        }
      </QueryView>
      <Column gap="sm">
        <SectionHeader title={t('hajj.prepare')} />
        <Card isList>
          <ListRow
            icon="airplane"
            title={t('hajj.packages.title')}
            subtitle={t('hajj.packages.subtitle')}
            onPress={() => navigation.navigate('PilgrimagePackages')}
          />
          <ListRow
            icon="map-marker-path"
            title={t('hajj.guide.title')}
            subtitle={t('hajj.guide.subtitle')}
            onPress={() => navigation.navigate('PilgrimageGuide')}
          />
        </Card>
      </Column>
      {account && (
        <>
          <ContractDisclosure contract={getHajjContract(t)} />
          <ErrorNotice error={closingFlow.quoteError} />
          <QuoteButton
            flow={closingFlow}
            variant="link"
            label={t('hajj.closing.action')}
            onPress={() => closingFlow.startPayment(() => api.post('/hajj/closing-quotes'))}
          />
        </>
      )}
      <PaymentSheet flow={closingFlow} />
    </Screen>
  );
}
