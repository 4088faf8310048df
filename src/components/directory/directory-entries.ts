import { t } from 'i18next';
import type { Directory, Member, Team } from '../../api/directory';
import { matchesSearchText } from '../../utils/text';

/** A member as a list row, with the teams that they manage or belong to. */
export interface DirectoryEntry extends Member {
  id: string;
  teams: Team[];
}

/** The team's managers and members, each once. */
export function getTeamUserIds(team: Team): Set<string> {
  return new Set([...team.managerIds, ...team.memberIds]);
}

export function formatTeamNames(teams: Team[]): string {
  return teams.map((team) => team.name).join(', ');
}

export function buildDirectoryEntries({ members, teams }: Directory): DirectoryEntry[] {
  const entriesById = new Map<string, DirectoryEntry>(
    members.map((member) => [member.userId, { ...member, id: member.userId, teams: [] }]),
  );
  for (const team of teams) {
    getTeamUserIds(team).forEach((userId) => entriesById.get(userId)?.teams.push(team));
  }
  return [...entriesById.values()];
}

export function matchesEntry(
  { displayName, email, role, teams }: DirectoryEntry,
  searchText: string,
): boolean {
  const fields = [displayName, email, t(`common.roles.${role}`), formatTeamNames(teams)];
  return matchesSearchText(fields.join(' '), searchText);
}
