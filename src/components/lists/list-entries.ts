import type { SectionHeaderProps } from './SectionHeader';

export interface ListSection<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: Item[];
}

export type ListEntry<Item> =
  | { type: 'header'; key: string; header?: SectionHeaderProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens the non-empty sections into the entries of one virtualized list. */
export function buildListEntries<Item extends { id: string }>(
  sections: ListSection<Item>[],
): ListEntry<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ key, header, items }): ListEntry<Item>[] => [
      { type: 'header', key, header },
      ...items.map((item, index): ListEntry<Item> => ({
        type: 'row',
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

/** Groups items by key, in the order in which the keys first occur. */
export function groupItems<Item, Key>(items: Item[], getKey: (item: Item) => Key): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups];
}

/** The count for a list's chip: "7", "50+" while more pages exist, or nothing for an empty list. */
export function formatListCount({
  items,
  hasMore,
}: {
  items: unknown[];
  hasMore: boolean;
}): string | undefined {
  return items.length > 0 ? `${items.length}${hasMore ? '+' : ''}` : undefined;
}
