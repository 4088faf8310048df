import type { AxiosAdapter, AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand';
import type { SecureStore } from '../device/device-services';
import { AppError, getFailure } from '../utils/app-error';
import { createHttpClient } from './http-client';
import { buildRequest, type ApiRequest, type Schemas } from './request';
import { SessionStorage, type Credential, type StoredSession } from './session-storage';

const EXPIRY_MARGIN_MS = 30_000;

export interface AccessGrant {
  serverUrl: string;
  accessToken: string;
  expiresAtMs: number;
}

export interface SessionManagerOptions {
  secureStore: SecureStore;
  defaultServerUrl: string | null;
  httpAdapter?: AxiosAdapter;
}

// The lifetime is added to the phone's clock, which may differ from the server's.
function createAccessGrant(serverUrl: string, accessToken: string): AccessGrant {
  const { exp = 0, iat = 0 } = jwtDecode(accessToken);
  return {
    serverUrl,
    accessToken,
    expiresAtMs: Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS,
  };
}

function createSessionEndedError(): AppError {
  return new AppError({ code: 'unauthenticated', status: 401, message: 'The session has ended' });
}

/** Signs in and out, and keeps the access token current. */
export class SessionManager {
  readonly store = createStore<{ session: StoredSession | null }>(() => ({ session: null }));
  private readonly storage: SessionStorage;
  private readonly httpClient: AxiosInstance;
  private accessGrant: AccessGrant | undefined;
  private pendingRefresh: { credential: Credential; result: Promise<AccessGrant> } | undefined;

  constructor(readonly options: SessionManagerOptions) {
    this.storage = new SessionStorage(options.secureStore);
    this.httpClient = createHttpClient(options.httpAdapter);
  }

  async restoreSession(): Promise<void> {
    this.store.setState({ session: await this.storage.readSession() });
  }

  isSignedIn(accountKey: string): boolean {
    return this.findCredential(accountKey) !== null;
  }

  async signIn(serverUrl: string, body: Schemas['LoginInput']): Promise<void> {
    const { user, accessToken, refreshToken } = await this.sendPublicRequest(
      serverUrl,
      buildRequest('post', '/auth/login', { body }),
    );
    // The built-in address is left out, so that stored data survives a release that changes it.
    const accountKey =
      serverUrl === this.options.defaultServerUrl ? user.id : `${user.id}@${serverUrl}`;
    await this.setSession(
      { user, accountKey, credential: { serverUrl, refreshToken } },
      createAccessGrant(serverUrl, accessToken),
    );
  }

  /** Ends the session on the phone at once, and on the server as soon as it is reachable. */
  async signOut(): Promise<void> {
    const credential = this.store.getState().session?.credential;
    if (credential) {
      await this.storage.updatePendingSignOuts((credentials) => [...credentials, credential]);
    }
    await this.setSession(null);
    void this.sendPendingSignOuts();
  }

  async sendPendingSignOuts(): Promise<void> {
    const pendingCredentials = await this.storage.readPendingSignOuts();
    // A sign-out that fails stays stored for the next call.
    await Promise.allSettled(
      pendingCredentials.map(async ({ serverUrl, refreshToken }) => {
        await this.sendPublicRequest(
          serverUrl,
          buildRequest('post', '/auth/logout', { body: { refreshToken } }),
        );
        await this.storage.updatePendingSignOuts((credentials) =>
          credentials.filter((credential) => credential.refreshToken !== refreshToken),
        );
      }),
    );
  }

  /** Returns a current access token of `accountKey`, and never one of another account. */
  async getAccessGrant(accountKey: string): Promise<AccessGrant> {
    const credential = this.findCredential(accountKey);
    if (!credential) {
      throw createSessionEndedError();
    }
    if (this.accessGrant && this.accessGrant.expiresAtMs > Date.now()) {
      return this.accessGrant;
    }
    if (this.pendingRefresh?.credential !== credential) {
      this.pendingRefresh = { credential, result: this.refreshAccessGrant(credential) };
    }
    return this.pendingRefresh.result;
  }

  /** Makes the next request refresh, unless the refused token has already been replaced. */
  invalidateAccessToken(accessToken: string): void {
    if (this.accessGrant?.accessToken === accessToken) {
      this.accessGrant = undefined;
    }
  }

  async sendPublicRequest<Body>(serverUrl: string, request: ApiRequest<Body>): Promise<Body> {
    const response = await this.httpClient.request<Body>({ ...request, baseURL: serverUrl });
    return response.data;
  }

  private findCredential(accountKey: string): Credential | null {
    const { session } = this.store.getState();
    return session?.accountKey === accountKey ? session.credential : null;
  }

  /** Throws if the user signed out or in while a request with `credential` was in progress. */
  private requireSession(credential: Credential): StoredSession {
    const { session } = this.store.getState();
    if (session?.credential !== credential) {
      throw createSessionEndedError();
    }
    return session;
  }

  private async refreshAccessGrant(credential: Credential): Promise<AccessGrant> {
    const { serverUrl } = credential;
    const request = buildRequest('post', '/auth/refresh', {
      body: { refreshToken: credential.refreshToken },
    });
    try {
      const { user, accessToken, refreshToken } = await this.sendPublicRequest(serverUrl, request);
      const accessGrant = createAccessGrant(serverUrl, accessToken);
      await this.setSession(
        { ...this.requireSession(credential), user, credential: { serverUrl, refreshToken } },
        accessGrant,
      );
      return accessGrant;
    } catch (error) {
      if (getFailure(error).code === 'invalid_refresh_token') {
        await this.setSession({ ...this.requireSession(credential), credential: null });
      }
      throw error;
    } finally {
      this.pendingRefresh = undefined;
    }
  }

  private setSession(session: StoredSession | null, accessGrant?: AccessGrant): Promise<void> {
    this.accessGrant = accessGrant;
    this.store.setState({ session });
    return this.storage.writeSession(session);
  }
}
