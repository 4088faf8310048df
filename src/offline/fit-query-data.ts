import { isListData, type ListData } from './query-cache';

// Android reads at most 2 MB per key, and a character takes up to 3 bytes.
const MAX_QUERY_CHARACTERS = 600_000;

/** Keeps the whole pages that fit or, if there are none, the records of the first page that fit. */
function truncateList(data: ListData<unknown>): ListData<unknown> {
  let characterCount = 0;
  for (const [pageIndex, { items, nextCursor }] of data.pages.entries()) {
    // The cursor is stored in its page and in `pageParams`.
    characterCount += 2 * JSON.stringify({ nextCursor }).length;
    for (const [itemIndex, item] of items.entries()) {
      characterCount += JSON.stringify(item).length;
      if (characterCount > MAX_QUERY_CHARACTERS) {
        // A partial page has no cursor, which would skip the omitted records.
        const partialPage = { items: items.slice(0, itemIndex), nextCursor: null };
        const pages = pageIndex > 0 ? data.pages.slice(0, pageIndex) : [partialPage];
        return { pages, pageParams: data.pageParams.slice(0, pages.length) };
      }
    }
  }
  return data;
}

/** Returns as much of a query's data as fits in one storage key, or undefined if nothing does. */
export function fitQueryData(data: unknown): unknown {
  if (isListData(data)) {
    return truncateList(data);
  }
  return JSON.stringify(data).length <= MAX_QUERY_CHARACTERS ? data : undefined;
}
