import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/factories.js';
import { selectRows } from '../../src/database/connection.js';
import { createAccount } from '../factories/members.js';
import { createClient } from '../support/client.js';

const NEW_PASSWORD = ' a new password ';

function changePassword(client, fields) {
  return client.put('/me/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

function postCredentials({ email }, password) {
  return createClient().post('/auth/login', { email, password });
}

async function createSecondClient(user) {
  const { accessToken } = (await postCredentials(user, TEST_PASSWORD)).body;
  return createClient({ accessToken });
}

function sendTenIncorrectPasswords(client) {
  return Promise.all(
    Array.from({ length: 10 }, () => changePassword(client, { currentPassword: 'incorrect' })),
  );
}

describe('PUT /me/password', () => {
  it.each([
    ['new', 200, NEW_PASSWORD],
    ['previous', 401, TEST_PASSWORD],
  ])('makes a sign-in with the %s password return %i', async (_description, status, password) => {
    const { rootClient, user } = await createAccount();

    await changePassword(rootClient);

    expect((await postCredentials(user, password)).status).toBe(status);
  });

  it("keeps the caller's session", async () => {
    const { rootClient } = await createAccount();

    await changePassword(rootClient);

    expect((await rootClient.get('/me')).status).toBe(200);
  });

  it("ends the user's other sessions", async () => {
    const { rootClient, user } = await createAccount();
    const secondClient = await createSecondClient(user);

    await changePassword(rootClient);

    expect((await secondClient.get('/me')).status).toBe(401);
  });

  it('accepts only one of two concurrent changes from different sessions', async () => {
    const { rootClient, user } = await createAccount();
    const secondClient = await createSecondClient(user);

    const responses = await Promise.all([changePassword(rootClient), changePassword(secondClient)]);

    expect(responses.filter((response) => response.status === 204)).toHaveLength(1);
  });

  it.each([
    ['current_password_incorrect', { currentPassword: 'incorrect' }],
    ['validation_failed', { newPassword: '123456789' }],
  ])('returns 422 %s for %j', async (code, fields) => {
    const { rootClient } = await createAccount();

    expect(await changePassword(rootClient, fields)).toMatchObject({ status: 422, body: { code } });
  });

  it('returns 429 after ten failures', async () => {
    const { rootClient } = await createAccount();
    await sendTenIncorrectPasswords(rootClient);

    expect((await changePassword(rootClient)).status).toBe(429);
  });

  it("does not count another session's failures", async () => {
    const { rootClient, user } = await createAccount();
    await sendTenIncorrectPasswords(await createSecondClient(user));

    expect((await changePassword(rootClient)).status).toBe(204);
  });

  it('stores no idempotency record', async () => {
    const { rootClient, userId } = await createAccount();

    await changePassword(rootClient).set('Idempotency-Key', 'password-change');

    expect(
      await selectRows('SELECT key FROM idempotency_keys WHERE user_id = $userId', { userId }),
    ).toEqual([]);
  });
});
