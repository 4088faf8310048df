import type { ChecklistItem } from '../../database/models/task.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed, assertWithinLimit, requireRecord } from '../../http/errors.js';
import { LIMITS } from '../../limits.js';
import { canEditTask } from './tasks.policy.js';
import type { TaskResponse, UpdateChecklistItemInput } from './tasks.schemas.js';
import { findTaskForUpdate, serializeTask } from './tasks.service.js';

async function changeChecklist(
  membership: CallerMembership,
  taskId: string,
  buildChecklist: (checklist: ChecklistItem[]) => ChecklistItem[],
): Promise<TaskResponse> {
  const task = await findTaskForUpdate(membership, taskId);
  assertAllowed(canEditTask(membership, task), `edit the checklist of task ${taskId}`);
  const checklist = buildChecklist(task.checklist);
  assertWithinLimit('checklist', checklist.length, LIMITS.checklistItemCount);

  await task.update({ checklist });
  return serializeTask(membership, task.get());
}

function upsertItem(checklist: ChecklistItem[], item: ChecklistItem): ChecklistItem[] {
  const index = checklist.findIndex(({ id }) => id === item.id);
  return index === -1 ? [...checklist, item] : checklist.with(index, item);
}

export function putChecklistItem(
  membership: CallerMembership,
  taskId: string,
  item: ChecklistItem,
): Promise<TaskResponse> {
  return changeChecklist(membership, taskId, (checklist) => upsertItem(checklist, item));
}

export function updateChecklistItem(
  membership: CallerMembership,
  taskId: string,
  itemId: string,
  input: UpdateChecklistItemInput,
): Promise<TaskResponse> {
  return changeChecklist(membership, taskId, (checklist) => {
    const item = requireRecord(
      checklist.find(({ id }) => id === itemId),
      `Checklist item ${itemId}`,
    );
    return upsertItem(checklist, { ...item, ...input });
  });
}

export function deleteChecklistItem(
  membership: CallerMembership,
  taskId: string,
  itemId: string,
): Promise<TaskResponse> {
  return changeChecklist(membership, taskId, (checklist) =>
    checklist.filter(({ id }) => id !== itemId),
  );
}
