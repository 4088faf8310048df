import { literal, Op, type WhereOptions } from 'sequelize';
import { escapeValue } from '../../database/connection.js';
import type { TaskRow } from '../../database/models/task.js';
import type { CallerMembership } from '../../http/authentication.js';
import { getDomainPermissions, isAdmin, isManagerOrAdmin } from '../domains/domains.policy.js';

export function canDeleteTask(membership: CallerMembership, task: TaskRow): boolean {
  return task.creatorId === membership.userId || isManagerOrAdmin(membership);
}

export function canEditTask(membership: CallerMembership, task: TaskRow): boolean {
  return task.assigneeId === membership.userId || canDeleteTask(membership, task);
}

/** Any member may assign an open, unassigned task to themselves. */
export function canTakeTask(task: TaskRow): boolean {
  return task.assigneeId === null && task.closedAt === null;
}

export function canAssignUser(membership: CallerMembership, assigneeId: string): boolean {
  return assigneeId === membership.userId || getDomainPermissions(membership).canAssignTasks;
}

/** The tasks under the Team, Overdue and Done filters. Members can still read any task by id. */
export function buildTeamScope(membership: CallerMembership): WhereOptions<TaskRow> {
  if (isAdmin(membership) || membership.teamIds.length === 0) {
    return {};
  }
  const teamIds = membership.teamIds.map(escapeValue).join(', ');
  const teammateIds = literal(
    `(SELECT unnest(manager_ids || member_ids) FROM teams WHERE id IN (${teamIds}))`,
  );
  return {
    [Op.or]: [
      { creatorId: membership.userId },
      { assigneeId: null },
      { assigneeId: { [Op.in]: teammateIds } },
    ],
  };
}
