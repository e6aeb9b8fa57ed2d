import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { Column, ListRow, QueryView, Screen, SearchField, SkeletonRows } from '../common';
import { NoMatchMessage } from './components/NoMatchMessage';
import { useBanks } from './hooks/useRecipients';
import { matchesSearch } from './utils/recipients';

export function RecipientBankScreen({ navigation, route }: RootScreenProps<'RecipientBank'>) {
  const { t } = useTranslation();
  const query = useBanks();
  const [search, setSearch] = useState('');
  return (
    <Screen title={t('transfer.chooseBank')}>
      <SearchField
        placeholder={t('transfer.searchBanks')}
        value={search}
        onChangeText={setSearch}
      />
      <QueryView query={query} skeleton={<SkeletonRows rowCount={8} />}>
        {({ items }) => {
          const [ownBank] = items;
          const banks = items.filter((bank) =>
            matchesSearch(search, bank.name, bank.fullName, bank.code)
          );
          return banks.length ? (
            <Column>
              {banks.map((bank) => (
                <ListRow
                  key={bank.code}
                  icon={bank === ownBank ? 'lightning-bolt-outline' : 'bank-outline'}
                  tone={bank === ownBank ? 'success' : 'accent'}
                  title={bank.name}
                  subtitle={
                    bank === ownBank ? t('transfer.ownBankHint') : `${bank.fullName} · ${bank.code}`
                  }
                  onPress={() =>
                    navigation.navigate('RecipientAccount', {
                      ...route.params,
                      bankCode: bank.code,
                    })
                  }
                />
              ))}
            </Column>
          ) : (
            <NoMatchMessage />
          );
        }}
      </QueryView>
    </Screen>
  );
}
