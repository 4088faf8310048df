import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { t } from 'i18next';
import type { HistoryEntry, Process } from '../../api/processes/process-queries';
import type { ProcessStep } from '../../api/processes/template-queries';
import type { TimelineEntry } from '../../components/Timeline';
import type { DirectoryLookup } from '../../contexts/domain';
import { formatTimestamp, parseDate } from '../../i18n/format-dates';
import { joinCaption } from '../../utils/text';

const CURRENT_STEP_STATES: Record<Process['status'], TimelineEntry['state']> = {
  running: 'current',
  approved: 'done',
  rejected: 'rejected',
  cancelled: 'cancelled',
};

interface TimelineContext {
  directory: DirectoryLookup;
  userId: string;
  now: Date;
  /** The server refused to start the process, so no step is waiting. */
  isStartRefused?: boolean;
}

export function hasApproverLeft({ approverId }: ProcessStep, directory: DirectoryLookup): boolean {
  return approverId !== null && directory.findMember(approverId)?.active === false;
}

/** Whether the process is waiting for someone who is no longer a member. */
export function isAwaitingReassignment(process: Process, directory: DirectoryLookup): boolean {
  const step = process.steps[process.currentStep - 1];
  return process.status === 'running' && step !== undefined && hasApproverLeft(step, directory);
}

export function describeApprover(
  step: ProcessStep,
  directory: DirectoryLookup,
  { isOwnProcess = false } = {},
): string {
  if (step.approverId !== null) {
    const name = directory.getMemberName(step.approverId);
    return hasApproverLeft(step, directory) ? t('processes.formerMember', { name }) : name;
  }
  return step.approverRole === 'manager' && isOwnProcess
    ? t('processes.ownManager')
    : t(`processes.roles.${step.approverRole}`);
}

function describeCurrentApprover(
  process: Process,
  step: ProcessStep,
  directory: DirectoryLookup,
): string {
  if (process.permissions.canDecide) {
    return t('processes.waitingFor.you');
  }
  return step.approverId === null
    ? t(`processes.waitingFor.${step.approverRole}`)
    : t('processes.waitingFor.person', { name: describeApprover(step, directory) });
}

/** "2 days", "5 h", or nothing during the first hour. */
function formatWaitingTime(waitingSince: Date, now: Date): string | undefined {
  const dayCount = differenceInDays(now, waitingSince);
  const hourCount = differenceInHours(now, waitingSince);
  if (dayCount > 0) {
    return t('processes.waitingDays', { count: dayCount });
  }
  return hourCount > 0 ? t('processes.waitingHours', { count: hourCount }) : undefined;
}

function describeHistoryEntry(
  { type, actorId, approverId, createdAt }: HistoryEntry,
  { directory, now }: TimelineContext,
): string {
  const name = directory.getMemberName(actorId);
  const approverName = approverId && directory.getMemberName(approverId);
  const eventName = type === 'reassigned' && approverId === actorId ? 'takenOver' : type;
  return joinCaption(
    t(`processes.history.${eventName}`, { name, approverName }),
    formatTimestamp(createdAt, now),
  );
}

function describeStep(
  process: Process,
  step: ProcessStep,
  context: TimelineContext,
): Omit<TimelineEntry, 'key' | 'title'> {
  const { status, currentStep, startedBy, waitingSince } = process;
  const { directory, userId, now, isStartRefused } = context;
  if (isStartRefused || step.order > currentStep) {
    const approver = describeApprover(step, directory, { isOwnProcess: startedBy === userId });
    return {
      state: 'upcoming',
      caption: status === 'running' ? approver : t('processes.notReached'),
    };
  }

  const isCurrent = step.order === currentStep;
  const history = process.history.filter((entry) => entry.step === step.order);
  const lines = history.map((entry) => describeHistoryEntry(entry, context));
  if (isCurrent && waitingSince !== null) {
    const waitingTime = formatWaitingTime(parseDate(waitingSince), now);
    lines.push(joinCaption(describeCurrentApprover(process, step, directory), waitingTime));
  }
  return {
    state: isCurrent ? CURRENT_STEP_STATES[status] : 'done',
    caption: lines.join('\n'),
    quote: history.at(-1)?.comment,
  };
}

export function buildStepTimeline(process: Process, context: TimelineContext): TimelineEntry[] {
  return process.steps.map((step) => ({
    key: String(step.order),
    title: step.name,
    ...describeStep(process, step, context),
  }));
}
