import { Membership, type MembershipRow, type Role } from '../../database/models/membership.js';
import { User } from '../../database/models/user.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed, requireRecord } from '../../http/errors.js';
import { findPage, mapPage, type Page, type PageOrder } from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { isAdmin } from '../domains/domains.policy.js';
import { getUser } from '../users/users.service.js';
import { requireActiveMembers } from './active-members.js';
import type { ListMembersQuery, MemberResponse } from './members.schemas.js';
import {
  changeRole,
  endMembership,
  findMembershipForUpdate,
  lockDomainMemberships,
} from './memberships.service.js';

const JOIN_ORDER: PageOrder = {
  direction: 'ASC',
  keys: { joinedAt: instantInputSchema, userId: idSchema },
};

// History keeps a former member's name, but the domain no longer sees their photo or presence.
function serializeMember(member: MembershipRow, user: User): MemberResponse {
  return {
    ...member,
    email: user.email,
    displayName: user.displayName,
    photoKey: member.active ? user.photoKey : null,
    presence: member.active ? user.presence : 'off',
  };
}

async function findMember(domainId: string, userId: string): Promise<MembershipRow> {
  return requireRecord(
    await Membership.findOne({ where: { domainId, userId }, raw: true }),
    `Member ${userId}`,
  );
}

async function findManagedMember(
  membership: CallerMembership,
  userId: string,
): Promise<Membership> {
  // The caller is read again under the lock, because another admin may be demoting or removing them.
  await lockDomainMemberships(membership.domainId);
  const caller = await findMember(membership.domainId, membership.userId);
  assertAllowed(caller.active && isAdmin(caller), `manage member ${userId}`);
  return findMembershipForUpdate(membership.domainId, userId);
}

export async function listMembers(
  { domainId }: CallerMembership,
  query: ListMembersQuery,
): Promise<Page<MemberResponse>> {
  const where = query.includeInactive ? { domainId } : { domainId, active: true };
  const page = await findPage(Membership, { where, order: JOIN_ORDER, page: query });
  const users = await User.findAll({
    where: { id: page.items.map((member) => member.userId) },
    raw: true,
  });
  const usersById = new Map(users.map((user) => [user.id, user]));
  return mapPage(page, (member) =>
    serializeMember(member, requireRecord(usersById.get(member.userId), `User ${member.userId}`)),
  );
}

export async function getMember(
  { domainId }: CallerMembership,
  userId: string,
): Promise<MemberResponse> {
  const member = await findMember(domainId, userId);
  return serializeMember(member, await getUser(userId));
}

export async function updateMemberRole(
  membership: CallerMembership,
  userId: string,
  role: Role,
): Promise<MemberResponse> {
  const member = await findManagedMember(membership, userId);
  await requireActiveMembers(membership.domainId, [userId]);
  await changeRole(member, role);
  return serializeMember(member.get(), await getUser(userId));
}

export async function removeMember(membership: CallerMembership, userId: string): Promise<void> {
  await endMembership(await findManagedMember(membership, userId), { isRemoved: true });
}

/** Undoes a removal. Someone who had left before it stays out until they rejoin. */
export async function restoreMember(
  membership: CallerMembership,
  userId: string,
): Promise<MemberResponse> {
  const member = await findManagedMember(membership, userId);
  if (member.isRemoved) {
    await member.update({ active: !member.hasLeft, isRemoved: false, role: 'member' });
  }
  return serializeMember(member.get(), await getUser(userId));
}
