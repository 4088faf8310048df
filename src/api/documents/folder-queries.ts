import { useMemo } from 'react';
import { compareNames } from '../../utils/compare';
import { LIMITS } from '../limits';
import { prefetchList, useList, type ListDefinition, type ListResult } from '../lists';
import type { RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

export type Folder = Schemas['Folder'];

function defineFolderList(domainId: string): ListDefinition<Folder> {
  return {
    resourceType: 'folder',
    request: buildRequest('get', '/domains/{domainId}/folders', {
      path: { domainId },
      query: { limit: LIMITS.pageSize },
    }),
    compareRecords: (left, right) => compareNames(left.name, right.name),
    isLoadedWhole: true,
  };
}

/** Every folder that the user can open, sorted by name. */
export function useFolders(): ListResult<Folder> {
  const { domainId } = useDomainScope();
  return useList(useMemo(() => defineFolderList(domainId), [domainId]));
}

export function useFolder(folderId: string): RecordResult<Folder> {
  const { items, status, failure, refetch } = useFolders();
  const folder = items.find(({ id }) => id === folderId);
  if (folder) {
    return { status: 'ready', data: folder, refetch };
  }
  return { status: status === 'ready' ? 'missing' : status, data: undefined, failure, refetch };
}

export function prefetchFolders(scope: DomainScope): Promise<void> {
  return prefetchList(scope, defineFolderList(scope.domainId));
}
