import { createApiClient } from '../../src/api/api-client';
import { SessionManager } from '../../src/api/session-manager';
import { buildAuthentication, buildUser, SERVER_URL } from '../factories/accounts';
import { createFakeApi, respondWithError, respondWithTimeout } from '../support/fake-api';
import { createFakeServices } from '../support/fake-services';

const REQUEST = { method: 'get', url: '/me' };

async function createSignedInClient() {
  const api = createFakeApi();
  api.setRoutes({
    'POST /auth/login': () => buildAuthentication(),
    'POST /auth/refresh': () => buildAuthentication(),
    'GET /me': 'profile',
  });
  const sessionManager = new SessionManager({
    secureStore: createFakeServices().secureStore,
    defaultServerUrl: SERVER_URL,
    httpAdapter: (config) => api.adapter(config),
  });
  await sessionManager.signIn(SERVER_URL, {});
  const client = createApiClient({
    sessionManager,
    accountKey: 'maya',
    onResponse: jest.fn(),
    onFailure: jest.fn(),
  });
  return { api, sessionManager, client };
}

it('refreshes once for five parallel 401 responses and retries each', async () => {
  const { api, client } = await createSignedInClient();
  api.setRoutes({
    'GET /me': respondWithError(401, 'unauthenticated'),
    'POST /auth/refresh': () => {
      api.setRoutes({ 'GET /me': 'profile' });
      return buildAuthentication();
    },
  });

  const responses = await Promise.all(Array.from({ length: 5 }, () => client.sendRequest(REQUEST)));

  expect(responses).toEqual(Array(5).fill('profile'));
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['times out', respondWithTimeout, true],
  ['gets 503', respondWithError(503, 'service_unavailable'), true],
  ['is refused', respondWithError(401, 'invalid_refresh_token'), false],
])(
  'decides whether the session continues when the refresh %s',
  async (_description, handler, isSignedIn) => {
    const { api, client, sessionManager } = await createSignedInClient();
    api.setRoutes({ 'POST /auth/refresh': handler });
    jest.advanceTimersByTime(900_000);

    await Promise.allSettled([client.sendRequest(REQUEST)]);

    expect(sessionManager.isSignedIn('maya')).toBe(isSignedIn);
  },
);

it.each([
  ['another user', SERVER_URL, 'jon'],
  ['the same user id on another server', 'https://other.worklane.test', 'maya'],
])('sends nothing after a sign-in by %s', async (_description, serverUrl, userId) => {
  const { api, client, sessionManager } = await createSignedInClient();
  api.setRoutes({ 'POST /auth/login': buildAuthentication(buildUser({ id: userId })) });
  await sessionManager.signIn(serverUrl, {});

  await Promise.allSettled([client.sendRequest(REQUEST)]);

  expect(api.getRequests('GET /me')).toEqual([]);
});

it("treats a captive portal's page as a network error", async () => {
  const { api, client } = await createSignedInClient();
  api.adapter = async (config) => ({
    status: 200,
    data: '<html>',
    headers: { 'content-type': 'text/html' },
    config,
  });

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    failure: { code: 'network_error' },
  });
});
