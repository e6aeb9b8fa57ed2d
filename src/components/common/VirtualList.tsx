import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list with a screen's gutters. Put it in a `Screen` with `layout="fill"`. */
export function VirtualList<Item>({ onRefresh, ...listProps }: VirtualListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
});
