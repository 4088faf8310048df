import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAccount } from '../factories/members.js';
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
