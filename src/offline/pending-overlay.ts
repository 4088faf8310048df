import type { ElementPatch, Identified, OutboxItem } from './outbox-item';

export type SyncState = 'pending' | 'rejected';

/** A record as screens show it. `syncState` is absent when the record has no unsent write. */
export type Synced<Item> = Item & { syncState?: SyncState };

// Records and items are immutable. Reusing a result keeps its memoized row from rendering again.
const patchedRecordsByItem = new WeakMap<OutboxItem, WeakMap<Identified, Synced<Identified>>>();

function applyElementPatch(
  record: Identified,
  { field, keyField = 'id', element, isRemoved }: ElementPatch,
): object {
  const getKey = (entry: object): string => Reflect.get(entry, keyField);
  const elements: object[] = Reflect.get(record, field);
  const elementsByKey = new Map([...elements, element].map((entry) => [getKey(entry), entry]));
  if (isRemoved) {
    elementsByKey.delete(getKey(element));
  }
  return { [field]: [...elementsByKey.values()] };
}

function applyPatch(
  currentRecord: Synced<Identified> | undefined,
  { state, baseRecord, patch, elementPatch }: OutboxItem,
): Synced<Identified> {
  const record = currentRecord ?? baseRecord;
  return {
    ...record,
    ...patch,
    ...(elementPatch && applyElementPatch(record, elementPatch)),
    syncState: state === 'pending' ? (currentRecord?.syncState ?? 'pending') : 'rejected',
  };
}

function getPatchedRecord(
  currentRecord: Synced<Identified> | undefined,
  item: OutboxItem,
): Synced<Identified> {
  const patchedRecords =
    patchedRecordsByItem.get(item) ?? new WeakMap<Identified, Synced<Identified>>();
  const cacheKey = currentRecord ?? item;
  const patchedRecord = patchedRecords.get(cacheKey) ?? applyPatch(currentRecord, item);
  patchedRecordsByItem.set(item, patchedRecords.set(cacheKey, patchedRecord));
  return patchedRecord;
}

/**
 * Applies outbox items of one resource type to its server records. Applying an item twice equals
 * applying it once, so the result holds whether or not `records` already reflect the write.
 */
export function overlayPendingItems<Item extends Identified>(
  records: Item[],
  outboxItems: OutboxItem[],
): Synced<Item>[] {
  const recordsById = new Map<string, Synced<Item>>(records.map((record) => [record.id, record]));

  for (const item of outboxItems) {
    const { recordId, effect, state } = item;
    const currentRecord = recordsById.get(recordId);
    if (state === 'rejected' && effect !== 'create') {
      if (currentRecord) {
        recordsById.set(recordId, { ...currentRecord, syncState: 'rejected' });
      }
    } else if (effect === 'delete') {
      recordsById.delete(recordId);
    } else {
      recordsById.set(recordId, getPatchedRecord(currentRecord, item) as Synced<Item>);
    }
  }
  return [...recordsById.values()];
}
