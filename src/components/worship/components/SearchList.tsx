import type { FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { SearchField, StateMessage, VirtualList, type StateMessageProps } from '../../common';

interface SearchListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent'
> {
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  empty: Pick<StateMessageProps, 'title' | 'text'>;
}

/** A search field above a list of bundled data. */
export function SearchList<Item>({
  placeholder,
  query,
  onQueryChange,
  empty,
  ...listProps
}: SearchListProps<Item>) {
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={placeholder} value={query} onChangeText={onQueryChange} />
      </View>
      <VirtualList
        // Each query's results start at the top.
        key={query}
        ListEmptyComponent={<StateMessage icon="magnify" {...empty} />}
        ListHeaderComponentStyle={styles.header}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { paddingBottom: spacing.sm },
});
