import type { AxiosRequestConfig } from 'axios';
import { getFailure, type Failure } from '../utils/app-error';
import { createHttpClient } from './http-client';
import type { ApiRequest } from './request';
import type { AccessGrant, SessionManager } from './session-manager';

type AuthorizedCall<Result> = (
  serverUrl: string,
  headers: Record<string, string>,
) => Promise<Result>;

export interface ApiClient {
  sendRequest: <Body>(request: ApiRequest<Body>, config?: AxiosRequestConfig) => Promise<Body>;
  /** Gives a request that axios doesn't send, such as a native download, the same token handling. */
  runAuthorized: <Result>(call: AuthorizedCall<Result>) => Promise<Result>;
}

interface ApiClientOptions {
  sessionManager: SessionManager;
  accountKey: string;
  onResponse: () => void;
  onFailure: (failure: Failure) => void;
}

function callWithGrant<Result>(
  call: AuthorizedCall<Result>,
  { serverUrl, accessToken }: AccessGrant,
): Promise<Result> {
  return call(serverUrl, { Authorization: `Bearer ${accessToken}` });
}

/** Creates a client that sends requests as one account, refreshing its token when necessary. */
export function createApiClient({
  sessionManager,
  accountKey,
  onResponse,
  onFailure,
}: ApiClientOptions): ApiClient {
  const httpClient = createHttpClient(sessionManager.options.httpAdapter);

  async function callWithRefresh<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    const accessGrant = await sessionManager.getAccessGrant(accountKey);
    try {
      return await callWithGrant(call, accessGrant);
    } catch (error) {
      if (getFailure(error).code !== 'unauthenticated') {
        throw error;
      }
      sessionManager.invalidateAccessToken(accessGrant.accessToken);
      return callWithGrant(call, await sessionManager.getAccessGrant(accountKey));
    }
  }

  async function runAuthorized<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    try {
      const result = await callWithRefresh(call);
      onResponse();
      return result;
    } catch (error) {
      onFailure(getFailure(error));
      throw error;
    }
  }

  async function sendRequest<Body>(
    request: ApiRequest<Body>,
    config?: AxiosRequestConfig,
  ): Promise<Body> {
    const response = await runAuthorized((serverUrl, headers) =>
      httpClient.request<Body>({
        ...request,
        ...config,
        baseURL: serverUrl,
        allowAbsoluteUrls: false,
        headers: { ...request.headers, ...config?.headers, ...headers },
      }),
    );
    return response.data;
  }

  return { sendRequest, runAuthorized };
}
