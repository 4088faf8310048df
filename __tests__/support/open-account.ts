import { Account } from '../../src/api/account';
import { SessionManager } from '../../src/api/session-manager';
import { buildAuthentication, SERVER_URL } from '../factories/accounts';
import { createFakeApi } from './fake-api';
import { createFakeServices } from './fake-services';

/** A session as format version 1 stores it. Phones hold this text, so it must never be edited. */
const VERSION_1_SESSION = `{"formatVersion":1,"value":{
  "user":{"id":"maya","email":"maya@worklane.test","displayName":"Maya Okafor","photoKey":null,"presence":"available"},
  "accountKey":"maya",
  "credential":{"serverUrl":"https://api.worklane.test","refreshToken":"stored-token"}}}`;

/** Opens the stored account of the user `maya` without rendering the app. */
export async function openSignedInAccount(routes = {}) {
  const api = createFakeApi();
  api.setRoutes({
    'POST /auth/refresh': () => buildAuthentication(),
    'GET /health': {},
    ...routes,
  });
  const { secureStore, fileStore } = createFakeServices();
  await secureStore.setItem('session', VERSION_1_SESSION);
  const sessionManager = new SessionManager({
    secureStore,
    defaultServerUrl: SERVER_URL,
    httpAdapter: api.adapter,
  });
  await sessionManager.restoreSession();
  const account = new Account(sessionManager, 'maya', 'maya', fileStore);
  await account.open();
  await jest.advanceTimersByTimeAsync(0);
  return { api, account, fileStore, scope: { account, domainId: 'norfield', userId: 'maya' } };
}
