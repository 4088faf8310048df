import { randomUUID } from 'node:crypto';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed, assertWithinLimit } from '../../http/errors.js';
import { LIMITS } from '../../limits.js';
import { attachFile, detachFiles } from '../files/file-references.js';
import { canEditTask } from './tasks.policy.js';
import type { AddAttachmentInput, TaskResponse } from './tasks.schemas.js';
import { findTaskForUpdate, serializeTask } from './tasks.service.js';

export async function addTaskAttachment(
  membership: CallerMembership,
  taskId: string,
  { id = randomUUID(), storageKey }: AddAttachmentInput,
): Promise<TaskResponse> {
  const task = await findTaskForUpdate(membership, taskId);
  assertAllowed(canEditTask(membership, task), `attach a file to task ${taskId}`);
  assertWithinLimit('attachments', task.attachments.length + 1, LIMITS.attachmentCount);
  if (task.attachments.some((attachment) => attachment.id === id)) {
    throw new ApiError(409, 'id_conflict', `Task ${taskId} already has attachment ${id}`);
  }

  const file = await attachFile(membership, { recordType: 'task', recordId: taskId }, storageKey);
  await task.update({
    attachments: [...task.attachments, { ...file, id, uploadedBy: membership.userId }],
  });
  return serializeTask(membership, task.get());
}

export async function deleteTaskAttachment(
  membership: CallerMembership,
  taskId: string,
  attachmentId: string,
): Promise<TaskResponse> {
  const task = await findTaskForUpdate(membership, taskId);
  assertAllowed(canEditTask(membership, task), `remove an attachment of task ${taskId}`);

  const attachments = task.attachments.filter(({ id }) => id !== attachmentId);
  await detachFiles(
    { recordType: 'task', recordId: taskId },
    attachments.map(({ storageKey }) => storageKey),
  );
  await task.update({ attachments });
  return serializeTask(membership, task.get());
}
