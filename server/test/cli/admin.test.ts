import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAccount, createMember } from '../factories/members.js';
import { findNotificationTypes } from '../factories/notifications.js';
import { createProcess } from '../factories/processes.js';
import { runAdminCommand } from '../support/cli.js';
import { createClient } from '../support/client.js';

describe('create-user', () => {
  it('creates an account that signs in with the password from standard input', async () => {
    const email = `${randomUUID()}@worklane.test`;

    await runAdminCommand(['create-user', '--email', email.toUpperCase(), '--name', 'Ada'], {
      input: 'long-password\n',
    });

    expect(
      (await createClient().post('/auth/login', { email, password: 'long-password' })).status,
    ).toBe(200);
  });

  it('exits with 1 for an email that exists', async () => {
    const { user } = await createAccount();

    const result = await runAdminCommand(['create-user', '--email', user.email, '--name', 'Ada'], {
      input: 'long-password',
    });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('already exists'),
    });
  });
});

describe('create-domain', () => {
  it('creates a domain with its admin', async () => {
    const { user, rootClient } = await createAccount();

    await runAdminCommand([
      'create-domain',
      '--name',
      'Acme',
      '--admin-email',
      user.email,
      '--currency',
      'gbp',
    ]);

    expect((await rootClient.get('/domains')).body.items).toMatchObject([
      { name: 'Acme', role: 'admin', defaultCurrency: 'GBP' },
    ]);
  });
});

describe('set-password', () => {
  it('sets the password that signs in', async () => {
    const { email } = (await createAccount()).user;

    await runAdminCommand(['set-password', '--email', email], { input: 'another-password' });

    expect(
      (await createClient().post('/auth/login', { email, password: 'another-password' })).status,
    ).toBe(200);
  });
});

describe('disable-user', () => {
  it('ends access at once', async () => {
    const { user, rootClient } = await createAccount();

    await runAdminCommand(['disable-user', '--email', user.email]);

    expect((await rootClient.get('/me')).status).toBe(401);
  });

  it('tells the admins of a process that waits for the user', async () => {
    const admin = await createMember({ role: 'admin' });
    const approver = await createMember({ domain: admin.domain });
    await createProcess({ starter: admin, approvers: [approver] });

    await runAdminCommand(['disable-user', '--email', approver.user.email]);

    expect(await findNotificationTypes(admin)).toEqual(['process_approver_left']);
  });

  it('names a domain that it leaves without an admin', async () => {
    const admin = await createMember({ role: 'admin' });

    const { stdout } = await runAdminCommand(['disable-user', '--email', admin.user.email]);

    expect(stdout).toContain(`(${admin.domainId}) has no admin`);
  });
});

describe('enable-user', () => {
  it('clears disabledAt', async () => {
    const { user } = await createAccount();
    await user.update({ disabledAt: new Date() });

    await runAdminCommand(['enable-user', '--email', user.email]);

    expect((await user.reload()).disabledAt).toBeNull();
  });
});

describe('set-role', () => {
  it('appoints an admin', async () => {
    const member = await createMember();

    await runAdminCommand([
      'set-role',
      '--email',
      member.user.email,
      '--domain',
      member.domainId,
      '--role',
      'admin',
    ]);

    expect((await member.client.get('')).body.role).toBe('admin');
  });

  it('exits with 1 instead of demoting the last admin', async () => {
    const admin = await createMember({ role: 'admin' });

    const result = await runAdminCommand([
      'set-role',
      '--email',
      admin.user.email,
      '--domain',
      admin.domainId,
      '--role',
      'member',
    ]);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('last admin') });
  });
});
