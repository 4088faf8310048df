import type { SecureStore } from '../device/device-services';
import { decodeStoredValue, encodeStoredValue } from '../offline/stored-format';
import { createSerialQueue } from '../utils/serial-queue';
import type { Schemas } from './request';

const SESSION_KEY = 'session';
const PENDING_SIGN_OUTS_KEY = 'pending-sign-outs';

/** A refresh token with the server that issued it, which is the only one it may be sent to. */
export interface Credential {
  serverUrl: string;
  refreshToken: string;
}

export interface StoredSession {
  user: Schemas['User'];
  /** Separates this user's stored data from other users', and from the same id on other servers. */
  accountKey: string;
  /** Null once the server has refused it. */
  credential: Credential | null;
}

/** The session and the sign-outs that the server has not yet received, in the secure store. */
export class SessionStorage {
  private readonly runSerially = createSerialQueue();

  constructor(private readonly secureStore: SecureStore) {}

  readSession(): Promise<StoredSession | null> {
    return this.readValue(SESSION_KEY);
  }

  writeSession(session: StoredSession | null): Promise<void> {
    return this.runSerially(() =>
      session
        ? this.secureStore.setItem(SESSION_KEY, encodeStoredValue(session))
        : this.secureStore.removeItem(SESSION_KEY),
    );
  }

  async readPendingSignOuts(): Promise<Credential[]> {
    return (await this.readValue<Credential[]>(PENDING_SIGN_OUTS_KEY)) ?? [];
  }

  updatePendingSignOuts(
    buildCredentials: (credentials: Credential[]) => Credential[],
  ): Promise<void> {
    return this.runSerially(async () => {
      const credentials = buildCredentials(await this.readPendingSignOuts());
      await this.secureStore.setItem(PENDING_SIGN_OUTS_KEY, encodeStoredValue(credentials));
    });
  }

  private async readValue<Value>(key: string): Promise<Value | null> {
    const text = await this.secureStore.getItem(key);
    return text === null ? null : decodeStoredValue<Value>(text);
  }
}
