import {
  ProcessInstance,
  type HistoryEntry,
  type ProcessRow,
} from '../../database/models/process-instance.js';
import type { ProcessTemplateRow } from '../../database/models/process-template.js';
import { recordPastApprovers } from './step-approvers.js';

type NewInstance = Pick<ProcessRow, 'startedBy' | 'data'> &
  Partial<Pick<ProcessRow, 'id' | 'createdAt'>>;

type Transition = Pick<HistoryEntry, 'type' | 'actorId'> &
  Partial<Pick<HistoryEntry, 'comment' | 'approverId' | 'createdAt'>>;

/** Creates an instance at step 1, with its own copy of the template's fields and steps. */
export function insertInstance(
  { id: templateId, domainId, name, icon, fields, steps }: ProcessTemplateRow,
  { createdAt = new Date(), ...newInstance }: NewInstance,
): Promise<ProcessInstance> {
  return ProcessInstance.create({
    ...newInstance,
    templateId,
    domainId,
    name,
    icon,
    fields,
    steps,
    status: 'running',
    currentStep: 1,
    waitingSince: createdAt,
    createdAt,
  });
}

function buildChanges(
  { steps, currentStep }: ProcessRow,
  { type, approverId, createdAt }: HistoryEntry,
): Partial<ProcessRow> {
  if (type === 'reassigned') {
    return {
      steps: steps.map((step) => (step.order === currentStep ? { ...step, approverId } : step)),
    };
  }
  if (type === 'approved' && currentStep < steps.length) {
    return { currentStep: currentStep + 1, waitingSince: new Date(createdAt) };
  }
  return { status: type, waitingSince: null };
}

/** Applies a transition to the current step of a running instance, and adds it to the history. */
export async function applyTransition(
  instance: ProcessInstance,
  transition: Transition,
): Promise<void> {
  const entry: HistoryEntry = {
    step: instance.currentStep,
    comment: null,
    approverId: null,
    createdAt: new Date().toISOString(),
    ...transition,
  };
  await recordPastApprovers(instance);
  // `returning` reads back the generated `approverKey`.
  await instance.update(
    { ...buildChanges(instance, entry), history: [...instance.history, entry] },
    { returning: true },
  );
}
