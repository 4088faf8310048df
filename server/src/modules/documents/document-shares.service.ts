import { executeStatement } from '../../database/connection.js';
import { Folder } from '../../database/models/folder.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { dismissNotifications } from '../notifications/dismiss-notifications.js';
import { notifyUsers } from '../notifications/notify-users.js';
import { requireTeam } from '../teams/require-team.js';
import type { DocumentResponse } from './documents.schemas.js';
import { findEditableDocument, serializeDocument } from './documents.service.js';
import { lockFolderTree } from './folder-tree.js';

// Sharing doesn't change the document itself, so it keeps its `updatedAt`.
const SHARE_UPDATE_OPTIONS = { silent: true };

export async function shareDocument(
  membership: CallerMembership,
  documentId: string,
  teamId: string,
): Promise<DocumentResponse> {
  const document = await findEditableDocument(membership, documentId);
  const team = await requireTeam(membership.domainId, teamId);

  if (!document.sharedTeamIds.includes(teamId)) {
    await document.update(
      { sharedTeamIds: [...document.sharedTeamIds, teamId] },
      SHARE_UPDATE_OPTIONS,
    );
    await notifyUsers(membership, {
      type: 'document_shared',
      userIds: [...team.managerIds, ...team.memberIds],
      recordId: documentId,
      title: document.name,
    });
  }
  return serializeDocument(membership, document.get(), 'folder');
}

export async function unshareDocument(
  membership: CallerMembership,
  documentId: string,
  teamId: string,
): Promise<DocumentResponse> {
  const document = await findEditableDocument(membership, documentId);
  const team = await requireTeam(membership.domainId, teamId);

  await document.update(
    { sharedTeamIds: document.sharedTeamIds.filter((id) => id !== teamId) },
    SHARE_UPDATE_OPTIONS,
  );
  await dismissNotifications('document', documentId, [...team.managerIds, ...team.memberIds]);
  return serializeDocument(membership, document.get(), 'folder');
}

/** Ends the shares to a team that is being deleted. Throws 409 while a folder is restricted to it. */
export async function releaseTeamDocuments(domainId: string, teamId: string): Promise<void> {
  await lockFolderTree(domainId);
  const folderCount = await Folder.count({ where: { teamId } });
  if (folderCount > 0) {
    throw new ApiError(
      409,
      'team_in_use',
      `Team ${teamId} is the teamId of ${folderCount} folder(s)`,
    );
  }

  await executeStatement(
    `UPDATE documents SET shared_team_ids = array_remove(shared_team_ids, $teamId::uuid)
     WHERE shared_team_ids @> ARRAY[$teamId::uuid]`,
    { teamId },
  );
}
