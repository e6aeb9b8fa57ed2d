import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { Skeleton, SkeletonRows } from './Skeleton';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** The loading, offline and error states of a screen whose header and footer need its data. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  const skeleton = (
    <>
      <Skeleton height={120} />
      <SkeletonRows />
    </>
  );
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
