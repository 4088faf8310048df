import type { OutboxItem } from './outbox-item';

/** What a write does to a second record, such as a reply that reopens its ticket. */
export interface RelatedChange extends Pick<
  OutboxItem,
  'resourceType' | 'effect' | 'baseRecord' | 'patch'
> {
  /** The field of the write's response that holds the second record. */
  responseField: string;
}

export interface ItemWithRelatedChange extends OutboxItem {
  relatedChange?: RelatedChange;
}

/** Describes the second record's change as an item with the write's state. It is never stored or sent. */
export function buildRelatedItem(item: OutboxItem, change: RelatedChange): OutboxItem {
  return { ...item, ...change, recordId: change.baseRecord.id, elementPatch: undefined };
}

/** Returns one item for each record that the write changes. */
export function expandRelatedChange(item: ItemWithRelatedChange): OutboxItem[] {
  return item.relatedChange ? [item, buildRelatedItem(item, item.relatedChange)] : [item];
}
