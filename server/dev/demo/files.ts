import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileInfo } from '../../src/database/models/stored-file.js';
import { attachFile, type FileOwner } from '../../src/modules/files/file-references.js';
import { storeFile } from '../../src/modules/files/files.service.js';
import type { DemoCompany, PersonKey } from './company.js';

interface DemoFile {
  name: string;
  content: Uint8Array;
  uploader: PersonKey;
}

/** Stores a file in Norfield Services and attaches it to `owner`. */
export async function seedFile(
  { fileStorage, norfieldId: domainId, userIds }: DemoCompany,
  owner: FileOwner,
  { name, content, uploader }: DemoFile,
): Promise<FileInfo> {
  const path = join(fileStorage.uploadDirectory, randomUUID());
  await writeFile(path, content);
  const { storageKey } = await storeFile(fileStorage, userIds[uploader], {
    domainId,
    name,
    path,
    sizeBytes: content.length,
  });
  return attachFile({ domainId, userId: userIds[uploader] }, owner, storageKey);
}
