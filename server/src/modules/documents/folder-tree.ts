import { literal, type WhereOptions } from 'sequelize';
import { escapeValue, executeStatement, selectRows } from '../../database/connection.js';
import type { FolderRow } from '../../database/models/folder.js';
import { ApiError } from '../../http/errors.js';
import { LIMITS } from '../../limits.js';

type InheritedFields = Pick<FolderRow, 'ancestorIds' | 'requiredTeamIds'>;

/**
 * Serializes the writes to one domain's folders and documents until the transaction ends. Every
 * write calls it first, so that its checks of names, versions, cycles and access stay true.
 */
export function lockFolderTree(domainId: string): Promise<void> {
  return executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($lockName, 0))', {
    lockName: `folder-tree:${domainId}`,
  });
}

/** Matches a folder's or document's name, ignoring case and Unicode normalization. */
export function buildNameCondition(name: string): WhereOptions {
  return literal(`name_key = normalize_name(${escapeValue(name)})`);
}

export function createNameConflictError(name: string, folderId: string | null): ApiError {
  const location = folderId ? `folder ${folderId}` : 'the top level';
  return new ApiError(409, 'name_conflict', `name "${name}" is already used in ${location}`);
}

function assertDepthWithinLimit(depth: number): void {
  const limit = LIMITS.folderDepth;
  if (depth > limit) {
    throw new ApiError(
      422,
      'folder_too_deep',
      `Folder depth ${depth} exceeds the limit of ${limit}`,
      { limit },
    );
  }
}

export function buildInheritedFields(
  parent: FolderRow | null,
  teamId: string | null,
): InheritedFields {
  const ancestorIds = parent ? [...parent.ancestorIds, parent.id] : [];
  const inheritedTeamIds = parent?.requiredTeamIds ?? [];
  assertDepthWithinLimit(ancestorIds.length + 1);
  return {
    ancestorIds,
    requiredTeamIds: teamId ? [...inheritedTeamIds, teamId] : inheritedTeamIds,
  };
}

export function assertNoCycle(folderId: string, parent: FolderRow | null): void {
  if (parent && [...parent.ancestorIds, parent.id].includes(folderId)) {
    throw new ApiError(
      422,
      'folder_cycle',
      `parentId ${parent.id} is folder ${folderId} or one of its descendants`,
    );
  }
}

/** Recomputes the inherited fields of every folder below one that was moved or restricted. */
export async function updateDescendants(folderId: string): Promise<void> {
  const [deepestFolder] = await selectRows<{ depth: number }>(
    `WITH RECURSIVE subtree AS (
       SELECT id, ancestor_ids, required_team_ids FROM folders WHERE id = $folderId
       UNION ALL
       SELECT child.id, subtree.ancestor_ids || subtree.id,
              array_remove(subtree.required_team_ids || child.team_id, NULL)
       FROM subtree JOIN folders AS child ON child.parent_id = subtree.id
     ), updated AS (
       UPDATE folders SET ancestor_ids = subtree.ancestor_ids, required_team_ids = subtree.required_team_ids
       FROM subtree WHERE folders.id = subtree.id AND folders.id <> $folderId
     )
     SELECT max(cardinality(ancestor_ids)) + 1 AS depth FROM subtree`,
    { folderId },
  );
  assertDepthWithinLimit(deepestFolder?.depth ?? 0);
}
