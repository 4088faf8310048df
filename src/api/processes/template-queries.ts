import { useMemo } from 'react';
import { compareNames } from '../../utils/compare';
import { LIMITS } from '../limits';
import { prefetchList, useList, type ListDefinition, type ListResult } from '../lists';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

export type ProcessTemplate = Schemas['ProcessTemplate'];
export type ProcessField = Schemas['ProcessField'];
export type ProcessStep = Schemas['ProcessStep'];

export const PROCESS_ICONS: ProcessTemplate['icon'][] = [
  'general',
  'leave',
  'purchase',
  'travel',
  'access',
  'document',
];
export const FIELD_TYPES: ProcessField['type'][] = [
  'text',
  'multiline',
  'number',
  'date',
  'choice',
  'boolean',
];
export const APPROVER_ROLES: ProcessStep['approverRole'][] = ['manager', 'admin', 'member'];

function defineTemplateList(domainId: string): ListDefinition<ProcessTemplate> {
  return {
    resourceType: 'processTemplate',
    request: buildRequest('get', '/domains/{domainId}/process-templates', {
      path: { domainId },
      query: { includeArchived: 'true', limit: LIMITS.pageSize },
    }),
    // An archived template is of use only to those who can restore it.
    includesRecord: ({ isArchived, permissions }) => !isArchived || permissions.canEdit,
    compareRecords: (left, right) => compareNames(left.name, right.name),
    isLoadedWhole: true,
  };
}

export function useProcessTemplates(): ListResult<ProcessTemplate> {
  const { domainId } = useDomainScope();
  return useList(useMemo(() => defineTemplateList(domainId), [domainId]));
}

export function useProcessTemplate(templateId: string): RecordResult<ProcessTemplate> {
  const path = { domainId: useDomainScope().domainId, templateId };
  return useRecord(
    'processTemplate',
    templateId,
    buildRequest('get', '/domains/{domainId}/process-templates/{templateId}', { path }),
  );
}

export function prefetchProcessTemplates(scope: DomainScope): Promise<void> {
  return prefetchList(scope, defineTemplateList(scope.domainId));
}
