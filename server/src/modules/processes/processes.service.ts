import { isDeepStrictEqual } from 'node:util';
import { Op, type WhereOptions } from 'sequelize';
import { executeStatement } from '../../database/connection.js';
import { ProcessInstance, type ProcessRow } from '../../database/models/process-instance.js';
import { ProcessTemplate } from '../../database/models/process-template.js';
import { buildSearchCondition } from '../../database/text-search.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, requireRecord } from '../../http/errors.js';
import { findPage, NEWEST_FIRST, type Page, type PageOrder } from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { parseAnswers } from './process-answers.js';
import { notifyApprovers } from './process-notifications.js';
import { insertInstance } from './process-transitions.js';
import {
  buildVisibleProcessScope,
  buildWaitingProcessScope,
  canCancelProcess,
  canReassignStep,
} from './processes.policy.js';
import type {
  ListProcessesQuery,
  ProcessResponse,
  StartProcessInput,
} from './processes.schemas.js';
import { findDecidableIds } from './step-approvers.js';

const WAITING_ORDER: PageOrder = {
  direction: 'ASC',
  keys: { waitingSince: instantInputSchema, id: idSchema },
};

function buildResponse(
  membership: CallerMembership,
  instance: ProcessRow,
  decidableIds: Set<string>,
): ProcessResponse {
  return {
    ...instance,
    permissions: {
      canDecide: decidableIds.has(instance.id),
      canCancel: canCancelProcess(membership, instance),
      canReassign: canReassignStep(membership),
    },
  };
}

/** Serializes any number of plain rows with at most one query. */
async function serializeProcesses(
  membership: CallerMembership,
  instances: ProcessRow[],
): Promise<ProcessResponse[]> {
  const decidableIds = await findDecidableIds(membership, instances);
  return instances.map((instance) => buildResponse(membership, instance, decidableIds));
}

export async function serializeProcess(
  membership: CallerMembership,
  instance: ProcessInstance,
): Promise<ProcessResponse> {
  return buildResponse(membership, instance.get(), await findDecidableIds(membership, [instance]));
}

export async function findProcess(
  membership: CallerMembership,
  processId: string,
): Promise<ProcessInstance> {
  const where = { [Op.and]: [{ id: processId }, buildVisibleProcessScope(membership)] };
  return requireRecord(await ProcessInstance.findOne({ where }), `Process ${processId}`);
}

export async function findProcessForUpdate(
  membership: CallerMembership,
  processId: string,
): Promise<ProcessInstance> {
  // The lock has its own statement, so that the visibility check sees what its last holder wrote.
  await executeStatement(
    'SELECT 1 FROM process_instances WHERE domain_id = $domainId AND id = $processId FOR UPDATE',
    { domainId: membership.domainId, processId },
  );
  return findProcess(membership, processId);
}

function buildFilterScope(
  membership: CallerMembership,
  filter: ListProcessesQuery['filter'],
): WhereOptions<ProcessRow> {
  switch (filter) {
    case 'waiting':
      return buildWaitingProcessScope(membership);
    case 'started':
      return { domainId: membership.domainId, startedBy: membership.userId };
    case 'all':
      return buildVisibleProcessScope(membership);
  }
}

export async function listProcesses(
  membership: CallerMembership,
  query: ListProcessesQuery,
): Promise<Page<ProcessResponse>> {
  const page = await findPage(ProcessInstance, {
    where: {
      [Op.and]: [buildFilterScope(membership, query.filter), buildSearchCondition(query.q)],
    },
    order: query.filter === 'waiting' ? WAITING_ORDER : NEWEST_FIRST,
    page: query,
  });
  return { ...page, items: await serializeProcesses(membership, page.items) };
}

export async function getProcess(
  membership: CallerMembership,
  processId: string,
): Promise<ProcessResponse> {
  return serializeProcess(membership, await findProcess(membership, processId));
}

export async function startProcess(
  membership: CallerMembership,
  { id, templateId, data, expectedFields }: StartProcessInput,
): Promise<ProcessResponse> {
  const template = await ProcessTemplate.findOne({
    where: { domainId: membership.domainId, id: templateId, isArchived: false },
    raw: true,
  });
  if (!template) {
    throw new ApiError(
      422,
      'template_unknown',
      `templateId (${templateId}) is not an active template of domain ${membership.domainId}`,
    );
  }
  if (expectedFields && !isDeepStrictEqual(expectedFields, template.fields)) {
    throw new ApiError(
      409,
      'template_changed',
      `expectedFields differs from the fields of template ${templateId}`,
    );
  }

  const instance = await insertInstance(template, {
    id,
    startedBy: membership.userId,
    data: parseAnswers(template.fields, data),
  });
  await notifyApprovers(membership, instance);
  return serializeProcess(membership, instance);
}
