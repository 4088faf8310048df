import type { Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import { logFailure } from '../utils/app-error';
import { createSerialQueue } from '../utils/serial-queue';
import type { ListData } from './query-cache';
import type { ScopedStorage } from './scoped-storage';

const KEY_PREFIX = 'queries/';
// Android reads at most 2 MB per key, and a character takes up to 3 bytes.
const MAX_QUERY_CHARACTERS = 600_000;
const MAX_TOTAL_CHARACTERS = 4_000_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface Entry {
  /** The cached value that was last saved, to skip a refetch that changed nothing. */
  data: unknown;
  characterCount: number;
}

function buildStorageKey({ queryKey, queryHash }: Query): string {
  return `${KEY_PREFIX}${String(queryKey[0])}/${queryHash}`;
}

function isListData(data: unknown): data is ListData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Halves a list's pages until it fits in one storage key. Returns undefined if nothing fits. */
function fitToStorageKey(data: unknown): Entry | undefined {
  const characterCount = JSON.stringify(data).length;
  if (characterCount <= MAX_QUERY_CHARACTERS) {
    return { data, characterCount };
  }
  if (!isListData(data) || data.pages.length === 1) {
    return undefined;
  }
  const pageCount = Math.floor(data.pages.length / 2);
  return fitToStorageKey({
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  });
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
      this.entries.set(key, { data: value.data, characterCount });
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
    const fittedEntry = fitToStorageKey(state.data);
    if (!fittedEntry) {
      return this.removeEntry(key);
    }
    const storedQuery: StoredQuery = {
      queryKey,
      data: fittedEntry.data,
      updatedAt: state.dataUpdatedAt,
    };
    await this.storage.writeValue(key, storedQuery);
    this.markAsUsed(key, {
      data: state.data,
      characterCount: fittedEntry.characterCount + key.length,
    });
    await this.evictLeastRecentlyUsed();
  }

  private async evictLeastRecentlyUsed(): Promise<void> {
    let totalCharacterCount = [...this.entries.values()].reduce(
      (sum, entry) => sum + entry.characterCount,
      0,
    );
    for (const [key, entry] of this.entries) {
      if (totalCharacterCount <= MAX_TOTAL_CHARACTERS) {
        return;
      }
      totalCharacterCount -= entry.characterCount;
      await this.removeEntry(key);
    }
  }

  private async removeEntry(key: string): Promise<void> {
    this.entries.delete(key);
    await this.storage.removeValue(key);
  }
}
