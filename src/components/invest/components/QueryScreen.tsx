import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView, Screen, Skeleton, SkeletonRows } from '../../common';

interface QueryScreenProps<Data> {
  /** Shown until the data has loaded; `children` then renders its own `Screen`. */
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  const skeleton = (
    <>
      <Skeleton height={130} />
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
