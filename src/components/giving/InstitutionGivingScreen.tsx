import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { QueryView, Screen } from '../common';
import { GiftAmountField, GiftFooter } from './components/GiftFields';
import { InstitutionChoice } from './components/InstitutionChoice';
import { useGiftForm } from './hooks/useGiftForm';
import { useInstitutions } from './hooks/useInstitutions';

export function InstitutionGivingScreen({ route }: RootScreenProps<'InstitutionGiving'>) {
  const { t } = useTranslation();
  const isCharity = route.params.purpose === 'charity';
  const query = useInstitutions();
  const [chosenId, setChosenId] = useState(route.params.institutionId);
  const institution = query.data?.items.find(({ id }) => id === chosenId) ?? query.data?.items[0];
  const form = useGiftForm({ institutionId: institution?.id, isCharity });
  return (
    <Screen
      title={t(isCharity ? 'giving.charityTitle' : 'giving.directTitle')}
      error={form.flow.quoteError}
      footer={institution && <GiftFooter form={form} />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <>
            {institution && <GiftAmountField form={form} />}
            <InstitutionChoice
              institutions={items}
              value={institution?.id}
              onChange={setChosenId}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
