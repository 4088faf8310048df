import type { Role } from '../../database/models/membership.js';
import type { DomainPermissions } from './domains.schemas.js';

export function isAdmin({ role }: { role: Role }): boolean {
  return role === 'admin';
}

export function isManagerOrAdmin({ role }: { role: Role }): boolean {
  return role === 'manager' || role === 'admin';
}

export function getDomainPermissions(membership: { role: Role }): DomainPermissions {
  return {
    canAdminister: isAdmin(membership),
    canAssignTasks: isManagerOrAdmin(membership),
    canReviewClaims: isManagerOrAdmin(membership),
    canViewTeamStats: isManagerOrAdmin(membership),
  };
}
