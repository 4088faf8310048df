import { encodeStoredValue } from '../../src/offline/stored-format';

async function sendRequest(method, path, body, accessToken) {
  const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

/** Signs in over HTTP, and returns what the app stores after a sign-in and the choice of a domain. */
export async function createStoredSession(account, domainName) {
  const { user, accessToken, refreshToken } = await sendRequest('POST', '/auth/login', account);
  const { items: domains } = await sendRequest('GET', '/domains', undefined, accessToken);
  const domain = domains.find(({ name }) => name.includes(domainName));
  const credential = { serverUrl: process.env.E2E_API_URL, refreshToken };
  return {
    'secure/session': encodeStoredValue({ user, accountKey: user.id, credential }),
    [`accounts/${user.id}/current-domain-id`]: encodeStoredValue(domain.id),
  };
}

/** Signs in over HTTP, and returns a client whose paths are relative to the domain. */
export async function createApiClient(account, domainId) {
  const { accessToken } = await sendRequest('POST', '/auth/login', account);
  const createMethod = (method) => (path, body) =>
    sendRequest(method, `/domains/${domainId}${path}`, body, accessToken);
  return {
    accessToken,
    domainId,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
