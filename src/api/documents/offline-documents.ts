import { useQuery, type QueryKey } from '@tanstack/react-query';
import { compareNames } from '../../utils/compare';
import type { FileInfo } from '../files/file-info';
import { getDomainKeyPrefix } from '../query-keys';
import { buildValueResult, type ValueResult } from '../query-state';
import { useDomainScope, type DomainScope } from '../scope';

/** A version of a document that is saved on the phone. `id` is the document's. */
export interface OfflineDocument extends FileInfo {
  id: string;
  version: number;
}

function getStorageKeyPrefix(domainId: string): string {
  return `${getDomainKeyPrefix(domainId)}offline-documents/`;
}

function buildQueryKey(domainId: string): QueryKey {
  return [domainId, 'offlineDocument'];
}

export async function readOfflineDocuments({
  account,
  domainId,
}: DomainScope): Promise<OfflineDocument[]> {
  const entries = await account.storage.readEntries<OfflineDocument>(getStorageKeyPrefix(domainId));
  return entries
    .map((entry) => entry.value)
    .sort((left, right) => compareNames(left.name, right.name));
}

export function useOfflineDocumentsQuery(): ValueResult<OfflineDocument[]> {
  const scope = useDomainScope();
  return buildValueResult(
    useQuery({
      queryKey: buildQueryKey(scope.domainId),
      queryFn: () => readOfflineDocuments(scope),
      staleTime: Infinity,
      // The entries have storage keys of their own, because a persisted query can be evicted.
      meta: { isTransient: true },
    }),
  );
}

/** The current domain's saved copies, sorted by name. */
export function useOfflineDocuments(): OfflineDocument[] {
  return useOfflineDocumentsQuery().data ?? [];
}

/** Lists a copy whose file is on the phone, and deletes the file of the copy that it replaces. */
export async function addOfflineDocument(
  { account, domainId }: DomainScope,
  copy: OfflineDocument,
): Promise<void> {
  const entryKey = getStorageKeyPrefix(domainId) + copy.id;
  const previousCopy = await account.storage.readValue<OfflineDocument>(entryKey);
  await account.storage.writeValue(entryKey, copy);
  await account.queryClient.invalidateQueries({ queryKey: buildQueryKey(domainId) });
  if (previousCopy && previousCopy.storageKey !== copy.storageKey) {
    await account.files.removeOfflineCopy(domainId, previousCopy.storageKey);
  }
}

export async function removeOfflineDocuments(
  { account, domainId }: DomainScope,
  copies: OfflineDocument[],
): Promise<void> {
  for (const copy of copies) {
    await account.storage.removeValue(getStorageKeyPrefix(domainId) + copy.id);
    await account.files.removeOfflineCopy(domainId, copy.storageKey);
  }
  await account.queryClient.invalidateQueries({ queryKey: buildQueryKey(domainId) });
}

/** Removes the saved copy of a document, if there is one. */
export async function removeCopyOfDocument(scope: DomainScope, documentId: string): Promise<void> {
  const entryKey = getStorageKeyPrefix(scope.domainId) + documentId;
  const copy = await scope.account.storage.readValue<OfflineDocument>(entryKey);
  if (copy) {
    await removeOfflineDocuments(scope, [copy]);
  }
}
