/** Signs in over HTTP, and returns a client whose paths are relative to the domain. */
export async function createApiClient(account, domainId) {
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
