import { randomUUID } from 'expo-crypto';
import type { FileStore, PickedFile } from '../../device/file-services';
import type { LocalFile, Transfer } from '../../offline/local-files';
import { AppError, logFailure } from '../../utils/app-error';
import type { ApiClient } from '../api-client';
import { buildRequest } from '../request';
import { isLocalFile, LOCAL_KEY_PREFIX, type FileInfo, type FileLocator } from './file-info';
import { createLinkedController, runTransfer } from './transfer';

type Root = 'documents' | 'cache';

/** One account's files on the phone: pending uploads, offline copies and cached downloads. */
export class AccountFiles {
  /** An open form or viewer can still hold the local key of a file that has been uploaded. */
  private readonly storageKeysByLocalKey = new Map<string, string>();
  private readonly directoriesByDownload = new Map<AbortController, string>();
  private readonly accountPath: string;

  constructor(
    private readonly fileStore: FileStore,
    private readonly client: ApiClient,
    accountKey: string,
  ) {
    this.accountPath = `accounts/${accountKey.replace(/[^\w-]/g, '_')}`;
  }

  /** Copies a picked file out of the cache directory, which the system may purge before the upload. */
  async stageUpload({ uri, name, mime }: PickedFile): Promise<FileInfo> {
    const localKey = LOCAL_KEY_PREFIX + randomUUID();
    const sizeBytes = await this.fileStore
      .copyFile(uri, this.getUploadDirectory(localKey), name)
      .catch((error: unknown) => {
        throw new AppError({
          code: 'storage_failed',
          message: `Cannot copy ${uri}: ${String(error)}`,
        });
      });
    return { storageKey: localKey, name, mime, sizeBytes };
  }

  /** Recalls the uploads that finished before a restart. */
  restoreStorageKeys(localFiles: LocalFile[]): void {
    for (const { localKey, storageKey } of localFiles) {
      if (storageKey) {
        this.storageKeysByLocalKey.set(localKey, storageKey);
      }
    }
  }

  getLocalFiles(files: FileInfo[]): LocalFile[] {
    return files.filter(isLocalFile).map(({ storageKey: localKey, name, sizeBytes }) => ({
      localKey,
      name,
      sizeBytes,
      storageKey: this.storageKeysByLocalKey.get(localKey),
    }));
  }

  async uploadFile(
    domainId: string,
    { localKey, name }: LocalFile,
    transfer: Transfer,
  ): Promise<string> {
    const uri = await this.requireFileUri(this.getUploadDirectory(localKey));
    const formData = new FormData();
    formData.append('domainId', domainId);
    // React Native percent-encodes a part's file name, so the name is a field of its own.
    formData.append('name', name);
    await this.fileStore.appendToFormData(formData, 'file', uri);

    const { storageKey } = await runTransfer(transfer, ({ signal, onProgress }) =>
      this.client.sendRequest(buildRequest('post', '/files', {}), {
        data: formData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      }),
    );
    await this.fileStore
      .copyFile(uri, this.getCopyDirectory('cache', domainId, storageKey), name)
      .catch(logFailure);
    this.storageKeysByLocalKey.set(localKey, storageKey);
    return storageKey;
  }

  /** Returns the URI of a copy on the phone, and downloads the file if there is none. */
  async loadFile(domainId: string, file: FileLocator, transfer: Transfer = {}): Promise<string> {
    const storageKey = this.storageKeysByLocalKey.get(file.storageKey) ?? file.storageKey;
    if (isLocalFile({ ...file, storageKey })) {
      return this.requireFileUri(this.getUploadDirectory(storageKey));
    }
    return (
      (await this.fileStore.findFileUri(
        this.getCopyDirectory('documents', domainId, storageKey),
      )) ??
      (await this.fileStore.findFileUri(this.getCopyDirectory('cache', domainId, storageKey))) ??
      this.downloadToCache(domainId, `/files/${storageKey}`, { ...file, storageKey }, transfer)
    );
  }

  /** Downloads an API path to the cache directory of `file`, and returns the copy's URI. */
  async downloadToCache(
    domainId: string,
    path: string,
    file: FileLocator,
    transfer: Transfer,
  ): Promise<string> {
    const directory = this.getCopyDirectory('cache', domainId, file.storageKey);
    const download = createLinkedController(transfer.signal);
    this.directoriesByDownload.set(download, directory);
    try {
      await this.client.runAuthorized((serverUrl, headers) =>
        runTransfer({ ...transfer, signal: download.signal }, (timedTransfer) =>
          this.fileStore.downloadFile(
            { ...timedTransfer, url: serverUrl + path, headers },
            directory,
            file.name,
          ),
        ),
      );
    } finally {
      this.directoriesByDownload.delete(download);
    }
    return this.requireFileUri(directory);
  }

  async saveOfflineCopy(domainId: string, file: FileLocator, transfer: Transfer): Promise<void> {
    const directory = this.getCopyDirectory('documents', domainId, file.storageKey);
    if (!(await this.fileStore.findFileUri(directory))) {
      const uri = await this.loadFile(domainId, file, transfer);
      await this.fileStore.copyFile(uri, directory, file.name);
      await this.fileStore.removeDirectory(
        this.getCopyDirectory('cache', domainId, file.storageKey),
      );
    }
  }

  removeOfflineCopy(domainId: string, storageKey: string): Promise<void> {
    return this.fileStore.removeDirectory(this.getCopyDirectory('documents', domainId, storageKey));
  }

  listStagedKeys(): Promise<string[]> {
    return this.fileStore.listSubdirectories(`documents/${this.accountPath}/uploads`);
  }

  removeStagedFile(localKey: string): Promise<void> {
    return this.fileStore.removeDirectory(this.getUploadDirectory(localKey));
  }

  /** The domains that have files on the phone. An id can occur more than once. */
  async listDomainIds(): Promise<string[]> {
    return [
      ...(await this.fileStore.listSubdirectories(`documents/${this.accountPath}/domains`)),
      ...(await this.fileStore.listSubdirectories(`cache/${this.accountPath}/domains`)),
    ];
  }

  removeDomainFiles(domainId: string): Promise<void> {
    return this.removeFromRoots(`${this.accountPath}/domains/${domainId}`);
  }

  removeAllFiles(): Promise<void> {
    return this.removeFromRoots(this.accountPath);
  }

  private async removeFromRoots(path: string): Promise<void> {
    // A download that completed later would create its directory again.
    for (const [download, directory] of this.directoriesByDownload) {
      if (directory.startsWith(`cache/${path}/`)) {
        download.abort();
      }
    }
    await this.fileStore.removeDirectory(`documents/${path}`);
    await this.fileStore.removeDirectory(`cache/${path}`);
  }

  private getUploadDirectory(localKey: string): string {
    return `documents/${this.accountPath}/uploads/${localKey}`;
  }

  private getCopyDirectory(root: Root, domainId: string, storageKey: string): string {
    return `${root}/${this.accountPath}/domains/${domainId}/${storageKey}`;
  }

  private async requireFileUri(directory: string): Promise<string> {
    const uri = await this.fileStore.findFileUri(directory);
    if (!uri) {
      // The 4xx status makes the outbox reject the item instead of retrying it.
      throw new AppError({
        code: 'local_file_missing',
        status: 410,
        message: `Directory ${directory} holds no file`,
      });
    }
    return uri;
  }
}
