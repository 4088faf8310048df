import { Op, type WhereOptions } from 'sequelize';
import { z } from 'zod';
import { Document, type DocumentRow } from '../../database/models/document.js';
import { Folder } from '../../database/models/folder.js';
import { buildSearchCondition } from '../../database/text-search.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed, requireRecord } from '../../http/errors.js';
import { findPage, mapPage, type Page, type PageOrder } from '../../http/pagination.js';
import { idSchema, instantInputSchema, longTextSchema } from '../../http/schemas.js';
import { detachFiles } from '../files/file-references.js';
import { dismissNotifications } from '../notifications/dismiss-notifications.js';
import {
  buildDocumentScope,
  buildFolderScope,
  buildSharedScope,
  canManageEntry,
} from './documents.policy.js';
import type {
  DocumentResponse,
  ListDocumentsQuery,
  UpdateDocumentInput,
} from './documents.schemas.js';
import { buildNameCondition, createNameConflictError, lockFolderTree } from './folder-tree.js';
import { adjustDocumentCount, findFolder, requireTargetFolder } from './folders.service.js';

const ORDERS: Record<ListDocumentsQuery['sort'], PageOrder> = {
  updated: { direction: 'DESC', keys: { updatedAt: instantInputSchema, id: idSchema } },
  name: { direction: 'ASC', keys: { nameKey: longTextSchema, id: idSchema } },
  size: { direction: 'DESC', keys: { sizeBytes: z.int32(), id: idSchema } },
};

/** How the caller can read a document. A share alone is read-only. */
type AccessSource = 'folder' | 'share';

export function serializeDocument(
  membership: CallerMembership,
  document: DocumentRow,
  accessSource: AccessSource,
): DocumentResponse {
  const canAddVersion = accessSource === 'folder';
  const canManage = canAddVersion && canManageEntry(membership, document);
  return { ...document, permissions: { canEdit: canManage, canDelete: canManage, canAddVersion } };
}

/** Reads the caller's access to the folders of `documents`, and returns a serializer for them. */
async function createSerializer(
  membership: CallerMembership,
  documents: DocumentRow[],
): Promise<(document: DocumentRow) => DocumentResponse> {
  const folderIds = new Set(documents.flatMap((document) => document.folderId ?? []));
  const folders = await Folder.findAll({
    attributes: ['id'],
    where: { ...buildFolderScope(membership), id: [...folderIds] },
    raw: true,
  });
  const accessibleFolderIds = new Set([null, ...folders.map((folder) => folder.id)]);
  return (document) =>
    serializeDocument(
      membership,
      document,
      accessibleFolderIds.has(document.folderId) ? 'folder' : 'share',
    );
}

export async function findDocument(
  membership: CallerMembership,
  documentId: string,
): Promise<Document> {
  return requireRecord(
    await Document.findOne({ where: { ...buildDocumentScope(membership), id: documentId } }),
    `Document ${documentId}`,
  );
}

/** Locks the folder tree and returns a document that the caller may change. */
export async function findEditableDocument(
  membership: CallerMembership,
  documentId: string,
): Promise<Document> {
  await lockFolderTree(membership.domainId);
  const document = await findDocument(membership, documentId);
  const serializeRow = await createSerializer(membership, [document]);
  assertAllowed(serializeRow(document.get()).permissions.canEdit, `change document ${documentId}`);
  return document;
}

export function findDocumentByName({
  domainId,
  folderId,
  name,
}: Pick<DocumentRow, 'domainId' | 'folderId' | 'name'>): Promise<Document | null> {
  return Document.findOne({
    where: { domainId, folderKey: folderId ?? '', [Op.and]: [buildNameCondition(name)] },
  });
}

function buildListConditions(
  membership: CallerMembership,
  { folderId, filter }: ListDocumentsQuery,
): WhereOptions<DocumentRow>[] {
  if (!filter) {
    return [{ domainId: membership.domainId, folderKey: folderId ?? '' }];
  }
  const scope = filter === 'shared' ? buildSharedScope(membership) : buildDocumentScope(membership);
  return folderId ? [scope, { folderKey: folderId }] : [scope];
}

export async function listDocuments(
  membership: CallerMembership,
  query: ListDocumentsQuery,
): Promise<Page<DocumentResponse>> {
  if (query.folderId) {
    await findFolder(membership, query.folderId);
  }
  const where = {
    [Op.and]: [...buildListConditions(membership, query), buildSearchCondition(query.q)],
  };
  const page = await findPage(Document, { where, order: ORDERS[query.sort], page: query });
  return mapPage(page, await createSerializer(membership, page.items));
}

export async function getDocument(
  membership: CallerMembership,
  documentId: string,
): Promise<DocumentResponse> {
  const document = await findDocument(membership, documentId);
  const serializeRow = await createSerializer(membership, [document]);
  return serializeRow(document.get());
}

export async function updateDocument(
  membership: CallerMembership,
  documentId: string,
  input: UpdateDocumentInput,
): Promise<DocumentResponse> {
  const document = await findEditableDocument(membership, documentId);
  const previousFolderId = document.folderId;
  document.set(input);
  await requireTargetFolder(membership, document.folderId);
  const matchingDocument = await findDocumentByName(document);
  if (matchingDocument && matchingDocument.id !== documentId) {
    throw createNameConflictError(document.name, document.folderId);
  }

  await document.save();
  if (document.folderId !== previousFolderId) {
    await adjustDocumentCount(previousFolderId, -1);
    await adjustDocumentCount(document.folderId, 1);
  }
  return serializeDocument(membership, document.get(), 'folder');
}

export async function deleteDocument(
  membership: CallerMembership,
  documentId: string,
): Promise<void> {
  const document = await findEditableDocument(membership, documentId);

  await detachFiles({ recordType: 'document', recordId: documentId });
  await dismissNotifications('document', documentId);
  await document.destroy();
  await adjustDocumentCount(document.folderId, -1);
}
