import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createInstallation, seedInstallation } from './installation.js';

const SAMPLE_INTERVAL_MS = 25;

async function readResidentMegabytes(processId) {
  const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', processId]);
  return (Number(stdout) * 1024) / 1_000_000;
}

it("raises the server's memory by under 150 MB during twenty parallel 25 MiB uploads", async () => {
  const installation = await createInstallation();
  const { domainId, createClient } = await seedInstallation(installation);
  const server = await installation.startServer();
  const content = randomBytes(25 * 1024 * 1024);
  const idleMegabytes = await readResidentMegabytes(server.processId);
  const samples = [];

  const sampler = setInterval(
    () => samples.push(readResidentMegabytes(server.processId)),
    SAMPLE_INTERVAL_MS,
  );
  await Promise.all(
    Array.from({ length: 20 }, () =>
      createClient(server)
        .post('/files')
        .field({ domainId })
        .attach('file', content, 'large.bin')
        .expect(201),
    ),
  );
  clearInterval(sampler);

  const increaseMegabytes = Math.max(...(await Promise.all(samples))) - idleMegabytes;
  console.log(
    `Resident memory rose by ${increaseMegabytes.toFixed(0)} MB (${samples.length} samples)`,
  );
  expect(increaseMegabytes).toBeLessThan(150);
});
