import { literal, Op, type WhereOptions } from 'sequelize';
import { escapeValue } from '../../database/connection.js';
import type { ProcessRow } from '../../database/models/process-instance.js';
import type { CallerMembership } from '../../http/authentication.js';
import { isAdmin, isManagerOrAdmin } from '../domains/domains.policy.js';
import { buildWaitingSql } from './step-approvers.js';

export function canEditTemplates(membership: CallerMembership): boolean {
  return isAdmin(membership);
}

export function canCancelProcess(membership: CallerMembership, instance: ProcessRow): boolean {
  return instance.startedBy === membership.userId || isAdmin(membership);
}

export function canReassignStep(membership: CallerMembership): boolean {
  return isAdmin(membership);
}

/**
 * The domain's instances that match any of the SQL `conditions`. The role selects only the query
 * plan, since PostgreSQL cannot estimate how many instances match.
 */
function buildScope(membership: CallerMembership, conditions: string[]): WhereOptions<ProcessRow> {
  const { domainId } = membership;
  if (isManagerOrAdmin(membership)) {
    // Many match, so a scan in list order fills a page early. IS TRUE keeps IN from becoming a join.
    return { domainId, [Op.and]: [literal(`(${conditions.join(' OR ')}) IS TRUE`)] };
  }
  // Few match, so each condition is looked up in its own index.
  const queries = conditions.map(
    (condition) =>
      `SELECT id FROM process_instances WHERE domain_id = ${escapeValue(domainId)} AND ${condition}`,
  );
  return { domainId, id: { [Op.in]: literal(`(${queries.join(' UNION ALL ')})`) } };
}

/** The instances that are waiting for the caller's decision. */
export function buildWaitingProcessScope(membership: CallerMembership): WhereOptions<ProcessRow> {
  return { status: 'running', [Op.and]: buildScope(membership, [buildWaitingSql(membership)]) };
}

/** The instances that the caller can see: as an admin, the starter, or a past or current approver. */
export function buildVisibleProcessScope(membership: CallerMembership): WhereOptions<ProcessRow> {
  if (isAdmin(membership)) {
    return { domainId: membership.domainId };
  }
  const userId = escapeValue(membership.userId);
  return buildScope(membership, [
    `started_by = ${userId}`,
    `id IN (SELECT process_id FROM process_past_approvers WHERE user_id = ${userId})`,
    buildWaitingSql(membership),
  ]);
}
