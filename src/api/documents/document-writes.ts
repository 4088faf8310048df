import { randomUUID } from 'expo-crypto';
import type { FileInfo } from '../files/file-info';
import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { Document } from './document-queries';

const DOCUMENT_PATH = '/domains/{domainId}/documents/{documentId}';
const SHARE_PATH = '/domains/{domainId}/documents/{documentId}/shares/{teamId}';

interface UploadInput {
  file: FileInfo;
  folderId: string | null;
  /** The id of a rejected upload that this one replaces. */
  id?: string;
}

function getDocumentPath(document: Document): { domainId: string; documentId: string } {
  return { domainId: document.domainId, documentId: document.id };
}

export function buildDocumentUpload(
  { domainId, userId }: DomainScope,
  { file, folderId, id = randomUUID() }: UploadInput,
): Write<Document> {
  const now = new Date().toISOString();
  const body = { id, folderId, name: file.name, storageKey: file.storageKey };
  return {
    op: 'document.upload',
    effect: 'create',
    title: file.name,
    record: {
      ...body,
      domainId,
      mime: file.mime,
      sizeBytes: file.sizeBytes,
      ownerId: userId,
      currentVersion: 1,
      sharedTeamIds: [],
      createdAt: now,
      updatedAt: now,
      // The upload may become a version of another document, so no write can use `id` yet.
      permissions: { canEdit: false, canDelete: false, canAddVersion: false },
    },
    files: [file],
    referencedIds: folderId ? [folderId] : [],
    request: buildRequest('post', '/domains/{domainId}/documents', { path: { domainId }, body }),
  };
}

export function buildDocumentUpdate(
  document: Document,
  changes: Partial<Pick<Document, 'name' | 'folderId'>>,
): Write<Document> {
  return {
    op: changes.folderId === undefined ? 'document.rename' : 'document.move',
    effect: 'update',
    title: changes.name ?? document.name,
    record: document,
    patch: { ...changes, updatedAt: new Date().toISOString() },
    referencedIds: changes.folderId ? [changes.folderId] : [],
    request: buildRequest('patch', DOCUMENT_PATH, {
      path: getDocumentPath(document),
      body: changes,
    }),
  };
}

function buildShareWrite(
  document: Document,
  teamId: string,
  sharedTeamIds: string[],
): Write<Document> {
  const path = { ...getDocumentPath(document), teamId };
  const isShared = sharedTeamIds.includes(teamId);
  return {
    op: isShared ? 'document.share' : 'document.unshare',
    effect: 'update',
    title: document.name,
    record: document,
    patch: { sharedTeamIds },
    request: buildRequest(isShared ? 'put' : 'delete', SHARE_PATH, { path }),
  };
}

/** One write per added or removed team, so that shares that others add meanwhile are kept. */
export function buildDocumentShareWrites(
  document: Document,
  sharedTeamIds: string[],
): Write<Document>[] {
  const addedIds = sharedTeamIds.filter((id) => !document.sharedTeamIds.includes(id));
  const removedIds = document.sharedTeamIds.filter((id) => !sharedTeamIds.includes(id));
  return [...addedIds, ...removedIds].map((teamId) =>
    buildShareWrite(document, teamId, sharedTeamIds),
  );
}

export function buildDocumentDelete(document: Document): Write<Document> {
  return {
    op: 'document.delete',
    effect: 'delete',
    title: document.name,
    record: document,
    request: buildRequest('delete', DOCUMENT_PATH, { path: getDocumentPath(document) }),
  };
}
