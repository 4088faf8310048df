import { Transaction } from 'sequelize';
import { executeStatement } from '../../database/connection.js';
import { Membership, type Role } from '../../database/models/membership.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, requireRecord } from '../../http/errors.js';
import { isAdmin } from '../domains/domains.policy.js';
import { reportStalledProcesses } from '../processes/process-notifications.js';
import { demoteTeamManager, removeFromTeams } from '../teams/teams.service.js';
import { findAdminIds } from './active-members.js';
import { releaseOpenWork } from './release-work.js';

/** Serializes the membership changes of a domain, so that two admins can't both pass a check. */
export function lockDomainMemberships(domainId: string): Promise<void> {
  return executeStatement('SELECT 1 FROM domains WHERE id = $domainId FOR NO KEY UPDATE', {
    domainId,
  });
}

export async function findMembershipForUpdate(
  domainId: string,
  userId: string,
): Promise<Membership> {
  await lockDomainMemberships(domainId);
  const membership = await Membership.findOne({
    where: { domainId, userId },
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  return requireRecord(membership, `Member ${userId}`);
}

async function assertNotLastAdmin(membership: Membership): Promise<void> {
  if (!membership.active || !isAdmin(membership)) {
    return;
  }
  const { domainId, userId } = membership;
  const adminIds = await findAdminIds(domainId);
  if (adminIds.every((adminId) => adminId === userId)) {
    throw new ApiError(409, 'last_admin', `User ${userId} is the last admin of domain ${domainId}`);
  }
}

/** Adds the user as a member, or reactivates a membership that the user left. */
export async function activateMembership(domainId: string, userId: string): Promise<Membership> {
  await lockDomainMemberships(domainId);
  const membership = await Membership.findOne({ where: { domainId, userId } });
  if (!membership) {
    return Membership.create({ domainId, userId, role: 'member' });
  }
  if (membership.isRemoved) {
    throw new ApiError(
      403,
      'membership_removed',
      `An admin removed user ${userId} from domain ${domainId}`,
    );
  }
  return membership.active ? membership : membership.update({ active: true, role: 'member' });
}

export async function changeRole(membership: Membership, role: Role): Promise<void> {
  if (role !== 'admin') {
    await assertNotLastAdmin(membership);
  }
  await membership.update({ role });
  if (role === 'member') {
    await demoteTeamManager(membership.domainId, membership.userId);
  }
}

export async function endMembership(
  membership: Membership,
  { isRemoved }: { isRemoved: boolean },
): Promise<void> {
  await assertNotLastAdmin(membership);
  await membership.update({
    active: false,
    isRemoved: membership.isRemoved || isRemoved,
    hasLeft: membership.active ? !isRemoved : membership.hasLeft,
  });

  const { domainId, userId } = membership;
  await removeFromTeams(domainId, userId);
  await releaseOpenWork(domainId, userId);
  await reportStalledProcesses(domainId, userId);
}

export async function leaveDomain({ domainId, userId }: CallerMembership): Promise<void> {
  await endMembership(await findMembershipForUpdate(domainId, userId), { isRemoved: false });
}
