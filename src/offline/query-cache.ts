import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { HttpRequest, Identified, OutboxItem } from './outbox-item';
import { buildRelatedItem } from './related-change';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type ListData<Item> = InfiniteData<Page<Item>>;

interface ListIdentity {
  request: HttpRequest;
  /** Field values that every record of the list has, such as a comment's `parentId`. */
  where?: object;
}

export function buildListKey(
  domainId: string,
  resourceType: string,
  { request, where = {} }: ListIdentity,
): QueryKey {
  return [domainId, resourceType, 'list', where, request];
}

export function buildRecordKey(domainId: string, resourceType: string, recordId: string): QueryKey {
  return [domainId, resourceType, 'record', recordId];
}

export function isListData(data: unknown): data is ListData<Identified> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function getListRecords<Item>(data: ListData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function matchesFields(record: object, where: object = {}): boolean {
  return Object.entries(where).every(([field, value]) => Reflect.get(record, field) === value);
}

function findListQueries(
  queryClient: QueryClient,
  domainId: string,
  resourceType: string,
): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: [domainId, resourceType, 'list'] });
}

function findInList<Item extends Identified>(
  data: ListData<Item> | undefined,
  recordId: string,
): Item | undefined {
  return getListRecords(data).find((item) => item.id === recordId);
}

/** Returns the most recently fetched copy of a record in any cached list. */
export function findListedRecord<Item extends Identified>(
  queryClient: QueryClient,
  domainId: string,
  resourceType: string,
  recordId: string,
): { record: Item; updatedAt: number } | undefined {
  const queries = findListQueries(queryClient, domainId, resourceType).sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  for (const { queryKey, state } of queries) {
    const record = findInList(queryClient.getQueryData<ListData<Item>>(queryKey), recordId);
    if (record) {
      return { record, updatedAt: state.dataUpdatedAt };
    }
  }
  return undefined;
}

// The position within the list is irrelevant, because screens sort after applying the overlay.
function replaceInList(
  data: ListData<Identified>,
  recordId: string,
  record: Identified | undefined,
): ListData<Identified> {
  const isListed = findInList(data, recordId) !== undefined;
  const pages = data.pages.map((page, pageIndex) => {
    const items = page.items.flatMap((item) => (item.id === recordId ? (record ?? []) : item));
    return { ...page, items: record && !isListed && pageIndex === 0 ? [...items, record] : items };
  });
  return { ...data, pages };
}

function isIdentified(response: unknown): response is Identified {
  return typeof response === 'object' && response !== null && 'id' in response;
}

/** A list that was restored but not yet used has no `includesRecord`; its screen filters it. */
function belongsInList({ queryKey, meta }: Query, record: Identified): boolean {
  const [, , , where] = queryKey;
  const includesRecord = meta?.includesRecord;
  return (
    matchesFields(record, where ?? {}) &&
    (typeof includesRecord !== 'function' || includesRecord(record) === true)
  );
}

function updateList(
  queryClient: QueryClient,
  query: Query,
  recordId: string,
  record: Identified | undefined,
): void {
  const data = queryClient.getQueryData<ListData<Identified>>(query.queryKey);
  const listedRecord = record && belongsInList(query, record) ? record : undefined;
  if (data && (listedRecord || findInList(data, recordId))) {
    queryClient.setQueryData(query.queryKey, replaceInList(data, recordId, listedRecord), {
      updatedAt: query.state.dataUpdatedAt,
    });
  }
}

function cacheWrittenRecord(queryClient: QueryClient, item: OutboxItem, response: unknown): void {
  const { domainId, resourceType } = item;
  const record = item.effect !== 'delete' && isIdentified(response) ? response : undefined;
  const recordId = record?.id ?? item.recordId;
  const queryKey = buildRecordKey(domainId, resourceType, recordId);

  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, record ?? null);
  for (const query of findListQueries(queryClient, domainId, resourceType)) {
    const updateData = (): void => updateList(queryClient, query, recordId, record);
    if (query.state.data === undefined && query.state.fetchStatus !== 'idle') {
      // The first load may predate the write. `fetch` joins it; a failure stays in the query's state.
      query.fetch().then(updateData, () => undefined);
    } else {
      updateData();
    }
  }
}

/** Writes a sent item's response into the queries and cached lists of the records that it changed. */
export function applyResponseToCache(
  queryClient: QueryClient,
  item: OutboxItem,
  response: unknown,
): void {
  cacheWrittenRecord(queryClient, item, response);
  const { relatedChange } = item;
  if (relatedChange && isIdentified(response)) {
    const relatedRecord: unknown = Reflect.get(response, relatedChange.responseField);
    cacheWrittenRecord(queryClient, buildRelatedItem(item, relatedChange), relatedRecord);
  }
}
