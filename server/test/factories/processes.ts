import { ProcessTemplate } from '../../src/database/models/process-template.js';
import {
  applyTransition,
  insertInstance,
} from '../../src/modules/processes/process-transitions.js';
import { createMember, createTeam } from './members.js';

/** A domain in which `manager` manages the team of `starter` and `teammate`. */
export async function createProcessCompany() {
  const admin = await createMember({ role: 'admin' });
  const { domain } = admin;
  const manager = await createMember({ domain, role: 'manager' });
  const otherManager = await createMember({ domain, role: 'manager' });
  const starter = await createMember({ domain });
  const teammate = await createMember({ domain });
  await createTeam({ domain, managers: [manager], members: [starter, teammate] });
  return { domain, admin, manager, otherManager, starter, teammate };
}

/** Each of `approvers` is a role or a member, and gives one step. */
export function createTemplate({
  domain,
  approvers = ['manager', 'admin'],
  fields = [],
  ...attributes
}) {
  return ProcessTemplate.create({
    domainId: domain.id,
    name: 'Purchase request',
    icon: 'purchase',
    fields: fields.map((field) => ({ label: 'Field', required: false, options: [], ...field })),
    steps: approvers.map((approver, index) => ({
      order: index + 1,
      name: `Step ${index + 1}`,
      approverRole: approver.userId ? 'manager' : approver,
      approverId: approver.userId ?? null,
    })),
    ...attributes,
  });
}

/** Returns an instance at step 1, with its API path. */
export async function createProcess({ starter, data = {}, createdAt, ...templateOptions }) {
  const template = await createTemplate({ domain: starter.domain, ...templateOptions });
  const instance = await insertInstance(template, { startedBy: starter.userId, data, createdAt });
  return { id: instance.id, path: `/processes/${instance.id}`, instance, template };
}

/** Returns a one-step instance that `admin` has ended with `status`. */
export async function createEndedProcess({ starter, admin, status }) {
  const endedProcess = await createProcess({ starter, approvers: ['admin'] });
  await applyTransition(endedProcess.instance, { type: status, actorId: admin.userId });
  return endedProcess;
}

export async function listProcessIds(member, query) {
  const response = await member.client.get(`/processes?${query}`).expect(200);
  return response.body.items.map(({ id }) => id);
}
