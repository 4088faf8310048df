import type { Query, QueryClient } from '@tanstack/react-query';
import type { OutboxItem } from '../offline/outbox-item';
import { applyResponseToCache } from '../offline/query-cache';
import { expandRelatedChange } from '../offline/related-change';
import { DIRECTORY_RESOURCE, DOMAINS_KEY, PROFILE_KEY, PROFILE_RESOURCE } from './query-keys';

/** A write can change more than its response shows, and a rejection implies outdated data. */
function mayBeOutdated({ queryKey }: Query, item: OutboxItem): boolean {
  const [domainId, resourceType, queryType] = queryKey;
  if (item.domainId !== domainId) {
    return false;
  }
  const isUpdatedByResponse =
    item.effect === 'update' && item.resourceType === resourceType && queryType !== 'value';
  return item.state === 'rejected' || (resourceType !== DIRECTORY_RESOURCE && !isUpdatedByResponse);
}

/** Keeps the query cache in step with the writes that the outbox sends. */
export class CacheUpdater {
  private readonly sentItems: OutboxItem[] = [];
  private readonly cancelledQueries = new Set<Query>();

  constructor(private readonly queryClient: QueryClient) {}

  async cacheResponse(item: OutboxItem, response: unknown): Promise<void> {
    if (item.resourceType === PROFILE_RESOURCE) {
      await this.queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      this.queryClient.setQueryData(PROFILE_KEY, response);
      return;
    }
    await Promise.all(expandRelatedChange(item).map((change) => this.cancelRefetches(change)));
    applyResponseToCache(this.queryClient, item, response);
    this.sentItems.push(item);
  }

  recordRejection(item: OutboxItem): void {
    this.sentItems.push({ ...item, state: 'rejected' });
  }

  /** Repeats the cancelled fetches, and invalidates what the writes since the last call affect. */
  refetchAffectedQueries(): void {
    const sentItems = this.sentItems.splice(0);
    if (sentItems.length === 0) {
      return;
    }
    // The domain list holds the unread counts.
    void this.queryClient.invalidateQueries({ queryKey: DOMAINS_KEY });
    void this.queryClient.invalidateQueries({
      predicate: (query) =>
        !this.cancelledQueries.has(query) && sentItems.some((item) => mayBeOutdated(query, item)),
    });
    void this.queryClient.refetchQueries({
      predicate: (query) => this.cancelledQueries.has(query),
    });
    this.cancelledQueries.clear();
  }

  /** A refetch that started before the write would overwrite the response with older data. */
  private async cancelRefetches({ domainId, resourceType }: OutboxItem): Promise<void> {
    const queries = this.queryClient.getQueryCache().findAll({
      queryKey: [domainId, resourceType],
      predicate: ({ state }) => state.fetchStatus !== 'idle' && state.data !== undefined,
    });
    queries.forEach((query) => this.cancelledQueries.add(query));
    await this.queryClient.cancelQueries({ predicate: (query) => queries.includes(query) });
  }
}
