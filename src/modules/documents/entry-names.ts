import type { Document } from '../../api/documents/document-queries';
import { isLocalFile } from '../../api/files/file-info';
import type { Synced } from '../../offline/pending-overlay';
import { AppError } from '../../utils/app-error';

interface NamedEntry {
  id: string;
  name: string;
}

/** Compares as the server does: ignoring case and Unicode normalization. */
export function isSameName(left: string, right: string): boolean {
  return left.toLowerCase().normalize('NFC') === right.toLowerCase().normalize('NFC');
}

/** The lower-case extension with its dot, or the empty string. */
export function getExtension(fileName: string): string {
  return /\.\d*[a-z][a-z\d]*$/.exec(fileName.toLowerCase())?.[0] ?? '';
}

/** Adds the previous extension to a new name that has none, since other apps need it. */
export function restoreExtension(name: string, previousName: string): string {
  return getExtension(name) ? name : name + getExtension(previousName);
}

/** Throws `name_conflict` from cached data, so that a form also shows the conflict offline. */
export function assertNameAvailable(siblings: NamedEntry[], { id, name }: NamedEntry): void {
  if (siblings.some((sibling) => sibling.id !== id && isSameName(sibling.name, name))) {
    throw new AppError({
      code: 'name_conflict',
      message: `name "${name}" is already used in the folder`,
    });
  }
}

/** Whether an upload will become a version of `document`. */
export function isUploadTo(upload: Document, document: Document): boolean {
  return upload.folderId === document.folderId && isSameName(upload.name, document.name);
}

/** Leaves one row per name: the next pending upload with that name, if there is one. */
export function mergePendingUploads(
  documents: Synced<Document>[],
  unsentUploads: Synced<Document>[],
): Synced<Document>[] {
  const pendingUploads = unsentUploads.filter((upload) => upload.syncState === 'pending');
  const rows = documents.map((document) => {
    const isRejectedUpload = isLocalFile(document) && document.syncState === 'rejected';
    const nextUpload = pendingUploads.find((upload) => isUploadTo(upload, document));
    return nextUpload && !isRejectedUpload ? nextUpload : document;
  });
  return [...new Set(rows)];
}
