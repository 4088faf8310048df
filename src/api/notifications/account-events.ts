import { useQuery, type QueryKey } from '@tanstack/react-query';
import { addMonths } from 'date-fns/addMonths';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { overlayPendingItems, type Synced } from '../../offline/pending-overlay';
import { buildListKey, type ListData } from '../../offline/query-cache';
import { useDomains } from '../domains';
import { defineMonthEventList, prefetchEvents, type CalendarEvent } from '../events/event-queries';
import { TRANSIENT_QUERY_OPTIONS } from '../lists';
import { ACCOUNT_SCOPE } from '../query-keys';
import { useAccount, type DomainScope } from '../scope';

const EVENT_RESOURCE = 'event';
const PREFETCH_INTERVAL_MS = 300_000;

function useDomainScopes(): DomainScope[] {
  const account = useAccount();
  const { data: domains = [] } = useDomains();
  return domains.map(({ id }) => ({ account, domainId: id, userId: account.userId }));
}

// `useQueries` doesn't support infinite queries, so the lists are read from the cache.
function useCachedEventLists(queryKeys: QueryKey[]): (ListData<CalendarEvent> | undefined)[] {
  const { queryClient } = useAccount();
  const subscribeToEvents = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && query.queryKey[1] === EVENT_RESOURCE) {
          onChange();
        }
      }),
    [queryClient],
  );
  const selectLists = useShallow((keys: QueryKey[]) =>
    keys.map((key) => queryClient.getQueryData<ListData<CalendarEvent>>(key)),
  );
  return useSyncExternalStore(subscribeToEvents, () => selectLists(queryKeys));
}

/** Keeps this and next month's events cached for all of the user's domains. */
export function useAccountEventPrefetch(): void {
  const scopes = useDomainScopes();
  useQuery({
    queryKey: [ACCOUNT_SCOPE, 'eventPrefetch', scopes.map(({ domainId }) => domainId)],
    queryFn: () => Promise.all(scopes.map(prefetchEvents)),
    refetchInterval: PREFETCH_INTERVAL_MS,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** This and next month's cached events of all of the user's domains, with unsent writes applied. */
export function useAccountEvents(now: Date): Synced<CalendarEvent>[] {
  const scopes = useDomainScopes();
  const lists = useCachedEventLists(
    scopes.flatMap((scope) =>
      // The lists overlap. This month's is refetched more often, so it comes last and wins.
      [addMonths(now, 1), now].map((month) =>
        buildListKey(scope.domainId, EVENT_RESOURCE, defineMonthEventList(scope, month)),
      ),
    ),
  );
  const domainIds = new Set(scopes.map(({ domainId }) => domainId));
  const outboxItems = useStore(
    useAccount().outbox.store,
    useShallow(({ items }) =>
      items.filter((item) => item.resourceType === EVENT_RESOURCE && domainIds.has(item.domainId)),
    ),
  );
  return useMemo(() => {
    const events = lists.flatMap((list) => list?.pages ?? []).flatMap((page) => page.items);
    return overlayPendingItems(events, outboxItems);
  }, [lists, outboxItems]);
}
