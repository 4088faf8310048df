import { runOnce } from 'graphile-worker';
import { createMemoryPushSender } from '../../dev/memory-push-sender.js';
import { executeStatement } from '../../src/database/connection.js';
import { buildRunnerOptions } from '../../src/jobs/job-worker.js';
import { createLogger } from '../../src/logger.js';
import { services } from './client.js';

export function createJobServices(databaseUrl = services.config.databaseUrl) {
  return {
    ...services,
    config: { ...services.config, databaseUrl },
    logger: createLogger('silent'),
    pushSender: createMemoryPushSender(),
  };
}

/** Runs the jobs that are queued now, including delayed ones, and returns the sent messages. */
export async function runQueuedJobs(jobServices = createJobServices()) {
  await executeStatement(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await runOnce({ ...buildRunnerOptions(jobServices), concurrency: 1 });
  return jobServices.pushSender.sentMessages;
}
