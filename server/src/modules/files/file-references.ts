import { Transaction } from 'sequelize';
import { FileReference, type FileRecordType } from '../../database/models/file-reference.js';
import { StoredFile, type FileInfo } from '../../database/models/stored-file.js';
import { ApiError, requireRecord } from '../../http/errors.js';

export interface FileOwner {
  recordType: FileRecordType;
  recordId: string;
}

/** The caller. `domainId` is absent for a profile photo, which belongs to no domain. */
interface Uploader {
  userId: string;
  domainId?: string;
}

async function findReferencedKeys(owner: FileOwner): Promise<string[]> {
  const references = await FileReference.findAll({ where: { ...owner }, raw: true });
  return references.map((reference) => reference.storageKey);
}

/**
 * Makes files readable through `owner`, and returns them in the order of `storageKeys`. A file that
 * `owner` doesn't reference yet must be the caller's own upload to this domain.
 */
async function attachFiles(
  uploader: Uploader,
  owner: FileOwner,
  storageKeys: string[],
): Promise<FileInfo[]> {
  const referencedKeys = await findReferencedKeys(owner);
  const storedFiles = await StoredFile.findAll({
    where: { storageKey: storageKeys },
    lock: Transaction.LOCK.KEY_SHARE,
    raw: true,
  });
  const files = storageKeys.map((storageKey) => {
    const file = storedFiles.find((storedFile) => storedFile.storageKey === storageKey);
    const isOwnUpload =
      file?.uploaderId === uploader.userId &&
      file.domainId === (uploader.domainId ?? file.domainId);
    if (!file || !(isOwnUpload || referencedKeys.includes(storageKey))) {
      throw new ApiError(
        422,
        'file_unknown',
        `storageKey ${storageKey} is not an upload of user ${uploader.userId} to this domain`,
      );
    }
    return { storageKey, name: file.name, mime: file.mime, sizeBytes: file.sizeBytes };
  });

  await FileReference.bulkCreate(
    storageKeys.map((storageKey) => ({ ...owner, storageKey })),
    { ignoreDuplicates: true },
  );
  return files;
}

export async function attachFile(
  uploader: Uploader,
  owner: FileOwner,
  storageKey: string,
): Promise<FileInfo> {
  const [file] = await attachFiles(uploader, owner, [storageKey]);
  return requireRecord(file, `File ${storageKey}`);
}

/** Removes `owner`'s references to every file except `retainedKeys`. */
export async function detachFiles(owner: FileOwner, retainedKeys: string[] = []): Promise<void> {
  const storageKeys = (await findReferencedKeys(owner)).filter(
    (storageKey) => !retainedKeys.includes(storageKey),
  );
  if (storageKeys.length > 0) {
    await FileReference.destroy({ where: { ...owner, storageKey: storageKeys } });
    await StoredFile.update({ lastUsedAt: new Date() }, { where: { storageKey: storageKeys } });
  }
}

/** Sets the complete list of `owner`'s receipts, which must be photos or PDFs. */
export async function replaceReceipts(
  uploader: Uploader,
  owner: FileOwner,
  storageKeys: string[],
): Promise<FileInfo[]> {
  const files = await attachFiles(uploader, owner, storageKeys);
  const invalidFile = files.find(
    ({ mime }) => !mime.startsWith('image/') && mime !== 'application/pdf',
  );
  if (invalidFile) {
    throw new ApiError(
      422,
      'file_type_unsupported',
      `Receipt ${invalidFile.storageKey} has the type ${invalidFile.mime}; expected an image or a PDF`,
    );
  }
  await detachFiles(owner, storageKeys);
  return files;
}
