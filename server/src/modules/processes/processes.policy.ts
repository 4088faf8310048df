import { literal, Op, type WhereOptions } from 'sequelize';
import { escapeValue } from '../../database/connection.js';
import type { ProcessRow } from '../../database/models/process-instance.js';
import type { CallerMembership } from '../../http/authentication.js';
import { isAdmin } from '../domains/domains.policy.js';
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

/** The instances that are waiting for the caller's decision. */
export function buildWaitingProcessScope(membership: CallerMembership): WhereOptions<ProcessRow> {
  return { [Op.and]: [literal(buildWaitingSql(membership))] };
}

/** The instances that the caller can see: as an admin, the starter, or a past or current approver. */
export function buildVisibleProcessScope(membership: CallerMembership): WhereOptions<ProcessRow> {
  const { domainId } = membership;
  if (isAdmin(membership)) {
    return { domainId };
  }
  const userId = escapeValue(membership.userId);
  // Each part of a union uses its own index, where OR would scan the domain's instances.
  const visibleIds = literal(`(
    SELECT id FROM process_instances WHERE domain_id = ${escapeValue(domainId)} AND started_by = ${userId}
    UNION ALL SELECT process_id FROM process_past_approvers WHERE user_id = ${userId}
    UNION ALL SELECT id FROM process_instances WHERE ${buildWaitingSql(membership)})`);
  return { domainId, id: { [Op.in]: visibleIds } };
}
