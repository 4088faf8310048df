import type { AxiosRequestConfig } from 'axios';
import { getFailure, type Failure } from '../utils/app-error';
import { createHttpClient } from './http-client';
import type { ApiRequest } from './request';
import type { AccessGrant, SessionManager } from './session-manager';

export interface ApiClient {
  sendRequest: <Body>(request: ApiRequest<Body>, config?: AxiosRequestConfig) => Promise<Body>;
}

interface ApiClientOptions {
  sessionManager: SessionManager;
  accountKey: string;
  onResponse: () => void;
  onFailure: (failure: Failure) => void;
}

/** Creates a client that sends requests as one account, refreshing its token when necessary. */
export function createApiClient({
  sessionManager,
  accountKey,
  onResponse,
  onFailure,
}: ApiClientOptions): ApiClient {
  const httpClient = createHttpClient(sessionManager.options.httpAdapter);

  async function sendWithGrant<Body>(
    config: AxiosRequestConfig,
    { serverUrl, accessToken }: AccessGrant,
  ): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    const response = await httpClient.request<Body>({
      ...config,
      baseURL: serverUrl,
      allowAbsoluteUrls: false,
      headers,
    });
    return response.data;
  }

  async function sendWithRefresh<Body>(config: AxiosRequestConfig): Promise<Body> {
    const accessGrant = await sessionManager.getAccessGrant(accountKey);
    try {
      return await sendWithGrant<Body>(config, accessGrant);
    } catch (error) {
      if (getFailure(error).code !== 'unauthenticated') {
        throw error;
      }
      sessionManager.invalidateAccessToken(accessGrant.accessToken);
      return sendWithGrant<Body>(config, await sessionManager.getAccessGrant(accountKey));
    }
  }

  async function sendRequest<Body>(
    request: ApiRequest<Body>,
    config?: AxiosRequestConfig,
  ): Promise<Body> {
    try {
      const body = await sendWithRefresh<Body>({ ...request, ...config });
      onResponse();
      return body;
    } catch (error) {
      onFailure(getFailure(error));
      throw error;
    }
  }

  return { sendRequest };
}
