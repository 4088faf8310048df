import { Transaction } from 'sequelize';
import { executeStatement } from '../../database/connection.js';
import { Team, type TeamRow } from '../../database/models/team.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed, requireRecord } from '../../http/errors.js';
import { findPage, OLDEST_FIRST, type Page, type PageQuery } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { releaseTeamDocuments } from '../documents/document-shares.service.js';
import { isAdmin, isManagerOrAdmin } from '../domains/domains.policy.js';
import { requireActiveMembers } from '../members/active-members.js';
import type { CreateTeamInput, UpdateTeamInput } from './teams.schemas.js';

async function validateTeamUsers(
  domainId: string,
  { managerIds = [], memberIds = [] }: UpdateTeamInput,
): Promise<void> {
  await requireActiveMembers(domainId, memberIds);
  const managers = await requireActiveMembers(domainId, managerIds);
  const invalidManager = managers.find((manager) => !isManagerOrAdmin(manager));
  if (invalidManager) {
    throw new ApiError(
      422,
      'manager_role_required',
      `managerIds contains user ${invalidManager.userId}, whose role is ${invalidManager.role}`,
    );
  }
}

/** Applies the difference between `previousIds` and `editedIds` to `storedIds`. */
function mergeUserIds(
  storedIds: string[],
  editedIds: string[] | undefined,
  previousIds = storedIds,
): string[] {
  if (!editedIds) {
    return storedIds;
  }
  const removedIds = previousIds.filter((userId) => !editedIds.includes(userId));
  const addedIds = editedIds.filter((userId) => !previousIds.includes(userId));
  const userIds = [...new Set([...storedIds, ...addedIds])].filter(
    (userId) => !removedIds.includes(userId),
  );
  const limit = LIMITS.teamMemberCount;
  if (userIds.length > limit) {
    throw new ApiError(
      422,
      'limit_exceeded',
      `The merged list has ${userIds.length} users; the limit is ${limit}`,
      { limit },
    );
  }
  return userIds;
}

export function listTeams(
  { domainId }: CallerMembership,
  query: PageQuery,
): Promise<Page<TeamRow>> {
  return findPage(Team, { where: { domainId }, order: OLDEST_FIRST, page: query });
}

export async function findTeam({ domainId }: CallerMembership, teamId: string): Promise<Team> {
  return requireRecord(await Team.findOne({ where: { domainId, id: teamId } }), `Team ${teamId}`);
}

export async function createTeam(
  membership: CallerMembership,
  input: CreateTeamInput,
): Promise<Team> {
  assertAllowed(isAdmin(membership), 'create a team');
  await validateTeamUsers(membership.domainId, input);
  return Team.create({ ...input, domainId: membership.domainId });
}

export async function updateTeam(
  membership: CallerMembership,
  teamId: string,
  input: UpdateTeamInput,
): Promise<Team> {
  const team = await findTeam(membership, teamId);
  assertAllowed(isAdmin(membership), `update team ${teamId}`);
  await validateTeamUsers(membership.domainId, input);

  // Lock the team after the memberships, in the same order as the end of a membership.
  await team.reload({ lock: Transaction.LOCK.NO_KEY_UPDATE });
  return team.update({
    name: input.name ?? team.name,
    managerIds: mergeUserIds(team.managerIds, input.managerIds, input.previousManagerIds),
    memberIds: mergeUserIds(team.memberIds, input.memberIds, input.previousMemberIds),
  });
}

export async function deleteTeam(membership: CallerMembership, teamId: string): Promise<void> {
  const team = await findTeam(membership, teamId);
  assertAllowed(isAdmin(membership), `delete team ${teamId}`);
  await releaseTeamDocuments(membership.domainId, teamId);
  await team.destroy();
}

export function removeFromTeams(domainId: string, userId: string): Promise<void> {
  return executeStatement(
    `UPDATE teams
     SET manager_ids = array_remove(manager_ids, $userId), member_ids = array_remove(member_ids, $userId)
     WHERE domain_id = $domainId AND $userId = ANY(manager_ids || member_ids)`,
    { domainId, userId },
  );
}

/** Makes the user an ordinary member of each team that they manage. */
export function demoteTeamManager(domainId: string, userId: string): Promise<void> {
  return executeStatement(
    `UPDATE teams
     SET manager_ids = array_remove(manager_ids, $userId),
         member_ids = array_append(array_remove(member_ids, $userId), $userId)
     WHERE domain_id = $domainId AND $userId = ANY(manager_ids)`,
    { domainId, userId },
  );
}
