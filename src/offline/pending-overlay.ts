import type { ElementPatch, Identified, OutboxItem } from './outbox-item';

export type SyncState = 'pending' | 'rejected';

/** A record as screens show it. `syncState` is absent when the record has no unsent write. */
export type Synced<Item> = Item & { syncState?: SyncState };

function applyElementPatch(
  record: Identified,
  { field, element, isRemoved }: ElementPatch,
): object {
  const elements: Identified[] = Reflect.get(record, field);
  const elementsById = new Map([...elements, element].map((entry) => [entry.id, entry]));
  if (isRemoved) {
    elementsById.delete(element.id);
  }
  return { [field]: [...elementsById.values()] };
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

  for (const { recordId, effect, state, baseRecord, patch, elementPatch } of outboxItems) {
    const currentRecord = recordsById.get(recordId);
    if (state === 'rejected' && effect !== 'create') {
      if (currentRecord) {
        recordsById.set(recordId, { ...currentRecord, syncState: 'rejected' });
      }
    } else if (effect === 'delete') {
      recordsById.delete(recordId);
    } else {
      const syncState = state === 'pending' ? (currentRecord?.syncState ?? 'pending') : 'rejected';
      const record = currentRecord ?? (baseRecord as Item);
      recordsById.set(recordId, {
        ...record,
        ...patch,
        ...(elementPatch && applyElementPatch(record, elementPatch)),
        syncState,
      });
    }
  }
  return [...recordsById.values()];
}
