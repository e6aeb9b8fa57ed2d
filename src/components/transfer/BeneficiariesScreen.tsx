import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { Button, Screen } from '../common';
import { RecipientList } from './components/RecipientList';
import { useBeneficiaries } from './hooks/useRecipients';
import { filterBeneficiaries } from './utils/recipients';

export function BeneficiariesScreen({ navigation }: RootScreenProps<'Beneficiaries'>) {
  const { t } = useTranslation();
  const query = useBeneficiaries();
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={t('transfer.beneficiaries.title')}
      layout="fill"
      footer={
        <Button
          icon="plus"
          label={t('transfer.beneficiaries.add')}
          needsConnection
          onPress={() => navigation.navigate('RecipientBank', { purpose: 'save' })}
        />
      }
    >
      <RecipientList
        query={query}
        sections={[{ beneficiaries: filterBeneficiaries(query.data?.saved ?? [], search) }]}
        search={search}
        onSearchChange={setSearch}
        onSelect={({ id }) => navigation.navigate('Beneficiary', { beneficiaryId: id })}
        empty={{
          title: t('transfer.beneficiaries.empty.title'),
          text: t('transfer.beneficiaries.empty.text'),
        }}
      />
    </Screen>
  );
}
