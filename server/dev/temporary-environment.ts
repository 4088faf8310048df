import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase, dropDisposableDatabase } from './databases.js';

export type TemporaryEnvironment = Record<'DATABASE_URL' | 'STORAGE_DIRECTORY', string>;

/** Creates an empty database and storage directory, and returns their settings. */
export async function createTemporaryEnvironment(purpose: string): Promise<TemporaryEnvironment> {
  return {
    DATABASE_URL: await createTemporaryDatabase(purpose),
    STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), `worklane-${purpose}-`)),
  };
}

export async function removeTemporaryEnvironment(environment: TemporaryEnvironment): Promise<void> {
  await dropDisposableDatabase(environment.DATABASE_URL);
  await rm(environment.STORAGE_DIRECTORY, { recursive: true });
}
