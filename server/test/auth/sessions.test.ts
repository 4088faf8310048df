import jwt from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';
import { Session } from '../../src/database/models/session.js';
import { createAccount } from '../factories/members.js';
import { createClient, services } from '../support/client.js';

function refreshSession(refreshToken) {
  return createClient().post('/auth/refresh', { refreshToken });
}

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const { refreshToken } = await createAccount();

    const response = await refreshSession(refreshToken);

    expect(response.status).toBe(200);
    expect(response.body.refreshToken).not.toBe(refreshToken);
  });

  it('returns the same successor when a refresh is repeated', async () => {
    const { refreshToken } = await createAccount();
    const firstResponse = await refreshSession(refreshToken);

    const secondResponse = await refreshSession(refreshToken);

    expect(secondResponse).toMatchObject({
      status: 200,
      body: { refreshToken: firstResponse.body.refreshToken },
    });
  });

  it('refuses a token after its successor was used', async () => {
    const { refreshToken } = await createAccount();
    const successor = (await refreshSession(refreshToken)).body.refreshToken;
    await refreshSession(successor);

    const response = await refreshSession(refreshToken);

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_refresh_token' } });
  });

  it('refuses the token of an expired session', async () => {
    const { refreshToken, userId } = await createAccount();
    await Session.update({ expiresAt: new Date(Date.now() - 1000) }, { where: { userId } });

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('stores only a hash of the token', async () => {
    const { refreshToken, userId } = await createAccount();

    const session = await Session.findOne({ where: { userId } });

    expect(JSON.stringify(session)).not.toContain(refreshToken);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the refresh token', async () => {
    const { refreshToken } = await createAccount();

    await createClient().post('/auth/logout', { refreshToken });

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('revokes the access token', async () => {
    const { refreshToken, rootClient } = await createAccount();

    await createClient().post('/auth/logout', { refreshToken });

    expect((await rootClient.get('/me')).status).toBe(401);
  });
});

describe('access token', () => {
  it('lasts 15 minutes', async () => {
    const { exp, iat } = jwt.decode((await createAccount()).accessToken);

    expect(exp - iat).toBe(900);
  });

  it.each([
    ['expired', (claims) => jwt.sign({ ...claims, exp: 1 }, services.config.jwtKey)],
    ['signed with another key', (claims) => jwt.sign(claims, 'another-secret')],
    ['unsigned', (claims) => jwt.sign(claims, null, { algorithm: 'none' })],
  ])('is refused when %s', async (_description, signToken) => {
    const accessToken = signToken(jwt.decode((await createAccount()).accessToken));

    expect((await createClient({ accessToken }).get('/me')).status).toBe(401);
  });
});
