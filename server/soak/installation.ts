import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createAccessToken, seedBenchCompany } from '../bench/company.js';
import { startServerProcess } from '../bench/server-process.js';
import { createDevelopmentServices } from '../dev/services.js';
import { closeDatabase, connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrator.js';
import { startCluster } from './postgres-cluster.js';

/** An empty cluster and storage directory, on which compiled servers can be started. */
export async function createInstallation() {
  const cluster = await startCluster();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'worklane-soak-'));
  onTestFinished(() => rm(storageDirectory, { recursive: true }));
  const environment = { DATABASE_URL: cluster.databaseUrl, STORAGE_DIRECTORY: storageDirectory };

  async function startServer() {
    const server = await startServerProcess(['dist/main.js'], environment);
    onTestFinished(() => server.stop());
    return server;
  }
  return { cluster, storageDirectory, environment, startServer };
}

/** Migrates the installation and adds a company. `createClient` acts as one of its members. */
export async function seedInstallation({ environment }) {
  await connectDatabase(environment.DATABASE_URL);
  await migrateDatabase();
  const { domainId, callerIds } = await seedBenchCompany(0.1);
  const accessToken = await createAccessToken(
    callerIds.member,
    createDevelopmentServices(environment).config.jwtKey,
  );
  await closeDatabase();
  return {
    domainId,
    createClient: (server) => supertest.agent(server.url).auth(accessToken, { type: 'bearer' }),
  };
}
