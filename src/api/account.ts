import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { FileStore } from '../device/file-services';
import { ItemUploader } from '../offline/item-uploader';
import { Outbox } from '../offline/outbox';
import type { OutboxItem } from '../offline/outbox-item';
import { OutboxWorker } from '../offline/outbox-worker';
import { applyResponseToCache } from '../offline/query-cache';
import { QueryPersister } from '../offline/query-persister';
import { ScopedStorage } from '../offline/scoped-storage';
import { logFailure, type Failure } from '../utils/app-error';
import { createApiClient, type ApiClient } from './api-client';
import { Connectivity, isOnline } from './connectivity';
import { AccountFiles } from './files/account-files';
import {
  ACCOUNT_SCOPE,
  DIRECTORY_RESOURCE,
  DOMAINS_KEY,
  PROFILE_KEY,
  PROFILE_RESOURCE,
} from './query-keys';
import { buildRequest, type Schemas } from './request';
import type { SessionManager } from './session-manager';

const STALE_TIME_MS = 2000;

/** The prefix for a domain's keys in `Account.storage`. They are deleted when the membership ends. */
export function getDomainKeyPrefix(domainId: string): string {
  return `domains/${domainId}/`;
}

/** One signed-in user's API client, query cache, outbox and storage. */
export class Account {
  readonly connectivity = new Connectivity();
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: 'always',
      },
    },
  });
  readonly storage: ScopedStorage;
  readonly client: ApiClient;
  readonly outbox: Outbox;
  readonly files: AccountFiles;
  readonly uploader: ItemUploader;
  readonly worker: OutboxWorker;
  private readonly persister: QueryPersister;
  private cleanupCallbacks: (() => void)[] = [];

  constructor(
    private readonly sessionManager: SessionManager,
    private readonly accountKey: string,
    readonly userId: string,
    fileStore: FileStore,
  ) {
    this.storage = new ScopedStorage(`accounts/${encodeURIComponent(accountKey)}/`);
    this.persister = new QueryPersister(this.queryClient, this.storage);
    this.outbox = new Outbox(this.storage);
    this.client = createApiClient({
      sessionManager,
      accountKey,
      onResponse: () => this.connectivity.reportResponse(),
      onFailure: (failure) => this.handleFailure(failure),
    });
    this.files = new AccountFiles(fileStore, this.client, accountKey);
    this.uploader = new ItemUploader(this.outbox, (domainId, file, transfer) =>
      this.files.uploadFile(domainId, file, transfer),
    );
    this.worker = new OutboxWorker({
      outbox: this.outbox,
      canSend: () =>
        this.connectivity.store.getState().hasNetwork && sessionManager.isSignedIn(accountKey),
      prepareRequest: (item) => this.uploader.prepareRequest(item),
      sendRequest: this.client.sendRequest,
      onItemSent: async (item, response) => {
        await this.cacheResponse(item, response);
        await this.persister.flush();
        await Promise.all(
          item.localFiles.map(({ localKey }) => this.files.removeStagedFile(localKey)),
        ).catch(logFailure);
      },
      onQueueDrained: () =>
        void this.queryClient.invalidateQueries({
          predicate: ({ queryKey }) =>
            queryKey[1] !== DIRECTORY_RESOURCE && queryKey[1] !== PROFILE_RESOURCE,
        }),
    });
  }

  /** Restores the stored data and starts sending. It waits for no request. */
  async open(): Promise<void> {
    await this.persister.start();
    await this.outbox.restoreItems();
    this.files.restoreStorageKeys(this.outbox.getItems().flatMap((item) => item.localFiles));
    await this.files
      .listStagedKeys()
      .then((localKeys) => this.removeUnqueuedFiles(localKeys))
      .catch(logFailure);
    this.cleanupCallbacks = [
      this.connectivity.store.subscribe((state) => {
        onlineManager.setOnline(isOnline(state));
        if (isOnline(state)) {
          this.worker.resume();
        }
      }),
      this.sessionManager.store.subscribe((_state, previousState) => {
        if (!previousState.session?.credential && this.sessionManager.isSignedIn(this.accountKey)) {
          this.worker.resume();
          void this.queryClient.invalidateQueries();
        }
      }),
      // The client reports the probe's outcome to `connectivity`, so the result is not needed here.
      this.connectivity.startMonitoring(
        () =>
          void this.client.sendRequest(buildRequest('get', '/health', {})).catch(() => undefined),
      ),
    ];
  }

  async close(): Promise<void> {
    this.worker.stop();
    this.cleanupCallbacks.splice(0).forEach((cleanUp) => cleanUp());
    await this.persister.stop();
  }

  async deleteStoredData(): Promise<void> {
    await this.close();
    await this.storage.removeEntries('');
    await this.files.removeAllFiles();
  }

  /** Deletes those of the staged files that no outbox item holds. */
  async removeUnqueuedFiles(localKeys: string[]): Promise<void> {
    const unqueuedKeys = localKeys.filter(
      (localKey) => this.outbox.findItemsWithFile(localKey).length === 0,
    );
    await Promise.all(unqueuedKeys.map((localKey) => this.files.removeStagedFile(localKey)));
  }

  /** Deletes the data of every domain except `activeDomainIds`. Outbox items stay. */
  async deleteFormerDomainData(activeDomainIds: string[]): Promise<void> {
    const cachedScopes = new Set(
      this.queryClient
        .getQueryCache()
        .getAll()
        .map(({ queryKey }) => String(queryKey[0])),
    );
    const formerDomainIds = [...cachedScopes].filter(
      (scope) => scope !== ACCOUNT_SCOPE && !activeDomainIds.includes(scope),
    );
    for (const domainId of formerDomainIds) {
      await this.storage.removeEntries(getDomainKeyPrefix(domainId));
      await this.files.removeDomainFiles(domainId);
      this.queryClient.removeQueries({ queryKey: [domainId] });
    }
  }

  /** Takes a domain out of the cached domain list, which closes it and deletes its data. */
  removeDomainFromList(domainId: unknown): void {
    this.queryClient.setQueryData<Schemas['Domain'][]>(DOMAINS_KEY, (domains) =>
      domains?.filter((domain) => domain.id !== domainId),
    );
  }

  private async cacheResponse(item: OutboxItem, response: unknown): Promise<void> {
    if (item.resourceType !== PROFILE_RESOURCE) {
      return applyResponseToCache(this.queryClient, item, response);
    }
    await this.queryClient.cancelQueries({ queryKey: PROFILE_KEY });
    this.queryClient.setQueryData(PROFILE_KEY, response);
  }

  private handleFailure(failure: Failure): void {
    this.connectivity.reportFailure(failure);
    if (failure.code === 'membership_required') {
      this.removeDomainFromList(failure.details?.domainId);
    }
  }
}
