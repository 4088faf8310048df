import { deviceStorage } from '../offline/scoped-storage';
import { AppError } from '../utils/app-error';
import { buildRequest } from './request';
import type { SessionManager } from './session-manager';

const STORAGE_KEY = 'company-server-url';
const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([a-z0-9.-]+(?::\d{1,5})?)(\/[\w.~/-]*)?$/i;

/** Turns a typed address into a base URL. The scheme defaults to HTTPS. */
export function parseServerAddress(address: string, isHttpAllowed: boolean): string {
  const [, scheme = 'https', host, path = ''] = ADDRESS_PATTERN.exec(address.trim()) ?? [];
  if (!host) {
    throw new AppError({
      code: 'server_address_invalid',
      message: `address "${address}" is not a host with an optional port and path`,
    });
  }
  if (scheme.toLowerCase() === 'http' && !isHttpAllowed) {
    throw new AppError({
      code: 'server_address_insecure',
      message: `address "${address}" does not use HTTPS`,
    });
  }
  return `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '');
}

export function readCompanyServerUrl(): Promise<string | undefined> {
  return deviceStorage.readValue(STORAGE_KEY);
}

/** Checks that a Worklane server answers at `address`, then remembers and returns its URL. */
export async function saveCompanyServerUrl(
  sessionManager: SessionManager,
  address: string,
): Promise<string> {
  const serverUrl = parseServerAddress(address, __DEV__);
  const isWorklaneServer = await sessionManager
    .sendPublicRequest(serverUrl, buildRequest('get', '/health', {}))
    .then((health) => health.service === 'worklane')
    .catch(() => false);
  if (!isWorklaneServer) {
    throw new AppError({
      code: 'server_not_found',
      message: `${serverUrl}/health did not identify a Worklane server`,
    });
  }
  await deviceStorage.writeValue(STORAGE_KEY, serverUrl);
  return serverUrl;
}

export function clearCompanyServerUrl(): Promise<void> {
  return deviceStorage.removeValue(STORAGE_KEY);
}
