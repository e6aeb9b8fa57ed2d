import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { Button, Column, QueryView, Screen, SearchField, StateMessage } from '../common';
import { NoMatchMessage } from './components/NoMatchMessage';
import { RecipientRow } from './components/RecipientRow';
import { useBeneficiaries } from './hooks/useRecipients';
import { filterBeneficiaries } from './utils/recipients';

export function BeneficiariesScreen({ navigation }: RootScreenProps<'Beneficiaries'>) {
  const { t } = useTranslation();
  const query = useBeneficiaries();
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={t('transfer.beneficiaries.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="plus"
          label={t('transfer.beneficiaries.add')}
          needsConnection
          onPress={() => navigation.navigate('RecipientBank', { purpose: 'save' })}
        />
      }
    >
      <QueryView query={query}>
        {({ saved }) => {
          const matches = filterBeneficiaries(saved, search);
          return saved.length ? (
            <>
              <SearchField
                placeholder={t('transfer.searchRecipients')}
                value={search}
                onChangeText={setSearch}
              />
              <Column>
                {matches.map((item) => (
                  <RecipientRow
                    key={item.id}
                    recipient={item}
                    onPress={() => navigation.navigate('Beneficiary', { beneficiaryId: item.id })}
                  />
                ))}
                {!matches.length && <NoMatchMessage />}
              </Column>
            </>
          ) : (
            <StateMessage
              icon="account-multiple-outline"
              title={t('transfer.beneficiaries.empty.title')}
              text={t('transfer.beneficiaries.empty.text')}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
