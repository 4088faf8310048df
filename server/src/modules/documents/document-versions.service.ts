import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  DocumentVersion,
  type DocumentVersionRow,
} from '../../database/models/document-version.js';
import { Document } from '../../database/models/document.js';
import type { CallerMembership } from '../../http/authentication.js';
import { findPage, type Page, type PageOrder, type PageQuery } from '../../http/pagination.js';
import { attachFile } from '../files/file-references.js';
import type { DocumentResponse, UploadDocumentInput } from './documents.schemas.js';
import { findDocument, findDocumentByName, serializeDocument } from './documents.service.js';
import { lockFolderTree } from './folder-tree.js';
import { adjustDocumentCount, requireTargetFolder } from './folders.service.js';

const VERSION_ORDER: PageOrder = { direction: 'DESC', keys: { version: z.int32() } };

/** Creates a document, or adds a version to the one in the folder whose name matches. */
export async function uploadDocument(
  membership: CallerMembership,
  { id = randomUUID(), folderId, name, storageKey }: UploadDocumentInput,
): Promise<DocumentResponse> {
  const { domainId, userId } = membership;
  await lockFolderTree(domainId);
  await requireTargetFolder(membership, folderId);
  let document = await findDocumentByName({ domainId, folderId, name });

  const { mime, sizeBytes } = await attachFile(
    membership,
    { recordType: 'document', recordId: document?.id ?? id },
    storageKey,
  );
  const content = { storageKey, mime, sizeBytes };
  if (document) {
    await document.update({ ...content, currentVersion: document.currentVersion + 1 });
  } else {
    document = await Document.create({
      ...content,
      id,
      domainId,
      folderId,
      name,
      ownerId: userId,
      currentVersion: 1,
    });
    await adjustDocumentCount(folderId, 1);
  }
  await DocumentVersion.create({
    ...content,
    documentId: document.id,
    version: document.currentVersion,
    uploadedBy: userId,
  });
  return serializeDocument(membership, document.get(), 'folder');
}

export async function listDocumentVersions(
  membership: CallerMembership,
  documentId: string,
  query: PageQuery,
): Promise<Page<DocumentVersionRow>> {
  await findDocument(membership, documentId);
  return findPage(DocumentVersion, { where: { documentId }, order: VERSION_ORDER, page: query });
}
