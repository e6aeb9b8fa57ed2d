import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { Button, QueryView, Screen } from '../common';
import { PaymentSheet, QuoteButton, usePaymentFlow } from '../payment';
import { InstitutionChoice } from './components/InstitutionChoice';
import { ZakatAssessment } from './components/ZakatAssessment';
import { useInstitutions } from './hooks/useInstitutions';

export function ZakatResultScreen({ route, navigation }: RootScreenProps<'ZakatResult'>) {
  const { t } = useTranslation();
  const declaration = route.params;
  const flow = usePaymentFlow();
  const query = useQuery({
    queryKey: ['/zakat/assessments', declaration],
    queryFn: () => api.post('/zakat/assessments', { body: declaration }),
  });
  const institutionsQuery = useInstitutions();
  const institutions =
    institutionsQuery.data?.items.filter((item) => item.zakatLicenceNumber) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const institutionId = chosenId ?? institutions[0]?.id;
  const isDue = query.data?.verdict === 'due';

  const footer = isDue ? (
    institutionId && (
      <QuoteButton
        flow={flow}
        label={t('giving.zakat.pay')}
        onPress={() =>
          flow.startPayment(() =>
            api.post('/zakat/quotes', { body: { ...declaration, institutionId } })
          )
        }
      />
    )
  ) : (
    <Button
      label={t('giving.charityTitle')}
      onPress={() => navigation.navigate('InstitutionGiving', { purpose: 'charity' })}
    />
  );

  return (
    <Screen
      title={t(`giving.zakat.labels.${declaration.basis}`)}
      onRefresh={query.refetch}
      error={flow.quoteError}
      footer={query.data && footer}
    >
      <QueryView query={query}>
        {(assessment) => <ZakatAssessment assessment={assessment} />}
      </QueryView>
      {isDue && (
        <QueryView query={institutionsQuery}>
          {() => (
            <InstitutionChoice
              institutions={institutions}
              value={institutionId}
              onChange={setChosenId}
            />
          )}
        </QueryView>
      )}
      <PaymentSheet flow={flow} />
    </Screen>
  );
}
