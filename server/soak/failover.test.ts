import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createInstallation, seedInstallation } from './installation.js';
import { runPostgresTool } from './postgres-cluster.js';

const WRITE_COUNT = 10_000;
const WRITER_COUNT = 20;
const MAX_ATTEMPT_COUNT = 300;
const RETRY_DELAY_MS = 100;

/** Sends one write until it is acknowledged. It has no id, so only its key prevents a duplicate. */
async function sendUntilAcknowledged(clients, path, writeIndex, statusCounts) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const client = clients[(writeIndex + attemptIndex) % clients.length];
    const response = await client
      .post(path)
      .set('Idempotency-Key', `write-${writeIndex}`)
      .timeout(15_000)
      .send({ title: `Write ${writeIndex}` })
      .catch(() => ({ status: 'no response' }));
    statusCounts[response.status] = (statusCounts[response.status] ?? 0) + 1;
    if (response.status === 201) {
      return response.body.id;
    }
    await setTimeout(attemptIndex === 0 ? 0 : RETRY_DELAY_MS);
  }
  throw new Error(`Write ${writeIndex} was not acknowledged in ${MAX_ATTEMPT_COUNT} attempts`);
}

it('stores each of 10,000 retried writes once while a server is killed and PostgreSQL restarts', async () => {
  const installation = await createInstallation();
  const { domainId, createClient } = await seedInstallation(installation);
  const servers = [await installation.startServer(), await installation.startServer()];
  const clients = servers.map(createClient);
  const faultsByWriteIndex = {
    3000: () => servers[0].stop('SIGKILL'),
    6000: installation.cluster.restartAbruptly,
  };
  const writeIndexes = Array(WRITE_COUNT).keys();
  const acknowledgedIds = [];
  const statusCounts = {};

  async function runWriter() {
    for (const writeIndex of writeIndexes) {
      await faultsByWriteIndex[writeIndex]?.();
      acknowledgedIds.push(
        await sendUntilAcknowledged(
          clients,
          `/domains/${domainId}/tasks`,
          writeIndex,
          statusCounts,
        ),
      );
    }
  }
  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));

  console.log('Responses:', statusCounts);
  const { stdout } = await runPostgresTool('psql', [
    '-Atc',
    'SELECT id FROM tasks ORDER BY id',
    installation.cluster.databaseUrl,
  ]);
  expect(stdout.trim().split('\n')).toEqual(acknowledgedIds.sort());
});
