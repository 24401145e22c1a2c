import type { CallArguments } from '@notary/core/client';
import type { Endpoint, Input, Reply } from '@notary/core/contract/endpoint';
import type { Paged } from '@notary/core/contract/shapes';
import { MINUTE } from '@notary/core/time';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { call } from './client';
import { FILES, isLong, queryClient, REPLIES, shortenLongLists } from './query-client';

export interface ReadOptions<Data> {
  enabled?: boolean;
  refetchInterval?: number | false | ((data: Data | undefined) => number | false);
  /** Goes on showing the last result while a changed search or filter loads. */
  keepPrevious?: boolean;
  /** False keeps the reply off the device, and drops it when its screen closes. */
  persist?: boolean;
}

type ReadArguments<E extends Endpoint, Data> =
  Record<string, never> extends Input<E>
    ? [input?: Input<E>, options?: ReadOptions<Data>]
    : [input: Input<E>, options?: ReadOptions<Data>];

type ItemOf<E extends Endpoint> = Reply<E> extends { items: (infer Item)[] } ? Item : never;

export type PagedList<Item, Page = unknown> = UseInfiniteQueryResult<InfiniteData<Page>> & {
  items: Item[];
};

/** A reply that is shown from the device at once, and reread whenever its screen comes to front. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: ReadArguments<E, Reply<E>>
): UseQueryResult<Reply<E>> {
  return useQuery<Reply<E>>({
    ...useSharedOptions(options),
    queryKey: keyOf(REPLIES, endpoint, input),
    queryFn: () => read(endpoint, input),
    refetchInterval: ({ state }) => intervalOf(options, state.data),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

export function usePagedEndpoint<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: ReadArguments<E, ItemOf<E>[]>
): PagedList<ItemOf<E>, Reply<E>> {
  type Page = Reply<E> & Paged<ItemOf<E>>;
  const part = endpoint.method === 'GET' ? 'query' : 'body';
  const given: Partial<Record<typeof part, object>> = input ?? {};

  const query = useInfiniteQuery({
    ...useSharedOptions(options),
    queryKey: keyOfPages(endpoint, input),
    queryFn: ({ pageParam }) =>
      read(endpoint, {
        ...given,
        [part]: { ...given[part], cursor: pageParam ?? undefined },
      }) as Promise<Page>,
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page) => page.nextCursor,
    // Someone far down a list keeps their place, until they pull to refresh or change something.
    staleTime: ({ state }) => (isLong(state.data) ? Infinity : 0),
    refetchInterval: ({ state: { data } }) =>
      !isLong(data) && intervalOf(options, data && itemsOf(data)),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const refetch: typeof query.refetch = (...how) => {
    shortenLongLists();
    return query.refetch(...how);
  };
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  return { ...query, refetch, items };
}

function itemsOf<Item>(data?: InfiniteData<Paged<Item>>): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Bytes that stay in memory only. */
export function useFile<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: ReadArguments<E, never>
): UseQueryResult<Reply<E>> {
  return useQuery<Reply<E>>({
    queryKey: keyOf(FILES, endpoint, input),
    queryFn: () => read(endpoint, input),
    enabled: options.enabled,
    staleTime: Infinity,
    gcTime: MINUTE,
    structuralSharing: false,
  });
}

/** Gives a screen that was never opened a reply to start from, which came within another. */
export function suggestReply<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  reply: Reply<E>,
): void {
  const queryKey = keyOf(REPLIES, endpoint, input);
  if (!queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, reply);
}

export function read<E extends Endpoint>(endpoint: E, input: unknown): Promise<Reply<E>> {
  return call(endpoint, ...([input] as unknown as CallArguments<E>));
}

export function keyOf(kind: string, { method, path }: Endpoint, input: unknown): unknown[] {
  return [kind, `${method} ${path}`, input ?? {}];
}

export function keyOfPages(endpoint: Endpoint, input: unknown): unknown[] {
  return [...keyOf(REPLIES, endpoint, input), 'pages'];
}

function useSharedOptions({
  enabled,
  persist = true,
}: Pick<ReadOptions<never>, 'enabled' | 'persist'>): {
  enabled?: boolean;
  subscribed: boolean;
  gcTime: number;
  meta: { persist: boolean };
} {
  // A screen under another one stops polling, and rereads once it shows again. One that keeps
  // nothing must hold on to its reply.
  const subscribed = useDeferredValue(useIsFocused()) || !persist;
  return { enabled, subscribed, gcTime: persist ? Infinity : 0, meta: { persist } };
}

function intervalOf<Data>({ refetchInterval }: ReadOptions<Data>, data?: Data): number | false {
  return typeof refetchInterval === 'function' ? refetchInterval(data) : (refetchInterval ?? false);
}
