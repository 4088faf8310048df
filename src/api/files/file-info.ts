import type { Schemas } from '../request';

export const LOCAL_KEY_PREFIX = 'local-';

/** A stored file, or a picked one, whose `storageKey` is a local key until the outbox uploads it. */
export type FileInfo = Schemas['FileInfo'];

export type FileLocator = Pick<FileInfo, 'storageKey' | 'name'>;

export function isLocalFile({ storageKey }: FileLocator): boolean {
  return storageKey.startsWith(LOCAL_KEY_PREFIX);
}

export function isImage({ mime }: { mime: string }): boolean {
  return mime.startsWith('image/');
}

export function isPdf({ mime }: { mime: string }): boolean {
  return mime === 'application/pdf';
}
