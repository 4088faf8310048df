import { buildCommentCreate, type Comment } from '../comments';
import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { HistoryEntry, Process } from './process-queries';
import type { ProcessTemplate } from './template-queries';

type Transition = Pick<HistoryEntry, 'type'> &
  Partial<Pick<HistoryEntry, 'comment' | 'approverId'>>;

const PROCESS_PATH = '/domains/{domainId}/processes/{processId}';
const STARTER_PERMISSIONS: Process['permissions'] = {
  canDecide: false,
  canCancel: true,
  canReassign: false,
};

function getProcessPath(process: Process): { domainId: string; processId: string } {
  return { domainId: process.domainId, processId: process.id };
}

function getTransitionChanges(
  { steps, currentStep, permissions }: Process,
  { type, actorId, approverId, createdAt }: HistoryEntry,
): Partial<Process> {
  if (type === 'reassigned') {
    return {
      steps: steps.map((step) => (step.order === currentStep ? { ...step, approverId } : step)),
      permissions: { ...permissions, canDecide: approverId === actorId },
    };
  }
  const hasNextStep = type === 'approved' && currentStep < steps.length;
  return {
    ...(hasNextStep
      ? { currentStep: currentStep + 1, waitingSince: createdAt }
      : { status: type, waitingSince: null }),
    // Only the server's response says whether the user also decides the next step.
    permissions: { ...permissions, canDecide: false },
  };
}

function buildTransitionFields(
  { userId }: DomainScope,
  process: Process,
  { type, comment = null, approverId = null }: Transition,
): Omit<Write<Process>, 'op' | 'request'> {
  const createdAt = new Date().toISOString();
  const entry = {
    type,
    comment,
    approverId,
    createdAt,
    step: process.currentStep,
    actorId: userId,
  };
  return {
    effect: 'update',
    title: process.name,
    subtitle: comment ?? undefined,
    record: process,
    patch: { ...getTransitionChanges(process, entry), history: [...process.history, entry] },
  };
}

export function buildProcessCreate(
  { domainId, userId }: DomainScope,
  { id: templateId, name, icon, fields, steps }: ProcessTemplate,
  input: Pick<Process, 'id' | 'data'>,
): Write<Process> {
  const now = new Date().toISOString();
  return {
    op: 'process.create',
    effect: 'create',
    title: name,
    record: {
      ...input,
      domainId,
      templateId,
      name,
      icon,
      fields,
      steps,
      history: [],
      currentStep: 1,
      status: 'running',
      startedBy: userId,
      commentCount: 0,
      waitingSince: now,
      createdAt: now,
      updatedAt: now,
      permissions: STARTER_PERMISSIONS,
    },
    referencedIds: [templateId],
    supersededOps: ['process.cancel'],
    request: buildRequest('post', '/domains/{domainId}/processes', {
      path: { domainId },
      body: { ...input, templateId, expectedFields: fields },
    }),
  };
}

export function buildStepDecision(
  scope: DomainScope,
  process: Process,
  decision: 'approve' | 'reject',
  comment: string | null,
): Write<Process> {
  const type = decision === 'approve' ? 'approved' : 'rejected';
  return {
    ...buildTransitionFields(scope, process, { type, comment }),
    op: `process.${decision}`,
    request: buildRequest('post', `${PROCESS_PATH}/${decision}`, {
      path: getProcessPath(process),
      body: { expectedStep: process.currentStep, comment },
    }),
  };
}

export function buildStepReassign(
  scope: DomainScope,
  process: Process,
  approverId: string,
): Write<Process> {
  return {
    ...buildTransitionFields(scope, process, { type: 'reassigned', approverId }),
    op: 'process.reassign',
    request: buildRequest('post', `${PROCESS_PATH}/reassign`, {
      path: getProcessPath(process),
      body: { expectedStep: process.currentStep, approverId },
    }),
  };
}

export function buildProcessCancel(scope: DomainScope, process: Process): Write<Process> {
  return {
    ...buildTransitionFields(scope, process, { type: 'cancelled' }),
    op: 'process.cancel',
    request: buildRequest('post', `${PROCESS_PATH}/cancel`, { path: getProcessPath(process) }),
  };
}

export function buildProcessCommentCreate(
  scope: DomainScope,
  process: Process,
  body: string,
): Write<Comment> {
  const path = getProcessPath(process);
  return buildCommentCreate(scope, {
    parentType: 'process',
    parentId: process.id,
    parentTitle: process.name,
    body,
    buildCreateRequest: (input) =>
      buildRequest('post', `${PROCESS_PATH}/comments`, { path, body: input }),
  });
}
