import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { ProcessTemplate } from './template-queries';

export type TemplateInput = Pick<
  ProcessTemplate,
  'id' | 'name' | 'description' | 'icon' | 'fields' | 'steps'
>;

export function buildTemplateCreate(
  { domainId }: DomainScope,
  input: TemplateInput,
): Write<ProcessTemplate> {
  const now = new Date().toISOString();
  return {
    op: 'processTemplate.create',
    effect: 'create',
    title: input.name,
    record: {
      ...input,
      domainId,
      isArchived: false,
      createdAt: now,
      updatedAt: now,
      permissions: { canEdit: true },
    },
    request: buildRequest('post', '/domains/{domainId}/process-templates', {
      path: { domainId },
      body: input,
    }),
    supersededOps: ['processTemplate.update'],
  };
}

export function buildTemplateUpdate(
  template: ProcessTemplate,
  changes: Partial<TemplateInput & Pick<ProcessTemplate, 'isArchived'>>,
): Write<ProcessTemplate> {
  return {
    op: 'processTemplate.update',
    effect: 'update',
    title: changes.name ?? template.name,
    record: template,
    patch: changes,
    request: buildRequest('patch', '/domains/{domainId}/process-templates/{templateId}', {
      path: { domainId: template.domainId, templateId: template.id },
      body: changes,
    }),
  };
}

export function buildTemplateArchive(
  template: ProcessTemplate,
  isArchived: boolean,
): Write<ProcessTemplate> {
  return {
    ...buildTemplateUpdate(template, { isArchived }),
    op: isArchived ? 'processTemplate.archive' : 'processTemplate.restore',
  };
}
