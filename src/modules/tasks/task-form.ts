import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { TASK_PRIORITIES, TASK_STATUSES, type Task } from '../../api/tasks/task-queries';
import type { TaskInput } from '../../api/tasks/task-writes';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../components/forms/text-schemas';

export type TaskFormValues = TaskInput & { description: string };
export type TaskPrefill = Partial<Omit<TaskFormValues, 'id'>>;

export function createChecklistTextSchema(): z.ZodString {
  return createRequiredTextSchema(LIMITS.titleLength, t('tasks.checklist.textRequired'));
}

export function createTaskFormSchema(): z.ZodType<TaskInput, TaskFormValues> {
  const checklistItemSchema = z.object({
    id: z.string(),
    text: createTextSchema(LIMITS.titleLength),
    done: z.boolean(),
  });
  return z.object({
    id: z.string(),
    title: createRequiredTextSchema(LIMITS.titleLength, t('tasks.titleRequired')),
    description: createOptionalTextSchema(LIMITS.longTextLength),
    assigneeId: z.string().nullable(),
    ticketId: z.string().nullable(),
    dueAt: z.string().nullable(),
    priority: z.enum(TASK_PRIORITIES),
    status: z.enum(TASK_STATUSES),
    checklist: z
      .array(checklistItemSchema)
      .transform((items) => items.filter((item) => item.text !== '')),
  });
}

export function getNewTaskValues(userId: string, prefill?: TaskPrefill): TaskFormValues {
  return {
    id: randomUUID(),
    title: '',
    description: '',
    assigneeId: userId,
    ticketId: null,
    dueAt: null,
    priority: 'normal',
    status: 'todo',
    checklist: [],
    ...prefill,
  };
}

export function getTaskValues(task: Task): TaskFormValues {
  return { ...task, description: task.description ?? '' };
}
