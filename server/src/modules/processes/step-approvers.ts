import { escapeValue, executeStatement, selectRows } from '../../database/connection.js';
import type { ProcessRow } from '../../database/models/process-instance.js';
import type { CallerMembership } from '../../http/authentication.js';

// The `step_approvers` view holds the one definition of who decides a step.

const CURRENT_APPROVERS_SQL = `
  FROM step_approvers
  WHERE domain_id = $domainId AND started_by = $startedBy AND approver_key = $approverKey`;

/** The ids of those who can decide the instance's current step. */
export async function findApproverIds({
  domainId,
  startedBy,
  approverKey,
}: ProcessRow): Promise<string[]> {
  const rows = await selectRows<{ approverId: string }>(
    `SELECT approver_id AS "approverId" ${CURRENT_APPROVERS_SQL}`,
    { domainId, startedBy, approverKey },
  );
  return rows.map((row) => row.approverId);
}

/** Keeps the instance visible to its current approvers once their step is over. */
export function recordPastApprovers({
  id,
  domainId,
  startedBy,
  approverKey,
}: ProcessRow): Promise<void> {
  return executeStatement(
    `INSERT INTO process_past_approvers (user_id, process_id)
     SELECT approver_id, $id ${CURRENT_APPROVERS_SQL} ON CONFLICT DO NOTHING`,
    { id, domainId, startedBy, approverKey },
  );
}

/** The ids of those `instances` whose current step the caller can decide. It runs at most one query. */
export async function findDecidableIds(
  { domainId, userId }: CallerMembership,
  instances: ProcessRow[],
): Promise<Set<string>> {
  const runningInstances = instances.filter(({ status }) => status === 'running');
  if (runningInstances.length === 0) {
    return new Set();
  }
  const callerSteps = await selectRows<Pick<ProcessRow, 'startedBy' | 'approverKey'>>(
    `SELECT started_by AS "startedBy", approver_key AS "approverKey" FROM step_approvers
     WHERE domain_id = $domainId AND approver_id = $userId AND started_by = ANY($starterIds)`,
    { domainId, userId, starterIds: runningInstances.map(({ startedBy }) => startedBy) },
  );
  const decidableInstances = runningInstances.filter(({ startedBy, approverKey }) =>
    callerSteps.some((step) => step.startedBy === startedBy && step.approverKey === approverKey),
  );
  return new Set(decidableInstances.map(({ id }) => id));
}

/** An SQL condition on `process_instances`: the caller can decide the current step. */
export function buildWaitingSql(membership: CallerMembership): string {
  const domainId = escapeValue(membership.domainId);
  return `domain_id = ${domainId} AND status = 'running' AND (started_by, approver_key) IN (
    SELECT started_by, approver_key FROM step_approvers
    WHERE domain_id = ${domainId} AND approver_id = ${escapeValue(membership.userId)})`;
}
