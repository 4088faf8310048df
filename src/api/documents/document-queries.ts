import { useEffect, useMemo } from 'react';
import { overlayPendingItems, type Synced } from '../../offline/pending-overlay';
import { getFailure, logFailure, type Failure } from '../../utils/app-error';
import { compareNames, compareStrings } from '../../utils/compare';
import { matchesSearchText } from '../../utils/text';
import { isLocalFile } from '../files/file-info';
import {
  prefetchList,
  selectSearchResults,
  useList,
  type ListDefinition,
  type ListResult,
} from '../lists';
import { useResourceOutboxItems } from '../outbox';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type ApiRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';
import { readOfflineDocuments, removeCopyOfDocument } from './offline-documents';

export type Document = Schemas['Document'];
export type DocumentVersion = Schemas['DocumentVersion'];

export const DOCUMENT_SORTS = ['updated', 'name', 'size'] as const;
export type DocumentSort = (typeof DOCUMENT_SORTS)[number];

const DOCUMENTS_PATH = '/domains/{domainId}/documents';

const COMPARATORS: Record<DocumentSort, (left: Document, right: Document) => number> = {
  updated: (left, right) =>
    compareStrings(right.updatedAt, left.updatedAt) || compareStrings(right.id, left.id),
  name: (left, right) => compareNames(left.name, right.name),
  size: (left, right) => right.sizeBytes - left.sizeBytes || compareStrings(right.id, left.id),
};

function defineFolderContents(
  domainId: string,
  folderId: string | null,
  sort: DocumentSort,
): ListDefinition<Document> {
  return {
    resourceType: 'document',
    request: buildRequest('get', DOCUMENTS_PATH, {
      path: { domainId },
      query: { folderId: folderId ?? undefined, sort },
    }),
    where: { folderId },
    compareRecords: COMPARATORS[sort],
  };
}

function defineSharedList(domainId: string): ListDefinition<Document> {
  return {
    resourceType: 'document',
    request: buildRequest('get', DOCUMENTS_PATH, {
      path: { domainId },
      query: { filter: 'shared' },
    }),
    compareRecords: COMPARATORS.updated,
  };
}

function defineSearchList(domainId: string, searchText: string): ListDefinition<Document> {
  return {
    resourceType: 'document',
    request: buildRequest('get', DOCUMENTS_PATH, {
      path: { domainId },
      query: { filter: 'all', q: searchText || undefined },
    }),
    includesRecord: (document) => matchesSearchText(document.name, searchText),
    compareRecords: COMPARATORS.updated,
    isSearch: searchText !== '',
  };
}

/** A folder's documents. Until the server's order arrives, and offline, the cached list is sorted. */
export function useFolderDocuments(
  folderId: string | null,
  sort: DocumentSort = 'updated',
): ListResult<Document> {
  const { domainId } = useDomainScope();
  const defaultList = useList(
    useMemo(() => defineFolderContents(domainId, folderId, 'updated'), [domainId, folderId]),
  );
  const sortedList = useList(
    useMemo(() => defineFolderContents(domainId, folderId, sort), [domainId, folderId, sort]),
  );
  return sortedList.status === 'ready'
    ? sortedList
    : { ...defaultList, items: [...defaultList.items].sort(COMPARATORS[sort]) };
}

/** `teamIds` are the user's teams, and must be memoized. */
export function useSharedDocuments(teamIds: string[]): ListResult<Document> {
  const { domainId } = useDomainScope();
  return useList(
    useMemo(
      (): ListDefinition<Document> => ({
        ...defineSharedList(domainId),
        includesRecord: ({ sharedTeamIds }) => sharedTeamIds.some((id) => teamIds.includes(id)),
      }),
      [domainId, teamIds],
    ),
  );
}

/** Searches the names of all documents. Empty text lists the most recently updated ones. */
export function useDocumentSearch(searchText: string): ListResult<Document> {
  const { domainId } = useDomainScope();
  return selectSearchResults(
    useList(useMemo(() => defineSearchList(domainId, searchText), [domainId, searchText])),
    useList(useMemo(() => defineSearchList(domainId, ''), [domainId])),
    (document) => matchesSearchText(document.name, searchText),
  );
}

function buildDocumentRequest(domainId: string, documentId: string): ApiRequest<Document> {
  return buildRequest('get', '/domains/{domainId}/documents/{documentId}', {
    path: { domainId, documentId },
  });
}

/** The server gives the same answer for a deleted document and for one that the user cannot read. */
function isInaccessible(failure: Failure | undefined): boolean {
  return failure?.code === 'not_found';
}

/** Also removes the saved copy of a document that turns out to be inaccessible. */
export function useDocument(documentId: string): RecordResult<Document> {
  const scope = useDomainScope();
  const result = useRecord(
    'document',
    documentId,
    buildDocumentRequest(scope.domainId, documentId),
  );
  const isCopyRevoked = isInaccessible(result.failure);

  useEffect(() => {
    if (isCopyRevoked) {
      removeCopyOfDocument(scope, documentId).catch(logFailure);
    }
  }, [scope, documentId, isCopyRevoked]);

  return result;
}

export function useDocumentVersions(documentId: string): ListResult<DocumentVersion> {
  const { domainId } = useDomainScope();
  return useList(
    useMemo(
      (): ListDefinition<DocumentVersion> => ({
        resourceType: 'documentVersion',
        request: buildRequest('get', '/domains/{domainId}/documents/{documentId}/versions', {
          path: { domainId, documentId },
        }),
        compareRecords: (left, right) => right.version - left.version,
      }),
      [domainId, documentId],
    ),
  );
}

/** The uploads that the outbox holds, in every folder. */
export function useUnsentUploads(): Synced<Document>[] {
  return overlayPendingItems<Document>([], useResourceOutboxItems('document')).filter(isLocalFile);
}

async function removeInaccessibleCopies(scope: DomainScope): Promise<void> {
  for (const { id } of await readOfflineDocuments(scope)) {
    try {
      await scope.account.client.sendRequest(buildDocumentRequest(scope.domainId, id));
    } catch (error) {
      if (isInaccessible(getFailure(error))) {
        await removeCopyOfDocument(scope, id);
      }
    }
  }
}

export async function prefetchDocuments(scope: DomainScope): Promise<void> {
  await Promise.all([
    removeInaccessibleCopies(scope).catch(logFailure),
    prefetchList(scope, defineFolderContents(scope.domainId, null, 'updated')),
    prefetchList(scope, defineSharedList(scope.domainId)),
    prefetchList(scope, defineSearchList(scope.domainId, '')),
  ]);
}
