import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { formatAccountNumber } from '../../utils/formatNumbers';
import {
  Card,
  Column,
  ListRow,
  QueryView,
  Screen,
  SearchField,
  SectionHeader,
  StateMessage,
} from '../common';
import { NoMatchMessage } from './components/NoMatchMessage';
import { RecipientRow } from './components/RecipientRow';
import { useBeneficiaries } from './hooks/useRecipients';
import { filterBeneficiaries, type Beneficiary } from './utils/recipients';

export function TransferScreen({ navigation }: RootScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const query = useBeneficiaries();
  const [search, setSearch] = useState('');
  const hasRecipients = !!(query.data?.recent.length || query.data?.saved.length);
  return (
    <Screen title={t('transfer.title')} onRefresh={query.refetch}>
      {hasRecipients && (
        <SearchField
          placeholder={t('transfer.searchRecipients')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Card isList>
        <ListRow
          icon="plus"
          title={t('transfer.newRecipient')}
          subtitle={t('transfer.newRecipientHint')}
          onPress={() => navigation.navigate('RecipientBank', { purpose: 'transfer' })}
        />
      </Card>
      {!search && <OwnAccounts />}
      <QueryView query={query}>
        {(data) => {
          const recent = filterBeneficiaries(data.recent, search);
          const saved = filterBeneficiaries(data.saved, search).filter(
            ({ id }) => !recent.some((item) => item.id === id)
          );
          if (!hasRecipients) {
            return (
              <StateMessage
                icon="account-multiple-outline"
                title={t('transfer.noRecipients.title')}
                text={t('transfer.noRecipients.text')}
              />
            );
          }
          return recent.length || saved.length ? (
            <>
              <BeneficiarySection title={t('transfer.recent')} beneficiaries={recent} />
              <BeneficiarySection title={t('transfer.saved')} beneficiaries={saved} />
            </>
          ) : (
            <NoMatchMessage />
          );
        }}
      </QueryView>
    </Screen>
  );
}

function BeneficiarySection({
  title,
  beneficiaries,
}: {
  title: string;
  beneficiaries: Beneficiary[];
}) {
  const navigation = useAppNavigation();
  return beneficiaries.length ? (
    <Column>
      <SectionHeader title={title} />
      {beneficiaries.map((item) => (
        <RecipientRow
          key={item.id}
          recipient={item}
          onPress={() =>
            navigation.navigate('TransferAmount', {
              bankCode: item.bankCode,
              accountNumber: item.accountNumber,
            })
          }
        />
      ))}
    </Column>
  ) : null;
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
