import type { OutboxItem, OutboxWrite } from './outbox-item';

export function findDependencyIds(items: OutboxItem[], write: OutboxWrite): string[] {
  const recordId = write.baseRecord.id;
  const requiredRecordIds = new Set([recordId, ...(write.referencedIds ?? [])]);

  function isDependency(item: OutboxItem): boolean {
    if (item.effect === 'create') {
      return requiredRecordIds.has(item.recordId);
    }
    return (
      write.requiresEarlierWrites === true &&
      item.recordId === recordId &&
      item.state !== 'rejected'
    );
  }
  return items.filter(isDependency).map((item) => item.id);
}

/** Returns the items that depend on any of `itemIds`, directly or through other items. */
export function findDependents(items: OutboxItem[], itemIds: string[]): OutboxItem[] {
  const ancestorIds = new Set(itemIds);
  const dependents: OutboxItem[] = [];
  // One pass is enough, because an item depends only on earlier items.
  for (const item of items) {
    if (item.dependencyIds.some((dependencyId) => ancestorIds.has(dependencyId))) {
      ancestorIds.add(item.id);
      dependents.push(item);
    }
  }
  return dependents;
}

/** Marks the dependents of rejected items as blocked, and other unrejected items as pending. */
export function resolveBlockedStates(items: OutboxItem[]): OutboxItem[] {
  const rejectedIds = items.filter((item) => item.state === 'rejected').map((item) => item.id);
  const blockedItems = new Set(findDependents(items, rejectedIds));
  return items.map((item) => {
    const state = blockedItems.has(item) ? 'blocked' : 'pending';
    return item.state === 'rejected' || item.state === state ? item : { ...item, state };
  });
}
