import { selectRows } from '../../database/connection.js';
import type { NotificationType } from '../../database/models/notification.js';
import { ProcessInstance, type ProcessRow } from '../../database/models/process-instance.js';
import { findCommenterIds } from '../comments/comments.service.js';
import { findAdminIds } from '../members/active-members.js';
import { notifyUsers, type Actor } from '../notifications/notify-users.js';
import { findApproverIds } from './step-approvers.js';

// Someone who commented as an admin or as a reviewer loses access when their role changes.
async function findCommenterIdsWithAccess({ id, domainId }: ProcessRow): Promise<string[]> {
  const commenterIds = await findCommenterIds({ parentType: 'process', parentId: id });
  const rows = await selectRows<{ userId: string }>(
    `SELECT user_id AS "userId" FROM memberships
     WHERE domain_id = $domainId AND user_id = ANY($commenterIds) AND role = 'admin'
     UNION
     SELECT user_id FROM process_past_approvers WHERE user_id = ANY($commenterIds) AND process_id = $id`,
    { id, domainId, commenterIds },
  );
  return rows.map((row) => row.userId);
}

export function notifyParticipants(
  actor: Actor,
  instance: ProcessRow,
  type: Extract<NotificationType, `process_${string}`>,
  userIds: string[],
): Promise<void> {
  return notifyUsers(actor, { type, userIds, recordId: instance.id, title: instance.name });
}

async function requestReassignment(formerApprover: Actor, instances: ProcessRow[]): Promise<void> {
  const adminIds = await findAdminIds(formerApprover.domainId);
  for (const instance of instances) {
    await notifyParticipants(formerApprover, instance, 'process_approver_left', adminIds);
  }
}

/** Notifies the approvers of the current step, or the admins if its named approver has left. */
export async function notifyApprovers(actor: Actor, instance: ProcessRow): Promise<void> {
  const approverIds = await findApproverIds(instance);
  const namedApproverId = instance.steps[instance.currentStep - 1]?.approverId;
  if (approverIds.length === 0 && namedApproverId) {
    await requestReassignment({ domainId: instance.domainId, userId: namedApproverId }, [instance]);
  } else {
    await notifyParticipants(actor, instance, 'process_waiting', approverIds);
  }
}

/** Tells the admins of the processes that wait for someone who has lost access to the domain. */
export async function reportStalledProcesses(domainId: string, userId: string): Promise<void> {
  const instances = await ProcessInstance.findAll({
    where: { domainId, status: 'running', approverKey: userId },
    raw: true,
  });
  await requestReassignment({ domainId, userId }, instances);
}

export async function notifyOfComment(actor: Actor, instance: ProcessRow): Promise<void> {
  await notifyParticipants(actor, instance, 'process_commented', [
    instance.startedBy,
    ...(await findApproverIds(instance)),
    ...(await findCommenterIdsWithAccess(instance)),
  ]);
}
