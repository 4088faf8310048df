import { Membership } from '../../database/models/membership.js';
import { Team } from '../../database/models/team.js';
import { isManagerOrAdmin } from '../../modules/domains/domains.policy.js';
import { lockDomainMemberships } from '../../modules/members/memberships.service.js';
import type { StaffMember } from './staff-list.js';

export interface MembershipCounts {
  addedCount: number;
  createdTeamCount: number;
}

function addToTeam(team: Team, { userId, role }: Membership): void {
  if (!team.managerIds.includes(userId) && !team.memberIds.includes(userId)) {
    const field = isManagerOrAdmin({ role }) ? 'managerIds' : 'memberIds';
    team[field] = [...team[field], userId];
  }
}

/** Adds people to a domain and its teams. It never changes a role or readmits a former member. */
export async function importMemberships(
  domainId: string,
  people: (StaffMember & { userId: string })[],
  reportProgress: (message: string) => void,
): Promise<MembershipCounts> {
  await lockDomainMemberships(domainId);
  const previousCount = await Membership.count({ where: { domainId } });
  await Membership.bulkCreate(
    people.map(({ userId, role }) => ({ domainId, userId, role })),
    { ignoreDuplicates: true },
  );
  const memberships = await Membership.findAll({ where: { domainId } });
  const membershipsByUserId = new Map(
    memberships.map((membership) => [membership.userId, membership]),
  );
  const teamsByName = new Map(
    (await Team.findAll({ where: { domainId } })).map((team) => [team.name.toLowerCase(), team]),
  );
  const previousTeamCount = teamsByName.size;

  for (const { userId, email, lineNumber, team: name } of people) {
    const membership = membershipsByUserId.get(userId);
    if (!membership?.active) {
      reportProgress(
        `Line ${lineNumber}: ${email} left the domain or was removed, and is not added again`,
      );
    } else if (name) {
      const team =
        teamsByName.get(name.toLowerCase()) ??
        Team.build({ domainId, name, managerIds: [], memberIds: [] });
      teamsByName.set(name.toLowerCase(), team);
      addToTeam(team, membership);
    }
  }
  for (const team of teamsByName.values()) {
    await team.save();
  }
  return {
    addedCount: memberships.length - previousCount,
    createdTeamCount: teamsByName.size - previousTeamCount,
  };
}
