import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { QueryView } from './QueryView';
import { SkeletonRows } from './Skeleton';
import { ErrorState, StateMessage, type StateMessageProps } from './StateMessage';
import { VirtualList } from './VirtualList';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'extraData'
> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: StateMessageProps;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** The list of a `usePagedQuery`, with every state. Put it in a `Screen` with `layout="fill"`. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>) {
  const footer = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={query.fetchNextPage} />
  ) : (
    query.isFetchingNextPage && <SkeletonRows rowCount={2} />
  );
  return (
    <VirtualList
      data={query.data}
      keyExtractor={(item) => item.id}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      ListEmptyComponent={
        <QueryView query={query} skeleton={<SkeletonRows rowCount={8} />}>
          {() => <StateMessage {...empty} />}
        </QueryView>
      }
      ListFooterComponent={footer || null}
      onRefresh={onRefresh}
      {...listProps}
    />
  );
}
