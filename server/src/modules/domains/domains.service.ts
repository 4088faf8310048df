import { runInTransaction } from '../../database/connection.js';
import { Domain, type DomainRow } from '../../database/models/domain.js';
import { Membership, type Role } from '../../database/models/membership.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed, requireRecord } from '../../http/errors.js';
import { limitFailures } from '../../http/failure-limit.js';
import {
  findPage,
  mapPage,
  OLDEST_FIRST,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { activateMembership } from '../members/memberships.service.js';
import { countUnreadNotifications } from '../notifications/notifications.service.js';
import { getDomainPermissions, isAdmin } from './domains.policy.js';
import type { DomainResponse, UpdateDomainInput } from './domains.schemas.js';
import { generateInviteCode, normalizeInviteCode } from './invite-code.js';

const MAX_JOIN_FAILURES_PER_USER = 10;

function serializeDomain(
  membership: { role: Role },
  domain: DomainRow,
  unreadCounts: Map<string, number>,
): DomainResponse {
  return {
    ...domain,
    inviteCode: isAdmin(membership) ? domain.inviteCode : undefined,
    role: membership.role,
    unreadCount: unreadCounts.get(domain.id) ?? 0,
    permissions: getDomainPermissions(membership),
  };
}

async function findDomain(domainId: string): Promise<Domain> {
  return requireRecord(await Domain.findByPk(domainId), `Domain ${domainId}`);
}

async function findDomainByInviteCode(code: string): Promise<Domain> {
  const domain = await Domain.findOne({ where: { inviteCode: normalizeInviteCode(code) } });
  if (!domain) {
    throw new ApiError(404, 'code_unknown', 'No domain has this invite code');
  }
  return domain;
}

export async function listDomains(userId: string, query: PageQuery): Promise<Page<DomainResponse>> {
  const memberships = await Membership.findAll({ where: { userId, active: true }, raw: true });
  const membershipsByDomainId = new Map(
    memberships.map((membership) => [membership.domainId, membership]),
  );
  const page = await findPage(Domain, {
    where: { id: [...membershipsByDomainId.keys()] },
    order: OLDEST_FIRST,
    page: query,
  });
  const unreadCounts = await countUnreadNotifications(userId);
  return mapPage(page, (domain) =>
    serializeDomain(
      requireRecord(membershipsByDomainId.get(domain.id), `Membership in ${domain.id}`),
      domain,
      unreadCounts,
    ),
  );
}

export async function getDomain(membership: CallerMembership): Promise<DomainResponse> {
  const domain = await findDomain(membership.domainId);
  return serializeDomain(
    membership,
    domain.get(),
    await countUnreadNotifications(membership.userId),
  );
}

export function createDomain(
  name: string,
  defaultCurrency: string,
  adminId: string,
): Promise<Domain> {
  return runInTransaction(async () => {
    const domain = await Domain.create({ name, defaultCurrency, inviteCode: generateInviteCode() });
    await Membership.create({ domainId: domain.id, userId: adminId, role: 'admin' });
    return domain;
  });
}

export async function joinDomain(userId: string, code: string): Promise<DomainResponse> {
  const domain = await limitFailures(
    [{ key: `join:${userId}`, maxFailureCount: MAX_JOIN_FAILURES_PER_USER }],
    () => findDomainByInviteCode(code),
  );
  const membership = await runInTransaction(() => activateMembership(domain.id, userId));
  return serializeDomain(membership, domain.get(), await countUnreadNotifications(userId));
}

export async function updateDomain(
  membership: CallerMembership,
  changes: UpdateDomainInput & { inviteCode?: string },
): Promise<DomainResponse> {
  assertAllowed(isAdmin(membership), `update domain ${membership.domainId}`);
  const domain = await findDomain(membership.domainId);
  await domain.update(changes);
  return serializeDomain(
    membership,
    domain.get(),
    await countUnreadNotifications(membership.userId),
  );
}

export function regenerateInviteCode(membership: CallerMembership): Promise<DomainResponse> {
  return updateDomain(membership, { inviteCode: generateInviteCode() });
}
