import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createInstallation, seedInstallation } from './installation.js';
import { runPostgresTool } from './postgres-cluster.js';

// The steps are those of docs/deployment.md.
async function restoreBackup(source, target) {
  const dumpPath = join(source.cluster.directory, 'worklane.dump');
  await runPostgresTool('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    source.cluster.databaseUrl,
  ]);
  await runPostgresTool('pg_restore', [
    '--no-owner',
    '--dbname',
    target.cluster.databaseUrl,
    dumpPath,
  ]);
  await cp(source.storageDirectory, target.storageDirectory, { recursive: true });
}

it("serves a task's attachment from a backup restored into an empty server", async () => {
  const source = await createInstallation();
  const { domainId, createClient } = await seedInstallation(source);
  const sourceClient = createClient(await source.startServer());
  const tasksPath = `/domains/${domainId}/tasks`;
  const content = randomBytes(100_000);
  const { body: file } = await sourceClient
    .post('/files')
    .field({ domainId })
    .attach('file', content, 'plan.bin');
  const { body: task } = await sourceClient.post(tasksPath).send({ title: 'Übergabe' });
  await sourceClient.post(`${tasksPath}/${task.id}/attachments`).send(file).expect(201);
  const target = await createInstallation();

  await restoreBackup(source, target);

  const targetClient = createClient(await target.startServer());
  const [{ attachments }] = (await targetClient.get(`${tasksPath}?q=ubergabe`)).body.items;
  expect(
    (await targetClient.get(`/files/${attachments[0].storageKey}`).responseType('blob')).body,
  ).toEqual(content);
});
