import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createTemplate } from '../factories/processes.js';

async function startProcess(templateOptions, input) {
  const starter = await createMember();
  const template = await createTemplate({ domain: starter.domain, ...templateOptions });
  return starter.client.post('/processes', { templateId: template.id, ...input });
}

function submitAnswer(field, value) {
  return startProcess(
    { fields: [{ key: 'value', required: true, ...field }] },
    { data: { value } },
  );
}

describe('POST /processes', () => {
  it('starts waiting at step 1', async () => {
    const { status, body } = await startProcess();

    expect(status).toBe(201);
    expect(body).toMatchObject({ status: 'running', currentStep: 1, waitingSince: body.createdAt });
  });

  it.each([
    [{ type: 'text' }, ' Ladder ', 'Ladder'],
    [{ type: 'multiline' }, 'It costs $1.\nOr $$2.', 'It costs $1.\nOr $$2.'],
    [{ type: 'number' }, '-1240.50', '-1240.50'],
    [{ type: 'number' }, '0', '0'],
    [{ type: 'date' }, '2027-03-01', '2027-03-01'],
    [{ type: 'choice', options: ['1', '2'] }, '2', '2'],
    [{ type: 'boolean' }, false, false],
  ])('stores for a required field %j the answer %j', async (field, value, expectedValue) => {
    const response = await submitAnswer(field, value);

    expect(response.body.data).toEqual({ value: expectedValue });
  });

  it.each([
    [{ type: 'text' }, undefined],
    [{ type: 'text' }, 'a'.repeat(121)],
    [{ type: 'text' }, 'NUL \0'],
    [{ type: 'multiline' }, '  '],
    [{ type: 'number' }, '12,5'],
    [{ type: 'number' }, '0.12345'],
    [{ type: 'number' }, 12.5],
    [{ type: 'date' }, '2027-02-30'],
    [{ type: 'choice', options: ['Holiday'] }, 'Unpaid'],
    [{ type: 'boolean' }, 'true'],
    [{ type: 'boolean' }, null],
  ])('refuses for a required field %j the answer %j', async (field, value) => {
    const response = await submitAnswer(field, value);

    expect(response.status).toBe(422);
    expect(response.body.details.fields).toMatchObject([{ path: 'data.value' }]);
  });

  it.each(['note', 'constructor'])(
    'stores null for the unanswered optional field %s',
    async (key) => {
      const response = await startProcess({ fields: [{ key, type: 'text' }] });

      expect(Object.entries(response.body.data)).toEqual([[key, null]]);
    },
  );

  it('reports every invalid answer', async () => {
    const fields = [
      { key: 'cost', type: 'number' },
      { key: 'day', type: 'date' },
    ];

    const response = await startProcess({ fields }, { data: { cost: 'ten', day: '2027-13-01' } });

    expect(response.body.details.fields).toMatchObject([
      { path: 'data.cost' },
      { path: 'data.day' },
    ]);
  });

  it('refuses an answer that has no field', async () => {
    const response = await startProcess({}, { data: { cost: '10' } });

    expect(response.body.code).toBe('validation_failed');
  });

  it('refuses an archived template', async () => {
    const response = await startProcess({ isArchived: true });

    expect(response.body.code).toBe('template_unknown');
  });

  it('refuses a template of another domain', async () => {
    const outsider = await createMember();

    const response = await startProcess({ domain: outsider.domain });

    expect(response.body.code).toBe('template_unknown');
  });

  it.each([
    ['Cost in EUR', 201],
    ['Cost in USD', 409],
  ])('answers expectedFields with the label "%s" with %i', async (label, expectedStatus) => {
    const field = { key: 'cost', type: 'number', label: 'Cost in EUR' };

    const response = await startProcess(
      { fields: [field] },
      { expectedFields: [{ ...field, label }] },
    );

    expect(response.status).toBe(expectedStatus);
  });
});
