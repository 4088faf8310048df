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
    dueAt: z.string().nullable(),
    priority: z.enum(TASK_PRIORITIES),
    status: z.enum(TASK_STATUSES),
    checklist: z
      .array(checklistItemSchema)
      .transform((items) => items.filter((item) => item.text !== '')),
  });
}

export function getNewTaskValues(assigneeId: string): TaskFormValues {
  return {
    id: randomUUID(),
    title: '',
    description: '',
    assigneeId,
    dueAt: null,
    priority: 'normal',
    status: 'todo',
    checklist: [],
  };
}

export function getTaskValues({
  id,
  title,
  description,
  assigneeId,
  dueAt,
  priority,
  status,
  checklist,
}: Task): TaskFormValues {
  return {
    id,
    title,
    description: description ?? '',
    assigneeId,
    dueAt,
    priority,
    status,
    checklist,
  };
}
