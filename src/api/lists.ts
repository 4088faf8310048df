import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Identified } from '../offline/outbox-item';
import { overlayPendingItems, type Synced } from '../offline/pending-overlay';
import {
  buildListKey,
  getListRecords,
  matchesFields,
  type ListData,
  type Page,
} from '../offline/query-cache';
import type { ApiClient } from './api-client';
import { useHasUnsentParent, useResourceOutboxItems } from './outbox';
import {
  buildValueResult,
  POLL_INTERVAL_MS,
  useScreenQueryOptions,
  type QueryState,
} from './query-state';
import type { ApiRequest } from './request';
import { useDomainScope, type DomainScope } from './scope';

// Every reconnect prefetches, and a weak signal reconnects often.
const PREFETCH_STALE_TIME_MS = 120_000;
const PAGES_PER_POLL_INTERVAL = 4;

/** The server would answer 404 for the children of a record that it doesn't have yet. */
const UNSENT_PARENT_OPTIONS = {
  enabled: false,
  initialData: { pages: [{ items: [], nextCursor: null }], pageParams: [null] },
  initialDataUpdatedAt: 0,
};

/** Options for a query that is not persisted and is dropped soon after its screen closes. */
export const TRANSIENT_QUERY_OPTIONS = { meta: { isTransient: true }, gcTime: 60_000 };

export interface ListDefinition<Item> {
  resourceType: string;
  request: ApiRequest<Page<Item>>;
  /** Field values that every record of the list has. Written records are cached only if they match. */
  where?: Partial<Item>;
  /** The rest of the list's filter, which decides whether a changed record still belongs in it. */
  includesRecord?: (record: Item) => boolean;
  compareRecords: (left: Item, right: Item) => number;
  /** Search results are not persisted. */
  isSearch?: boolean;
  /** Fetches every page at once, for a bounded list that is only correct when complete. */
  isLoadedWhole?: boolean;
}

export interface ListResult<Item> extends QueryState {
  items: Synced<Item>[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

type ListQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  ListData<Item>,
  QueryKey,
  string | null
>;

function fetchPage<Item>(
  client: ApiClient,
  request: ApiRequest<Page<Item>>,
  cursor: string | null,
): Promise<Page<Item>> {
  return client.sendRequest({
    ...request,
    params: { ...request.params, cursor: cursor ?? undefined },
  });
}

export async function fetchAllPages<Item>(
  client: ApiClient,
  request: ApiRequest<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await fetchPage(client, request, cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

function buildListQueryOptions<Item>(
  { account, domainId }: DomainScope,
  definition: ListDefinition<Item>,
): ListQueryOptions<Item> {
  const { resourceType, request, includesRecord, isSearch, isLoadedWhole } = definition;
  return {
    queryKey: buildListKey(domainId, resourceType, definition),
    queryFn: async ({ pageParam }) =>
      isLoadedWhole
        ? { items: await fetchAllPages(account.client, request), nextCursor: null }
        : fetchPage(account.client, request, pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    ...(isSearch && TRANSIENT_QUERY_OPTIONS),
    meta: { includesRecord, isTransient: isSearch },
  };
}

/** Caches up to `pageCount` pages of a list. It never rejects. */
export async function prefetchList<Item>(
  scope: DomainScope,
  definition: ListDefinition<Item>,
  pageCount = 1,
): Promise<void> {
  const { queryClient } = scope.account;
  const options = buildListQueryOptions(scope, definition);
  await queryClient.prefetchInfiniteQuery({ ...options, staleTime: PREFETCH_STALE_TIME_MS });

  const pages = queryClient.getQueryData<ListData<Item>>(options.queryKey)?.pages ?? [];
  if (pages.length < pageCount && pages.at(-1)?.nextCursor) {
    await queryClient.prefetchInfiniteQuery({ ...options, pages: pageCount, staleTime: 0 });
  }
}

/** The server's records of a list, as far as they are cached. */
export function getCachedRecords<Item>(
  { account, domainId }: DomainScope,
  definition: ListDefinition<Item>,
): Item[] {
  const queryKey = buildListKey(domainId, definition.resourceType, definition);
  return getListRecords(account.queryClient.getQueryData<ListData<Item>>(queryKey));
}

/** A refetch requests every loaded page, so a long list is polled less often. */
function getPollIntervalMs(data: { pages: unknown[] } | undefined): number {
  return POLL_INTERVAL_MS * Math.ceil((data?.pages.length ?? 1) / PAGES_PER_POLL_INTERVAL);
}

/** Reads a paged list with its unsent writes applied. `definition` must be memoized. */
export function useList<Item extends Identified>(
  definition: ListDefinition<Item>,
): ListResult<Item> {
  const scope = useDomainScope();
  const hasUnsentParent = useHasUnsentParent(definition.request);
  const query = useInfiniteQuery({
    ...buildListQueryOptions(scope, definition),
    ...useScreenQueryOptions(),
    ...(hasUnsentParent && UNSENT_PARENT_OPTIONS),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
  });
  const { data, ...queryState } = buildValueResult(query);
  const outboxItems = useResourceOutboxItems(definition.resourceType);

  const items = useMemo(() => {
    const { where, includesRecord = () => true, compareRecords } = definition;
    return overlayPendingItems(getListRecords(data), outboxItems)
      .filter((record) => matchesFields(record, where) && includesRecord(record))
      .sort(compareRecords);
  }, [data, outboxItems, definition]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return {
    ...queryState,
    items,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
  };
}

/** Returns the server's search results or, until they arrive and offline, the cached list's matches. */
export function selectSearchResults<Item>(
  searchResults: ListResult<Item>,
  cachedList: ListResult<Item>,
  matchesSearch: (record: Item) => boolean,
): ListResult<Item> {
  return searchResults.status === 'ready'
    ? searchResults
    : { ...cachedList, items: cachedList.items.filter(matchesSearch) };
}
