import { createStore } from 'zustand';
import type { LocalFile, Transfer } from './local-files';
import type { Outbox } from './outbox';
import type { HttpRequest, OutboxItem } from './outbox-item';

type UploadFile = (item: OutboxItem, file: LocalFile, transfer: Transfer) => Promise<string>;

/** Replaces each local key in a request's body with the storage key of its upload. */
function substituteStorageKeys(request: HttpRequest, localFiles: LocalFile[]): HttpRequest {
  if (localFiles.length === 0) {
    return request;
  }
  const storageKeys = new Map<unknown, string | undefined>(
    localFiles.map((file) => [file.localKey, file.storageKey]),
  );
  return {
    ...request,
    data: JSON.parse(
      JSON.stringify(request.data),
      (_key, value: unknown) => storageKeys.get(value) ?? value,
    ),
  };
}

/** Uploads the files of the item that the worker is about to send. */
export class ItemUploader {
  /** The upload in progress, with its completed share from 0 to 1. */
  readonly progressStore = createStore<{ localKey?: string; fraction: number }>(() => ({
    fraction: 0,
  }));

  constructor(
    private readonly outbox: Outbox,
    private readonly uploadFile: UploadFile,
  ) {}

  /** Returns the item's request with storage keys in place. It throws if the item is discarded. */
  async prepareRequest(item: OutboxItem): Promise<HttpRequest> {
    for (const file of item.localFiles.filter(({ storageKey }) => !storageKey)) {
      await this.outbox.recordStorageKey(
        file.localKey,
        await this.uploadUntilDiscarded(item, file),
      );
    }
    const currentItem = this.outbox.findItem(item.id);
    if (!currentItem) {
      throw new Error(`Outbox item ${item.id} was discarded during its upload`);
    }
    return substituteStorageKeys(item.payload, currentItem.localFiles);
  }

  private async uploadUntilDiscarded(item: OutboxItem, file: LocalFile): Promise<string> {
    const abortController = new AbortController();
    const unsubscribe = this.outbox.store.subscribe(() => {
      if (!this.outbox.findItem(item.id)) {
        abortController.abort();
      }
    });
    this.progressStore.setState({ localKey: file.localKey, fraction: 0 });
    try {
      return await this.uploadFile(item, file, {
        signal: abortController.signal,
        onProgress: (transferredBytes) =>
          this.progressStore.setState({
            fraction: Math.min(1, transferredBytes / (file.sizeBytes || 1)),
          }),
      });
    } finally {
      unsubscribe();
      this.progressStore.setState({ localKey: undefined });
    }
  }
}
