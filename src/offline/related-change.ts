import type { OutboxItem, RelatedChange } from './outbox-item';

/** Describes the second record's change as an item with the write's state. It is never stored or sent. */
export function buildRelatedItem(item: OutboxItem, change: RelatedChange): OutboxItem {
  return { ...item, ...change, recordId: change.baseRecord.id, elementPatch: undefined };
}

/** Returns one item for each record that the write changes. */
export function expandRelatedChange(item: OutboxItem): OutboxItem[] {
  return item.relatedChange ? [item, buildRelatedItem(item, item.relatedChange)] : [item];
}
