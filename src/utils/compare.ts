const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders by code unit. That is chronological for ISO instants, and PostgreSQL's order for UUIDs. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

export function compareByStart<Item extends { id: string; startAt: string }>(
  left: Item,
  right: Item,
): number {
  return compareStrings(left.startAt, right.startAt) || compareStrings(left.id, right.id);
}

export function compareNewestFirst<Item extends { id: string; createdAt: string }>(
  left: Item,
  right: Item,
): number {
  return compareStrings(right.createdAt, left.createdAt) || compareStrings(right.id, left.id);
}
