import type { ProcessInstance } from '../../database/models/process-instance.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed, createTransitionError } from '../../http/errors.js';
import { requireActiveMembers } from '../members/active-members.js';
import { notifyApprovers, notifyParticipants } from './process-notifications.js';
import { applyTransition } from './process-transitions.js';
import { canCancelProcess, canReassignStep } from './processes.policy.js';
import type { DecideStepInput, ProcessResponse, ReassignStepInput } from './processes.schemas.js';
import { findProcessForUpdate, serializeProcess } from './processes.service.js';
import { findApproverIds, findDecidableIds } from './step-approvers.js';

function assertRunning({ id, status }: ProcessInstance): void {
  if (status !== 'running') {
    throw createTransitionError(`Process ${id} is ${status}, not running`);
  }
}

function assertStepWaiting(
  { id, status, currentStep }: ProcessInstance,
  expectedStep: number,
): void {
  if (status !== 'running' || currentStep !== expectedStep) {
    throw new ApiError(
      409,
      'stale_decision',
      `expectedStep (${expectedStep}) is not waiting: process ${id} is ${status} at step ${currentStep}`,
    );
  }
}

async function findProcessForDecision(
  membership: CallerMembership,
  processId: string,
  expectedStep: number,
): Promise<ProcessInstance> {
  const instance = await findProcessForUpdate(membership, processId);
  // The step is checked first, so that the approver of an earlier step learns that it was decided.
  assertStepWaiting(instance, expectedStep);
  const decidableIds = await findDecidableIds(membership, [instance]);
  assertAllowed(decidableIds.has(processId), `decide step ${expectedStep} of process ${processId}`);
  return instance;
}

export async function approveStep(
  membership: CallerMembership,
  processId: string,
  { expectedStep, comment }: DecideStepInput,
): Promise<ProcessResponse> {
  const instance = await findProcessForDecision(membership, processId, expectedStep);

  await applyTransition(instance, {
    type: 'approved',
    actorId: membership.userId,
    comment: comment || null,
  });
  if (instance.status === 'running') {
    await notifyParticipants(membership, instance, 'process_step_approved', [instance.startedBy]);
    await notifyApprovers(membership, instance);
  } else {
    await notifyParticipants(membership, instance, 'process_approved', [instance.startedBy]);
  }
  return serializeProcess(membership, instance);
}

export async function rejectStep(
  membership: CallerMembership,
  processId: string,
  { expectedStep, comment }: DecideStepInput,
): Promise<ProcessResponse> {
  const instance = await findProcessForDecision(membership, processId, expectedStep);
  if (!comment) {
    throw new ApiError(
      422,
      'comment_required',
      `Rejecting process ${processId} requires a comment`,
    );
  }

  await applyTransition(instance, { type: 'rejected', actorId: membership.userId, comment });
  await notifyParticipants(membership, instance, 'process_rejected', [instance.startedBy]);
  return serializeProcess(membership, instance);
}

export async function cancelProcess(
  membership: CallerMembership,
  processId: string,
): Promise<ProcessResponse> {
  const instance = await findProcessForUpdate(membership, processId);
  assertAllowed(canCancelProcess(membership, instance), `cancel process ${processId}`);
  assertRunning(instance);

  const userIds = [instance.startedBy, ...(await findApproverIds(instance))];
  await applyTransition(instance, { type: 'cancelled', actorId: membership.userId });
  await notifyParticipants(membership, instance, 'process_cancelled', userIds);
  return serializeProcess(membership, instance);
}

export async function reassignStep(
  membership: CallerMembership,
  processId: string,
  { approverId, expectedStep }: ReassignStepInput,
): Promise<ProcessResponse> {
  const instance = await findProcessForUpdate(membership, processId);
  assertAllowed(canReassignStep(membership), `reassign process ${processId}`);
  assertRunning(instance);
  assertStepWaiting(instance, expectedStep ?? instance.currentStep);
  await requireActiveMembers(membership.domainId, [approverId]);

  if (instance.approverKey !== approverId) {
    await applyTransition(instance, { type: 'reassigned', actorId: membership.userId, approverId });
    await notifyApprovers(membership, instance);
  }
  return serializeProcess(membership, instance);
}
