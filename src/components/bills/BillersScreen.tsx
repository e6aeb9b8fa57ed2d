import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../navigation/types';
import { Column, QueryView, Screen, SearchField, Text } from '../common';
import { BillerMatches } from './components/BillerMatches';
import { BillNumberForm } from './components/BillNumberForm';
import { SavedNumberList } from './components/SavedNumberList';
import { useBillerSearch } from './hooks/useBillers';
import { useSavedNumbers } from './hooks/useSavedNumbers';

/** A category's billers. With only one, it asks for the customer number straight away. */
export function BillersScreen({ route }: RootScreenProps<'Billers'>) {
  const { t } = useTranslation();
  const { category } = route.params;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const allBillersQuery = useBillerSearch(category, '');
  const searchQuery = useBillerSearch(category, search);
  const savedNumbers = (useSavedNumbers().data?.items ?? []).filter(
    (saved) => saved.biller.category === category
  );

  const isEducation = category === 'education';
  const [firstMatch, secondMatch] = allBillersQuery.data?.items ?? [];
  if (firstMatch && !secondMatch && !isEducation) {
    return <BillNumberForm biller={firstMatch.biller} />;
  }
  return (
    <Screen title={t(`bills.categories.${category}`)} onRefresh={searchQuery.refetch}>
      {(isEducation || allBillersQuery.data?.hasMore) && (
        <Column gap="sm">
          <SearchField
            placeholder={t(isEducation ? 'bills.search.institution' : 'bills.search.provider')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {isEducation && !search && (
            <Text variant="caption" color="textMuted">
              {t('bills.search.hint')}
            </Text>
          )}
        </Column>
      )}
      {!search && (
        <SavedNumberList
          savedNumbers={savedNumbers}
          title={isEducation ? t('bills.saved.students') : undefined}
        />
      )}
      <QueryView query={searchQuery}>
        {(matches) => (
          <BillerMatches category={category} matches={matches} isSearching={!!search} />
        )}
      </QueryView>
    </Screen>
  );
}
