import { Op } from 'sequelize';
import { Folder, type FolderRow } from '../../database/models/folder.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed, requireRecord } from '../../http/errors.js';
import {
  findPage,
  mapPage,
  OLDEST_FIRST,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { requireTeam } from '../teams/require-team.js';
import { buildFolderScope, canManageEntry, canRestrictToTeam } from './documents.policy.js';
import {
  assertNoCycle,
  buildInheritedFields,
  buildNameCondition,
  createNameConflictError,
  lockFolderTree,
  updateDescendants,
} from './folder-tree.js';
import type { CreateFolderInput, FolderResponse, UpdateFolderInput } from './folders.schemas.js';

function serializeFolder(membership: CallerMembership, folder: FolderRow): FolderResponse {
  const canManage = canManageEntry(membership, folder);
  return { ...folder, permissions: { canEdit: canManage, canDelete: canManage } };
}

function findAccessibleFolder(
  membership: CallerMembership,
  folderId: string,
): Promise<Folder | null> {
  return Folder.findOne({ where: { ...buildFolderScope(membership), id: folderId } });
}

export async function findFolder(membership: CallerMembership, folderId: string): Promise<Folder> {
  return requireRecord(await findAccessibleFolder(membership, folderId), `Folder ${folderId}`);
}

/** Returns the folder that a request body names, or throws 422. Null is the top level. */
export async function requireTargetFolder(
  membership: CallerMembership,
  folderId: string | null,
): Promise<Folder | null> {
  if (folderId === null) {
    return null;
  }
  const folder = await findAccessibleFolder(membership, folderId);
  if (!folder) {
    throw new ApiError(
      422,
      'folder_unknown',
      `Folder ${folderId} does not exist or is not open to user ${membership.userId}`,
    );
  }
  return folder;
}

async function validateTeam(membership: CallerMembership, teamId: string): Promise<void> {
  await requireTeam(membership.domainId, teamId);
  assertAllowed(canRestrictToTeam(membership, teamId), `restrict a folder to team ${teamId}`);
}

async function assertNameAvailable({ id, domainId, parentId, name }: Folder): Promise<void> {
  const conflictCount = await Folder.count({
    where: { domainId, parentId, id: { [Op.ne]: id }, [Op.and]: [buildNameCondition(name)] },
  });
  if (conflictCount > 0) {
    throw createNameConflictError(name, parentId);
  }
}

export async function listFolders(
  membership: CallerMembership,
  query: PageQuery,
): Promise<Page<FolderResponse>> {
  const page = await findPage(Folder, {
    where: buildFolderScope(membership),
    order: OLDEST_FIRST,
    page: query,
  });
  return mapPage(page, (folder) => serializeFolder(membership, folder));
}

export async function getFolder(
  membership: CallerMembership,
  folderId: string,
): Promise<FolderResponse> {
  const folder = await findFolder(membership, folderId);
  return serializeFolder(membership, folder.get());
}

export async function createFolder(
  membership: CallerMembership,
  input: CreateFolderInput,
): Promise<FolderResponse> {
  await lockFolderTree(membership.domainId);
  const parent = await requireTargetFolder(membership, input.parentId);
  if (input.teamId) {
    await validateTeam(membership, input.teamId);
  }

  const folder = Folder.build({
    ...input,
    ...buildInheritedFields(parent, input.teamId),
    domainId: membership.domainId,
    ownerId: membership.userId,
  });
  await assertNameAvailable(folder);
  await folder.save();
  return serializeFolder(membership, folder.get());
}

export async function updateFolder(
  membership: CallerMembership,
  folderId: string,
  input: UpdateFolderInput,
): Promise<FolderResponse> {
  await lockFolderTree(membership.domainId);
  const folder = await findFolder(membership, folderId);
  assertAllowed(canManageEntry(membership, folder), `update folder ${folderId}`);
  if (input.teamId) {
    await validateTeam(membership, input.teamId);
  }

  folder.set(input);
  const parent = await requireTargetFolder(membership, folder.parentId);
  assertNoCycle(folderId, parent);
  await assertNameAvailable(folder);

  const isInheritanceChanged = folder.changed('parentId') || folder.changed('teamId');
  await folder.set(buildInheritedFields(parent, folder.teamId)).save();
  if (isInheritanceChanged) {
    await updateDescendants(folderId);
  }
  return serializeFolder(membership, folder.get());
}

export async function deleteFolder(membership: CallerMembership, folderId: string): Promise<void> {
  await lockFolderTree(membership.domainId);
  const folder = await findFolder(membership, folderId);
  assertAllowed(canManageEntry(membership, folder), `delete folder ${folderId}`);
  const subfolderCount = await Folder.count({ where: { parentId: folderId } });
  if (subfolderCount > 0 || folder.documentCount > 0) {
    throw new ApiError(409, 'folder_not_empty', `Folder ${folderId} holds folders or documents`);
  }

  await folder.destroy();
}

export async function adjustDocumentCount(
  folderId: string | null,
  difference: number,
): Promise<void> {
  if (folderId !== null) {
    await Folder.increment({ documentCount: difference }, { where: { id: folderId } });
  }
}
