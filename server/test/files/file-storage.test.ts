import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openFileStorage } from '../../src/storage/file-storage.js';
import { services } from '../support/client.js';

function createEmptyDirectory() {
  return mkdtemp(join(services.config.storageDirectory, 'empty-'));
}

describe('openFileStorage', () => {
  it('names STORAGE_DIRECTORY when it is missing', async () => {
    const directory = join(await createEmptyDirectory(), 'missing');

    expect(() => openFileStorage(directory)).toThrow('STORAGE_DIRECTORY');
  });

  it('names STORAGE_DIRECTORY when it is a file', async () => {
    const filePath = join(await createEmptyDirectory(), 'file');
    await writeFile(filePath, '');

    expect(() => openFileStorage(filePath)).toThrow('STORAGE_DIRECTORY');
  });

  it('allows a clean-up before the first upload', async () => {
    const fileStorage = openFileStorage(await createEmptyDirectory());

    await expect(fileStorage.deleteUploadsBefore(new Date())).resolves.toBeUndefined();
  });
});
