import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createProcess, createProcessCompany, createTemplate } from '../factories/processes.js';

const FIELD = { key: 'item', label: 'Item', type: 'text' };
const STEP = { name: 'Manager', approverRole: 'manager' };
const INPUT = { name: 'Purchase request', fields: [FIELD], steps: [STEP] };

describe('POST /process-templates', () => {
  it('numbers the steps from 1', async () => {
    const admin = await createMember({ role: 'admin' });

    const response = await admin.client.post('/process-templates', {
      ...INPUT,
      steps: [STEP, STEP],
    });

    expect(response.status).toBe(201);
    expect(response.body.steps).toMatchObject([{ order: 1 }, { order: 2 }]);
  });

  it.each(['member', 'manager'])('returns 403 for a %s', async (role) => {
    const caller = await createMember({ role });

    const response = await caller.client.post('/process-templates', INPUT);

    expect(response.status).toBe(403);
  });

  it.each([
    ['no steps', { steps: [] }, 'steps'],
    ['21 steps', { steps: Array(21).fill(STEP) }, 'steps'],
    ['a step out of order', { steps: [{ ...STEP, order: 2 }] }, 'steps'],
    [
      '51 fields',
      { fields: Array.from({ length: 51 }, (_, index) => ({ ...FIELD, key: `f${index}` })) },
      'fields',
    ],
    ['a repeated field key', { fields: [FIELD, FIELD] }, 'fields'],
    ['the field key __proto__', { fields: [{ ...FIELD, key: '__proto__' }] }, 'fields.0.key'],
    ['a choice without options', { fields: [{ ...FIELD, type: 'choice' }] }, 'fields.0.options'],
    [
      'a repeated option',
      { fields: [{ ...FIELD, type: 'choice', options: ['A', ' A'] }] },
      'fields.0.options',
    ],
  ])('returns 422 for %s', async (_description, changes, expectedPath) => {
    const admin = await createMember({ role: 'admin' });

    const response = await admin.client.post('/process-templates', { ...INPUT, ...changes });

    expect(response.status).toBe(422);
    expect(response.body.details.fields).toMatchObject([{ path: expectedPath }]);
  });

  it('refuses an approver from another domain', async () => {
    const admin = await createMember({ role: 'admin' });
    const outsider = await createMember();

    const response = await admin.client.post('/process-templates', {
      ...INPUT,
      steps: [{ ...STEP, approverId: outsider.userId }],
    });

    expect(response.body.code).toBe('member_unknown');
  });
});

describe('PATCH /process-templates/{id}', () => {
  it('returns 403 for a manager', async () => {
    const manager = await createMember({ role: 'manager' });
    const template = await createTemplate({ domain: manager.domain });

    const response = await manager.client.patch(`/process-templates/${template.id}`, {
      name: 'Renamed',
    });

    expect(response.status).toBe(403);
  });

  it('keeps the attributes that the request omits', async () => {
    const admin = await createMember({ role: 'admin' });
    const template = await createTemplate({ domain: admin.domain, fields: [FIELD] });

    const response = await admin.client.patch(`/process-templates/${template.id}`, {
      isArchived: true,
    });

    expect(response.body).toMatchObject({ isArchived: true, icon: 'purchase', fields: [FIELD] });
  });

  it('does not change a running instance', async () => {
    const admin = await createMember({ role: 'admin' });
    const { path, template } = await createProcess({ starter: admin });
    const { body: expectedInstance } = await admin.client.get(path);

    await admin.client
      .patch(`/process-templates/${template.id}`, { ...INPUT, name: 'Renamed', isArchived: true })
      .expect(200);

    expect((await admin.client.get(path)).body).toEqual(expectedInstance);
  });

  it('accepts steps that still name an approver who was removed', async () => {
    const { domain, admin, teammate } = await createProcessCompany();
    const template = await createTemplate({ domain, approvers: ['manager', teammate] });
    await admin.client.delete(`/members/${teammate.userId}`).expect(204);

    const response = await admin.client.patch(`/process-templates/${template.id}`, {
      steps: [...template.steps, STEP],
    });

    expect(response.status).toBe(200);
  });

  it('refuses to add an approver who is not a member', async () => {
    const admin = await createMember({ role: 'admin' });
    const outsider = await createMember();
    const template = await createTemplate({ domain: admin.domain });

    const response = await admin.client.patch(`/process-templates/${template.id}`, {
      steps: [{ ...STEP, approverId: outsider.userId }],
    });

    expect(response.body.code).toBe('member_unknown');
  });
});

describe('reading templates', () => {
  it.each([
    ['', 0],
    ['?includeArchived=true', 1],
  ])('lists an archived template for the query "%s" %i times', async (query, expectedCount) => {
    const member = await createMember();
    await createTemplate({ domain: member.domain, isArchived: true });

    const response = await member.client.get(`/process-templates${query}`);

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it.each(['get', 'patch'])(
    'answers a %s of a template of another domain with 404',
    async (method) => {
      const admin = await createMember({ role: 'admin' });
      const outsider = await createMember();
      const template = await createTemplate({ domain: outsider.domain });

      const response = await admin.client[method](`/process-templates/${template.id}`);

      expect(response.status).toBe(404);
    },
  );
});
