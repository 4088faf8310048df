import { Transaction } from 'sequelize';
import { selectRows } from '../../database/connection.js';
import { Membership, type MembershipRow } from '../../database/models/membership.js';
import { ApiError } from '../../http/errors.js';

/** The rows stay locked, so that none of the memberships ends before the caller's write commits. */
export function findActiveMembers(domainId: string, userIds: string[]): Promise<MembershipRow[]> {
  return Membership.findAll({
    where: { domainId, userId: userIds, active: true },
    lock: Transaction.LOCK.SHARE,
    raw: true,
  });
}

/** Returns the memberships of `userIds`, or throws 422 if one is not an active member of the domain. */
export async function requireActiveMembers(
  domainId: string,
  userIds: string[],
): Promise<MembershipRow[]> {
  const memberships = await findActiveMembers(domainId, userIds);
  const activeIds = new Set(memberships.map((membership) => membership.userId));
  const unknownIds = userIds.filter((userId) => !activeIds.has(userId));
  if (unknownIds.length > 0) {
    throw new ApiError(
      422,
      'member_unknown',
      `Users ${unknownIds.join(', ')} are not active members of domain ${domainId}`,
      { userIds: unknownIds },
    );
  }
  return memberships;
}

/** The active admins of a domain whose accounts are enabled. */
export async function findAdminIds(domainId: string): Promise<string[]> {
  const admins = await selectRows<{ id: string }>(
    `SELECT id FROM memberships JOIN users ON id = user_id
     WHERE domain_id = $domainId AND role = 'admin' AND active AND disabled_at IS NULL`,
    { domainId },
  );
  return admins.map((admin) => admin.id);
}
