import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { importStaff } from '../../src/cli/import/import-staff.js';
import { User } from '../../src/database/models/user.js';
import { createMember } from '../factories/members.js';
import { createClient } from '../support/client.js';

function buildPerson(fields) {
  return {
    email: `${randomUUID()}@worklane.test`,
    name: 'Ewa',
    role: 'member',
    lineNumber: 2,
    ...fields,
  };
}

function runImport(staff, options) {
  return importStaff(staff, { isDryRun: false, reportProgress: vi.fn(), ...options });
}

describe('importStaff', () => {
  it('returns an initial password that signs in', async () => {
    const { newAccounts } = await runImport([buildPerson()]);

    expect((await createClient().post('/auth/login', newAccounts[0])).status).toBe(200);
  });

  it('creates one team with its manager and member, ignoring the case of its name', async () => {
    const admin = await createMember({ role: 'admin' });

    const { newAccounts } = await runImport(
      [buildPerson({ role: 'manager', team: 'Field' }), buildPerson({ team: 'FIELD' })],
      { domainId: admin.domainId },
    );

    expect((await admin.client.get('/teams')).body.items).toMatchObject([
      { name: 'Field', managerIds: [newAccounts[0].id], memberIds: [newAccounts[1].id] },
    ]);
  });

  it('changes nothing when run again', async () => {
    const { domainId } = await createMember();
    const staff = [buildPerson({ team: 'Field' })];
    await runImport(staff, { domainId });

    expect(await runImport(staff, { domainId })).toEqual({
      newAccounts: [],
      membershipCounts: { addedCount: 0, createdTeamCount: 0 },
    });
  });

  it('does not demote an existing admin', async () => {
    const admin = await createMember({ role: 'admin' });

    await runImport([buildPerson({ email: admin.user.email })], { domainId: admin.domainId });

    expect((await admin.client.get('')).body.role).toBe('admin');
  });

  it('does not readmit a former member', async () => {
    const member = await createMember();
    await member.client.post('/leave');

    await runImport([buildPerson({ email: member.user.email })], { domainId: member.domainId });

    expect((await member.client.get('')).status).toBe(403);
  });

  it('stores nothing in a dry run', async () => {
    const person = buildPerson();

    await runImport([person], { isDryRun: true });

    expect(await User.count({ where: { email: person.email } })).toBe(0);
  });

  it('stores no account when the memberships fail', async () => {
    const person = buildPerson();

    await Promise.allSettled([runImport([person], { domainId: randomUUID() })]);

    expect(await User.count({ where: { email: person.email } })).toBe(0);
  });
});
