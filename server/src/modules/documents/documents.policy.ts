import { literal, Op, type WhereOptions } from 'sequelize';
import { escapeValue } from '../../database/connection.js';
import { Document, type DocumentRow } from '../../database/models/document.js';
import type { FolderRow } from '../../database/models/folder.js';
import type { CallerMembership } from '../../http/authentication.js';
import { isAdmin, isManagerOrAdmin } from '../domains/domains.policy.js';

/** The folders that the caller can open. */
export function buildFolderScope(membership: CallerMembership): WhereOptions<FolderRow> {
  const { domainId, teamIds } = membership;
  return isAdmin(membership)
    ? { domainId }
    : { domainId, requiredTeamIds: { [Op.contained]: teamIds } };
}

/** The documents that are shared with one of the caller's teams. */
export function buildSharedScope({
  domainId,
  teamIds,
}: CallerMembership): WhereOptions<DocumentRow> {
  return { domainId, sharedTeamIds: { [Op.overlap]: teamIds } };
}

/** The documents that the caller can read: at the top level, in a folder they can open, or shared. */
export function buildDocumentScope(membership: CallerMembership): WhereOptions<DocumentRow> {
  const { domainId, teamIds } = membership;
  if (isAdmin(membership)) {
    return { domainId };
  }
  const accessibleFolderIds = literal(
    `(SELECT id FROM folders WHERE domain_id = ${escapeValue(domainId)}
      AND required_team_ids <@ ARRAY[${teamIds.map(escapeValue).join(', ')}]::uuid[])`,
  );
  return {
    domainId,
    [Op.or]: [
      { folderId: null },
      { folderId: { [Op.in]: accessibleFolderIds } },
      buildSharedScope(membership),
    ],
  };
}

export async function canReadAnyDocument(
  membership: CallerMembership,
  documentIds: string[],
): Promise<boolean> {
  const readableCount = await Document.count({
    where: { ...buildDocumentScope(membership), id: documentIds },
  });
  return readableCount > 0;
}

/** Whether the caller may change or delete a folder they can open, or a document in such a folder. */
export function canManageEntry(membership: CallerMembership, entry: { ownerId: string }): boolean {
  return entry.ownerId === membership.userId || isManagerOrAdmin(membership);
}

/** Nobody can restrict a folder so that they lose access to it. */
export function canRestrictToTeam(membership: CallerMembership, teamId: string): boolean {
  return isAdmin(membership) || membership.teamIds.includes(teamId);
}
