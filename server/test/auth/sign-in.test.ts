import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/factories.js';
import { createAccount } from '../factories/members.js';
import { createClient } from '../support/client.js';

function signInRepeatedly(client, email, password, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => client.post('/auth/login', { email, password })),
  );
}

describe('POST /auth/login', () => {
  it('returns an access token that authenticates the user', async () => {
    const { user } = await createAccount();

    const login = await createClient().post('/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
    });
    const profile = await createClient({ accessToken: login.body.accessToken }).get('/me');

    expect(profile.body.email).toBe(user.email);
  });

  it('omits the password hash from the response', async () => {
    const { user } = await createAccount();

    const response = await createClient().post('/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
    });

    expect(response.text).not.toContain('argon2');
  });

  it('matches the email ignoring case and surrounding spaces', async () => {
    const { user } = await createAccount();

    const response = await createClient().post('/auth/login', {
      email: ` ${user.email.toUpperCase()} `,
      password: TEST_PASSWORD,
    });

    expect(response.status).toBe(200);
  });

  it('returns 404 account_unknown for an unknown email', async () => {
    const response = await createClient().post('/auth/login', {
      email: 'nobody@worklane.test',
      password: 'password',
    });

    expect(response).toMatchObject({ status: 404, body: { code: 'account_unknown' } });
  });

  it('returns 401 invalid_credentials for a wrong password', async () => {
    const { user } = await createAccount();

    const response = await createClient().post('/auth/login', {
      email: user.email,
      password: 'incorrect',
    });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  it('returns 403 account_disabled for a disabled user', async () => {
    const { user } = await createAccount();
    await user.update({ disabledAt: new Date() });

    const response = await createClient().post('/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'account_disabled' } });
  });
});

describe('sign-in rate limit', () => {
  it('returns 429 with Retry-After after ten failures', async () => {
    const { user } = await createAccount();
    const client = createClient();
    await signInRepeatedly(client, user.email, 'incorrect', 10);

    const response = await client.post('/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
    });

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('evaluates only ten of many parallel guesses', async () => {
    const { user } = await createAccount();

    const responses = await signInRepeatedly(createClient(), user.email, 'incorrect', 25);

    expect(responses.filter((response) => response.status === 401)).toHaveLength(10);
  });

  it('does not lock the account for another address', async () => {
    const { user } = await createAccount();
    await signInRepeatedly(createClient(), user.email, 'incorrect', 10);

    const response = await createClient().post('/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
    });

    expect(response.status).toBe(200);
  });

  it('does not count successes', async () => {
    const { user } = await createAccount();

    const responses = await signInRepeatedly(createClient(), user.email, TEST_PASSWORD, 15);

    expect(responses.filter((response) => response.status === 200)).toHaveLength(15);
  });
});
