import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { getListRecords, isListData } from './query-cache';

/**
 * Keeps the identity of unchanged data, so that memoized rows don't render again. The library's
 * default compares by index, which fails for every record after an inserted or removed one.
 */
export function shareUnchangedData(oldData: unknown, newData: unknown): unknown {
  if (!isListData(oldData) || !isListData(newData)) {
    return replaceEqualDeep(oldData, newData);
  }
  const oldRecordsById = new Map(getListRecords(oldData).map((record) => [record.id, record]));
  const pages = newData.pages.map((page, pageIndex) => {
    const oldPage = oldData.pages[pageIndex];
    const items = page.items.map((record) =>
      replaceEqualDeep(oldRecordsById.get(record.id), record),
    );
    const isUnchanged = oldPage?.nextCursor === page.nextCursor && shallow(oldPage.items, items);
    return isUnchanged ? oldPage : { ...page, items };
  });
  return shallow(oldData.pages, pages) ? oldData : { ...newData, pages };
}
