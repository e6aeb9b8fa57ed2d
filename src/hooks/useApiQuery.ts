import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, type ApiPath, type RequestOptions, type ResponseBody } from '../services/api';

type GetPath = ApiPath<'get'>;

type QuerySettings<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'initialData' | 'placeholderData' | 'refetchInterval' | 'staleTime'
> & {
  /** Keeps the result on the device for offline use. Never for secrets or national IDs. */
  isPersisted?: boolean;
};

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageItem<P extends GetPath> = ResponseBody<'get', P> extends Page<infer Item> ? Item : never;

const sendGetRequest = api.get as <Data>(path: string, request?: object) => Promise<Data>;

/** The key of a GET request. Its first item is the path, which `invalidatePath` matches. */
export function getQueryKey(path: GetPath, request: object = {}) {
  return [path, request];
}

function getPersistenceOptions(isPersisted = false) {
  return isPersisted ? { meta: { isPersisted }, gcTime: Infinity } : {};
}

function flattenPages<Item>(data: { pages: Page<Item>[] }): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function useApiQuery<P extends GetPath>(
  path: P,
  request: RequestOptions<'get', P>,
  { isPersisted, ...settings }: QuerySettings<ResponseBody<'get', P>> = {}
): UseQueryResult<ResponseBody<'get', P>> {
  return useQuery({
    queryKey: getQueryKey(path, request),
    queryFn: () => sendGetRequest<ResponseBody<'get', P>>(path, request),
    ...getPersistenceOptions(isPersisted),
    ...settings,
  });
}

/** Pages through a route that takes `cursor` and returns `{items, nextCursor}`. */
export function usePagedQuery<P extends GetPath>(
  path: P,
  request: RequestOptions<'get', P>,
  { isPersisted = false, enabled = true } = {}
): UseInfiniteQueryResult<PageItem<P>[]> {
  const { query } = request as { query?: object };
  return useInfiniteQuery({
    queryKey: [...getQueryKey(path, request), 'pages'],
    queryFn: ({ pageParam }) =>
      sendGetRequest<Page<PageItem<P>>>(path, {
        ...request,
        query: { ...query, cursor: pageParam },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled,
    ...getPersistenceOptions(isPersisted),
  });
}
