import type { Folder } from '../../api/documents/folder-queries';

/** The folders from the top level down to `folderId`. It is empty for the top level. */
export function getFolderPath(folders: Folder[], folderId: string | null): Folder[] {
  const findFolder = (id: string | null): Folder | undefined =>
    folders.find((candidate) => candidate.id === id);
  const path: Folder[] = [];
  let folder = findFolder(folderId);
  // An unsent move can form a cycle with a colleague's move, until the server refuses it.
  while (folder && !path.includes(folder)) {
    path.unshift(folder);
    folder = findFolder(folder.parentId);
  }
  return path;
}

/** The teams that a member must be in to open `folderId`. */
export function getRequiredTeamIds(folders: Folder[], folderId: string | null): string[] {
  return [...new Set(getFolderPath(folders, folderId).flatMap((folder) => folder.teamId ?? []))];
}

/** The teams whose restriction stops applying to an entry when it is moved to `targetId`. */
export function getRemovedRestrictions(
  folders: Folder[],
  entry: Pick<Folder, 'parentId' | 'teamId'>,
  targetId: string | null,
): string[] {
  const remainingTeamIds = [...getRequiredTeamIds(folders, targetId), entry.teamId];
  return getRequiredTeamIds(folders, entry.parentId).filter(
    (teamId) => !remainingTeamIds.includes(teamId),
  );
}
