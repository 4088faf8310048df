import { Transaction, type FindOptions } from 'sequelize';
import {
  ProcessTemplate,
  type ProcessStep,
  type ProcessTemplateRow,
} from '../../database/models/process-template.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed, requireRecord } from '../../http/errors.js';
import { findPage, mapPage, OLDEST_FIRST, type Page } from '../../http/pagination.js';
import { requireActiveMembers } from '../members/active-members.js';
import type {
  CreateTemplateInput,
  ListTemplatesQuery,
  TemplateResponse,
  UpdateTemplateInput,
} from './process-templates.schemas.js';
import { canEditTemplates } from './processes.policy.js';

function serializeTemplate(
  membership: CallerMembership,
  template: ProcessTemplateRow,
): TemplateResponse {
  return { ...template, permissions: { canEdit: canEditTemplates(membership) } };
}

async function findTemplate(
  { domainId }: CallerMembership,
  templateId: string,
  options: FindOptions,
): Promise<ProcessTemplate> {
  return requireRecord(
    await ProcessTemplate.findOne({ ...options, where: { domainId, id: templateId } }),
    `Process template ${templateId}`,
  );
}

function getNamedApproverIds(steps: ProcessStep[]): string[] {
  return steps.flatMap(({ approverId }) => approverId ?? []);
}

export async function listTemplates(
  membership: CallerMembership,
  query: ListTemplatesQuery,
): Promise<Page<TemplateResponse>> {
  const { domainId } = membership;
  const where = query.includeArchived ? { domainId } : { domainId, isArchived: false };
  const page = await findPage(ProcessTemplate, { where, order: OLDEST_FIRST, page: query });
  return mapPage(page, (template) => serializeTemplate(membership, template));
}

export async function getTemplate(
  membership: CallerMembership,
  templateId: string,
): Promise<TemplateResponse> {
  return serializeTemplate(membership, await findTemplate(membership, templateId, { raw: true }));
}

export async function createTemplate(
  membership: CallerMembership,
  input: CreateTemplateInput,
): Promise<TemplateResponse> {
  assertAllowed(canEditTemplates(membership), 'create a process template');
  await requireActiveMembers(membership.domainId, getNamedApproverIds(input.steps));

  const template = await ProcessTemplate.create({ ...input, domainId: membership.domainId });
  return serializeTemplate(membership, template.get());
}

export async function updateTemplate(
  membership: CallerMembership,
  templateId: string,
  input: UpdateTemplateInput,
): Promise<TemplateResponse> {
  const template = await findTemplate(membership, templateId, { lock: Transaction.LOCK.UPDATE });
  assertAllowed(canEditTemplates(membership), `edit process template ${templateId}`);
  // Only added approvers are checked, so that a template stays editable after one has left.
  const previousIds = getNamedApproverIds(template.steps);
  const addedIds = getNamedApproverIds(input.steps ?? []).filter((id) => !previousIds.includes(id));
  await requireActiveMembers(membership.domainId, addedIds);

  await template.update(input);
  return serializeTemplate(membership, template.get());
}
