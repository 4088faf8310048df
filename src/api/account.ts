import { onlineManager } from '@tanstack/react-query';
import type { FileStore } from '../device/file-services';
import { ItemUploader } from '../offline/item-uploader';
import { Outbox } from '../offline/outbox';
import type { OutboxItem } from '../offline/outbox-item';
import { OutboxWorker } from '../offline/outbox-worker';
import { QueryPersister } from '../offline/query-persister';
import { ScopedStorage } from '../offline/scoped-storage';
import { logFailure, type Failure } from '../utils/app-error';
import { createApiClient, type ApiClient } from './api-client';
import { CacheUpdater } from './cache-updater';
import { Connectivity, isOnline } from './connectivity';
import { AccountFiles } from './files/account-files';
import { getUploadDomainId, removeDomainFromList } from './former-domains';
import { createQueryClient } from './query-client';
import { isEssentialQuery } from './query-keys';
import { buildRequest } from './request';
import type { SessionManager } from './session-manager';

/** Connects one signed-in user's API client, query cache, outbox and storage. */
export class Account {
  readonly connectivity: Connectivity = new Connectivity(() =>
    this.client.sendRequest(buildRequest('get', '/health', {})),
  );
  readonly queryClient = createQueryClient(this.connectivity);
  readonly storage: ScopedStorage;
  readonly client: ApiClient;
  readonly outbox: Outbox;
  readonly files: AccountFiles;
  readonly uploader: ItemUploader;
  readonly worker: OutboxWorker;
  private readonly persister: QueryPersister;
  private readonly cacheUpdater = new CacheUpdater(this.queryClient);
  private cleanupCallbacks: (() => void)[] = [];

  constructor(
    private readonly sessionManager: SessionManager,
    private readonly accountKey: string,
    readonly userId: string,
    fileStore: FileStore,
  ) {
    this.storage = new ScopedStorage(`accounts/${encodeURIComponent(accountKey)}/`);
    this.persister = new QueryPersister(this.queryClient, this.storage, isEssentialQuery);
    this.outbox = new Outbox(this.storage);
    this.client = createApiClient({
      sessionManager,
      accountKey,
      onResponse: () => this.connectivity.reportResponse(),
      onFailure: (failure) => this.handleFailure(failure),
    });
    this.files = new AccountFiles(fileStore, this.client, accountKey);
    this.uploader = new ItemUploader(this.outbox, (item, file, transfer) =>
      this.files.uploadFile(getUploadDomainId(this.queryClient, item), file, transfer),
    );
    this.worker = new OutboxWorker({
      outbox: this.outbox,
      canSend: () =>
        this.connectivity.store.getState().hasNetwork && sessionManager.isSignedIn(accountKey),
      prepareRequest: (item) => this.uploader.prepareRequest(item),
      sendRequest: this.client.sendRequest,
      onItemSent: (item, response) => this.handleSentItem(item, response),
      onItemRejected: (item) => this.cacheUpdater.recordRejection(item),
      onIdle: () => this.cacheUpdater.refetchAffectedQueries(),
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
      this.connectivity.startMonitoring(),
    ];
  }

  async close(): Promise<void> {
    this.worker.stop();
    this.cleanupCallbacks.splice(0).forEach((cleanUp) => cleanUp());
    await this.persister.stop();
  }

  async deleteStoredData(): Promise<void> {
    await this.close();
    await this.storage.destroy();
    await this.files.removeAllFiles();
  }

  /** Deletes those of the staged files that no outbox item holds. */
  async removeUnqueuedFiles(localKeys: string[]): Promise<void> {
    const unqueuedKeys = localKeys.filter(
      (localKey) => this.outbox.findItemsWithFile(localKey).length === 0,
    );
    await Promise.all(unqueuedKeys.map((localKey) => this.files.removeStagedFile(localKey)));
  }

  private async handleSentItem(item: OutboxItem, response: unknown): Promise<void> {
    await this.cacheUpdater.cacheResponse(item, response);
    await this.persister.flush();
    await Promise.all(
      item.localFiles.map(({ localKey }) => this.files.removeStagedFile(localKey)),
    ).catch(logFailure);
  }

  private handleFailure(failure: Failure): void {
    this.connectivity.reportFailure(failure);
    if (failure.code === 'membership_required') {
      removeDomainFromList(this.queryClient, failure.details?.domainId);
    }
  }
}
