import type { Role } from '../../src/database/models/membership.js';
import {
  ProcessTemplate,
  type ProcessField,
  type ProcessStep,
} from '../../src/database/models/process-template.js';
import type { DemoCompany } from './company.js';

export type TemplateKey = 'purchase' | 'leave' | 'trip' | 'access' | 'overtime' | 'shiftSwap';

function buildField(
  key: string,
  label: string,
  type: ProcessField['type'],
  { required = true, options = [] }: Partial<ProcessField> = {},
): ProcessField {
  return { key, label, type, required, options };
}

function buildSteps(...steps: [name: string, role: Role, approverId?: string][]): ProcessStep[] {
  return steps.map(([name, approverRole, approverId = null], index) => ({
    order: index + 1,
    name,
    approverRole,
    approverId,
  }));
}

export async function insertDemoTemplates({
  norfieldId,
  brightwellId,
  userIds,
}: DemoCompany): Promise<Record<TemplateKey, ProcessTemplate>> {
  return {
    purchase: await ProcessTemplate.create({
      domainId: norfieldId,
      name: 'Purchase request',
      description: 'For tools, parts and equipment over €100.',
      icon: 'purchase',
      fields: [
        buildField('item', 'Item', 'text'),
        buildField('cost', 'Cost', 'number'),
        buildField('neededBy', 'Needed by', 'date', { required: false }),
        buildField('reason', 'Reason', 'multiline', { required: false }),
      ],
      steps: buildSteps(
        ['Team lead', 'manager', userIds.priya],
        ['Operations', 'manager'],
        ['Finance', 'admin'],
      ),
    }),
    leave: await ProcessTemplate.create({
      domainId: norfieldId,
      name: 'Leave request',
      description: 'Ask at least two weeks ahead where you can.',
      icon: 'leave',
      fields: [
        buildField('type', 'Type of leave', 'choice', {
          options: ['Holiday', 'Parental', 'Unpaid'],
        }),
        buildField('firstDay', 'First day', 'date'),
        buildField('lastDay', 'Last day', 'date'),
        buildField('note', 'Note', 'multiline', { required: false }),
      ],
      steps: buildSteps(['Manager', 'manager'], ['HR', 'admin']),
    }),
    trip: await ProcessTemplate.create({
      domainId: norfieldId,
      name: 'Business trip',
      description: 'Get approval before you book travel.',
      icon: 'travel',
      fields: [
        buildField('destination', 'Destination', 'text'),
        buildField('departure', 'Departure', 'date'),
        buildField('budget', 'Estimated cost', 'number'),
        buildField('needsHotel', 'Hotel needed', 'boolean', { required: false }),
        buildField('purpose', 'Purpose', 'multiline'),
      ],
      steps: buildSteps(['Manager', 'manager'], ['Finance', 'admin']),
    }),
    access: await ProcessTemplate.create({
      domainId: norfieldId,
      name: 'IT access',
      description: 'A new account, or more rights in a system.',
      icon: 'access',
      fields: [
        buildField('system', 'System', 'text'),
        buildField('level', 'Access level', 'choice', { options: ['Read only', 'Edit', 'Admin'] }),
      ],
      steps: buildSteps(['Manager', 'manager'], ['IT set-up', 'member', userIds.jon]),
    }),
    overtime: await ProcessTemplate.create({
      domainId: norfieldId,
      name: 'Overtime approval',
      icon: 'general',
      isArchived: true,
      fields: [buildField('day', 'Day', 'date'), buildField('hours', 'Hours', 'number')],
      steps: buildSteps(['Manager', 'manager']),
    }),
    shiftSwap: await ProcessTemplate.create({
      domainId: brightwellId,
      name: 'Shift swap',
      icon: 'general',
      fields: [buildField('shift', 'Shift', 'text'), buildField('day', 'Day', 'date')],
      steps: buildSteps(['Dispatch lead', 'manager']),
    }),
  };
}
