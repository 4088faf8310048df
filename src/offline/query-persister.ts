import type { Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import { logFailure } from '../utils/app-error';
import { createSerialQueue } from '../utils/serial-queue';
import { fitQueryData } from './fit-query-data';
import type { ScopedStorage } from './scoped-storage';

const KEY_PREFIX = 'queries/';
const MAX_TOTAL_CHARACTERS = 4_000_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface Entry {
  queryKey: QueryKey;
  /** The cached value that was last saved, to skip a refetch that changed nothing. */
  data: unknown;
  characterCount: number;
}

function buildStorageKey({ queryKey, queryHash }: Query): string {
  return `${KEY_PREFIX}${String(queryKey[0])}/${queryHash}`;
}

/** Mirrors the query cache in storage, one key per query, except queries with `meta.isTransient`. */
export class QueryPersister {
  /** Ordered from least to most recently used. */
  private readonly entries = new Map<string, Entry>();
  private readonly runSerially = createSerialQueue();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: ScopedStorage,
    private readonly isEssential: (queryKey: QueryKey) => boolean,
  ) {}

  async start(): Promise<void> {
    // The cache is only a copy of server data, so an unreadable one is dropped and fetched again.
    await this.restoreQueries().catch(() => this.storage.removeEntries(KEY_PREFIX));
    this.unsubscribe = this.queryClient
      .getQueryCache()
      .subscribe((event) => this.handleCacheEvent(event));
  }

  /** Resolves when every change to the cache so far has been written. */
  flush(): Promise<void> {
    return this.runSerially(() => Promise.resolve());
  }

  stop(): Promise<void> {
    this.unsubscribe?.();
    return this.flush();
  }

  private async restoreQueries(): Promise<void> {
    const storedEntries = await this.storage.readEntries<StoredQuery>(KEY_PREFIX);
    storedEntries.sort((left, right) => left.value.updatedAt - right.value.updatedAt);
    for (const { key, value, characterCount } of storedEntries) {
      this.queryClient.setQueryData(value.queryKey, value.data, { updatedAt: value.updatedAt });
      this.entries.set(key, { queryKey: value.queryKey, data: value.data, characterCount });
    }
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const query = event.query as Query;
    const key = buildStorageKey(query);
    if (event.type === 'removed') {
      this.enqueueOperation(() => this.removeEntry(key));
    } else if (event.type === 'observerAdded') {
      this.markAsUsed(key);
    } else if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      !query.meta?.isTransient
    ) {
      this.enqueueOperation(() => this.saveQuery(key, query));
    }
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.runSerially(operation).catch(logFailure);
  }

  private markAsUsed(key: string, entry = this.entries.get(key)): void {
    if (entry) {
      this.entries.delete(key);
      this.entries.set(key, entry);
    }
  }

  private async saveQuery(key: string, { queryKey, state }: Query): Promise<void> {
    if (this.entries.get(key)?.data === state.data) {
      return this.markAsUsed(key);
    }
    const data = fitQueryData(state.data);
    if (data === undefined) {
      return this.removeEntry(key);
    }
    const storedQuery: StoredQuery = { queryKey, data, updatedAt: state.dataUpdatedAt };
    await this.storage.writeValue(key, storedQuery);
    const characterCount = key.length + JSON.stringify(storedQuery).length;
    this.markAsUsed(key, { queryKey, data: state.data, characterCount });
    await this.evictLeastRecentlyUsed();
  }

  private async evictLeastRecentlyUsed(): Promise<void> {
    let totalCharacterCount = [...this.entries.values()].reduce(
      (sum, entry) => sum + entry.characterCount,
      0,
    );
    for (const [key, { queryKey, characterCount }] of this.entries) {
      if (totalCharacterCount <= MAX_TOTAL_CHARACTERS) {
        return;
      }
      if (!this.isEssential(queryKey)) {
        totalCharacterCount -= characterCount;
        await this.removeEntry(key);
        // This also bounds the memory of the cache, whose queries don't expire by age.
        this.queryClient.removeQueries({
          queryKey,
          exact: true,
          fetchStatus: 'idle',
          predicate: (query) => query.getObserversCount() === 0,
        });
      }
    }
  }

  private async removeEntry(key: string): Promise<void> {
    if (this.entries.delete(key)) {
      await this.storage.removeValue(key);
    }
  }
}
