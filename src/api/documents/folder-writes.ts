import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { Folder } from './folder-queries';

type FolderFields = Pick<Folder, 'name' | 'parentId' | 'teamId'>;
export type FolderInput = FolderFields & Pick<Folder, 'id'>;

const FOLDER_PATH = '/domains/{domainId}/folders/{folderId}';

export function buildFolderCreate(
  { domainId, userId }: DomainScope,
  { id, name, parentId, teamId }: FolderInput,
): Write<Folder> {
  const body = { id, name, parentId, teamId };
  return {
    op: 'folder.create',
    effect: 'create',
    title: name,
    record: {
      ...body,
      domainId,
      ownerId: userId,
      documentCount: 0,
      createdAt: new Date().toISOString(),
      permissions: { canEdit: true, canDelete: true },
    },
    referencedIds: parentId ? [parentId] : [],
    request: buildRequest('post', '/domains/{domainId}/folders', { path: { domainId }, body }),
    supersededOps: ['folder.update', 'folder.move'],
  };
}

export function buildFolderUpdate(folder: Folder, changes: Partial<FolderFields>): Write<Folder> {
  return {
    op: changes.parentId === undefined ? 'folder.update' : 'folder.move',
    effect: 'update',
    title: changes.name ?? folder.name,
    record: folder,
    patch: changes,
    referencedIds: changes.parentId ? [changes.parentId] : [],
    request: buildRequest('patch', FOLDER_PATH, {
      path: { domainId: folder.domainId, folderId: folder.id },
      body: changes,
    }),
  };
}

export function buildFolderDelete(folder: Folder): Write<Folder> {
  return {
    op: 'folder.delete',
    effect: 'delete',
    title: folder.name,
    record: folder,
    request: buildRequest('delete', FOLDER_PATH, {
      path: { domainId: folder.domainId, folderId: folder.id },
    }),
  };
}
