import { accessSync, constants, mkdirSync, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { OperatorError } from '../process.js';

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** File contents in a directory, which several servers can share. */
export class FileStorage {
  /** Holds uploads in progress. It is inside the storage directory, so that a rename is atomic. */
  readonly uploadDirectory: string;
  private readonly directory: string;

  constructor(directory: string) {
    this.directory = resolve(directory);
    this.uploadDirectory = join(this.directory, 'uploads');
  }

  getFilePath(storageKey: string): string {
    return join(this.directory, storageKey.slice(0, 2), storageKey);
  }

  /** Moves a finished upload to its key. It resolves once the file would survive a power loss. */
  async storeUpload(uploadPath: string, storageKey: string): Promise<void> {
    const filePath = this.getFilePath(storageKey);
    await syncToDisk(uploadPath);
    await mkdir(dirname(filePath), { recursive: true });
    await rename(uploadPath, filePath);
    await syncToDisk(dirname(filePath));
  }

  deleteFile(storageKey: string): Promise<void> {
    return rm(this.getFilePath(storageKey), { force: true });
  }

  /** Deletes the partial uploads that a killed server left behind. */
  async deleteUploadsBefore(cutoff: Date): Promise<void> {
    for (const name of await readdir(this.uploadDirectory)) {
      const uploadPath = join(this.uploadDirectory, name);
      // An upload can finish, and so disappear, during this loop.
      const stats = statSync(uploadPath, { throwIfNoEntry: false });
      if (stats && stats.mtime < cutoff) {
        await rm(uploadPath, { force: true });
      }
    }
  }
}

/** `directory` is never created here, because a missing one usually means an unmounted volume. */
export function openFileStorage(directory: string): FileStorage {
  const fileStorage = new FileStorage(directory);
  try {
    accessSync(directory, constants.W_OK);
    mkdirSync(fileStorage.uploadDirectory, { recursive: true });
    accessSync(fileStorage.uploadDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `STORAGE_DIRECTORY (${directory}) must be an existing, writable directory. ${String(error)}`,
    );
  }
  return fileStorage;
}
