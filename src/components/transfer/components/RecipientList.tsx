import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import {
  QueryView,
  SearchField,
  SectionHeader,
  StateMessage,
  VirtualList,
  type StateMessageProps,
} from '../../common';
import type { useBeneficiaries } from '../hooks/useRecipients';
import type { Beneficiary } from '../utils/recipients';
import { NoMatchMessage } from './NoMatchMessage';
import { RecipientRow } from './RecipientRow';

interface RecipientListProps {
  query: ReturnType<typeof useBeneficiaries>;
  /** The recipients that match `search`. */
  sections: { title?: string; beneficiaries: Beneficiary[] }[];
  search: string;
  onSearchChange: (search: string) => void;
  onSelect: (beneficiary: Beneficiary) => void;
  header?: ReactElement;
  empty: Pick<StateMessageProps, 'title' | 'text'>;
}

/** A virtualised list under a search field. Put it in a `Screen` with `layout="fill"`. */
export function RecipientList({
  query,
  sections,
  search,
  onSearchChange,
  onSelect,
  header,
  empty,
}: RecipientListProps) {
  const { t } = useTranslation();
  const rows = sections.flatMap(({ title, beneficiaries }) =>
    beneficiaries.map((beneficiary, index) => ({
      beneficiary,
      heading: index === 0 ? title : undefined,
    }))
  );
  return (
    <>
      {(rows.length > 0 || !!search) && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('transfer.searchRecipients')}
            value={search}
            onChangeText={onSearchChange}
          />
        </View>
      )}
      <VirtualList
        // Each search's results start at the top.
        key={search}
        data={rows}
        keyExtractor={({ beneficiary }) => beneficiary.id}
        renderItem={({ item: { beneficiary, heading } }) => (
          <>
            {!!heading && (
              <View style={styles.heading}>
                <SectionHeader title={heading} />
              </View>
            )}
            <RecipientRow recipient={beneficiary} onPress={() => onSelect(beneficiary)} />
          </>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView query={query}>
            {() =>
              search ? (
                <NoMatchMessage />
              ) : (
                <StateMessage icon="account-multiple-outline" {...empty} />
              )
            }
          </QueryView>
        }
        onRefresh={query.refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
  heading: { paddingTop: spacing.lg },
});
