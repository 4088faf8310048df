import type { TeamRow } from '../../database/models/team.js';
import type { CallerMembership } from '../../http/authentication.js';
import { isAdmin } from '../domains/domains.policy.js';

export function canViewTeam(membership: CallerMembership, team: TeamRow): boolean {
  return isAdmin(membership) || team.managerIds.includes(membership.userId);
}
