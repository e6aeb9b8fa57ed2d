import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { formatAccountNumber } from '../../utils/formatNumbers';
import { Card, Column, ListRow, Screen, SectionHeader } from '../common';
import { RecipientList } from './components/RecipientList';
import { useBeneficiaries } from './hooks/useRecipients';
import { filterBeneficiaries } from './utils/recipients';

export function TransferScreen({ navigation }: RootScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const query = useBeneficiaries();
  const [search, setSearch] = useState('');
  const recent = filterBeneficiaries(query.data?.recent ?? [], search);
  const saved = filterBeneficiaries(query.data?.saved ?? [], search).filter(
    ({ id }) => !recent.some((item) => item.id === id)
  );
  const header = (
    <Column gap="lg">
      <Card isList>
        <ListRow
          icon="plus"
          title={t('transfer.newRecipient')}
          subtitle={t('transfer.newRecipientHint')}
          onPress={() => navigation.navigate('RecipientBank', { purpose: 'transfer' })}
        />
      </Card>
      {!search && <OwnAccounts />}
    </Column>
  );
  return (
    <Screen title={t('transfer.title')} layout="fill">
      <RecipientList
        query={query}
        sections={[
          { title: t('transfer.recent'), beneficiaries: recent },
          { title: t('transfer.saved'), beneficiaries: saved },
        ]}
        search={search}
        onSearchChange={setSearch}
        onSelect={({ bankCode, accountNumber }) =>
          navigation.navigate('TransferAmount', { bankCode, accountNumber })
        }
        header={header}
        empty={{ title: t('transfer.noRecipients.title'), text: t('transfer.noRecipients.text') }}
      />
    </Screen>
  );
}

/** Lists the accounts that another of the customer's savings accounts can pay into. */
function OwnAccounts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useAccounts();
  const accounts = data?.items.filter(
    ({ id, type }) =>
      type !== 'deposit' &&
      data.items.some((source) => source.type === 'savings' && source.id !== id)
  );
  return data && accounts?.length ? (
    <Column>
      <SectionHeader title={t('transfer.ownAccounts')} />
      {accounts.map(({ id, type, number }) => (
        <ListRow
          key={id}
          icon="wallet-outline"
          title={t(`common.accountTypes.${type}`)}
          subtitle={formatAccountNumber(number)}
          onPress={() =>
            navigation.navigate('TransferAmount', {
              bankCode: data.bankCode,
              accountNumber: number,
            })
          }
        />
      ))}
    </Column>
  ) : null;
}
