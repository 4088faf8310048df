import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import { subDays } from 'date-fns/subDays';
import { fileTypeFromFile } from 'file-type';
import { selectRows } from '../../database/connection.js';
import { StoredFile } from '../../database/models/stored-file.js';
import type { CallerSession } from '../../http/access-token.js';
import { findCaller } from '../../http/authentication.js';
import { requireRecord } from '../../http/errors.js';
import type { FileStorage } from '../../storage/file-storage.js';
import { canReadFile } from './files.policy.js';
import type { Upload } from './receive-upload.js';

const UNREFERENCED_RETENTION_DAYS = 30;
// Text formats have no signature that file-type could detect.
const TEXT_MIME_TYPES: Record<string, string> = { '.txt': 'text/plain', '.csv': 'text/csv' };

export async function storeFile(
  fileStorage: FileStorage,
  uploaderId: string,
  { path, ...fields }: Upload,
): Promise<StoredFile> {
  const detectedType = await fileTypeFromFile(path);
  const mime =
    detectedType?.mime ??
    TEXT_MIME_TYPES[extname(fields.name).toLowerCase()] ??
    'application/octet-stream';
  // The row comes first, so that the clean-up job finds every stored file.
  const file = await StoredFile.create({ ...fields, storageKey: randomUUID(), uploaderId, mime });
  await fileStorage.storeUpload(path, file.storageKey);
  return file;
}

export async function findReadableFile(
  session: CallerSession,
  storageKey: string,
): Promise<StoredFile> {
  const file = await StoredFile.findByPk(storageKey);
  const isReadable = file && (await canReadFile(await findCaller(session, file.domainId), file));
  return requireRecord(isReadable ? file : null, `File ${storageKey}`);
}

export async function deleteUnreferencedFiles(fileStorage: FileStorage): Promise<void> {
  const deletedFiles = await selectRows<{ storageKey: string }>(
    `DELETE FROM files
     WHERE last_used_at < $cutoff
       AND NOT EXISTS (SELECT 1 FROM file_references WHERE storage_key = files.storage_key)
     RETURNING storage_key AS "storageKey"`,
    { cutoff: subDays(new Date(), UNREFERENCED_RETENTION_DAYS) },
  );
  for (const { storageKey } of deletedFiles) {
    await fileStorage.deleteFile(storageKey);
  }
  await fileStorage.deleteUploadsBefore(subDays(new Date(), 1));
}
