import { executeStatement } from '../database/connection.js';

// With graphile-worker's exponential backoff, the last attempt is about 3.5 hours after the first.
const MAX_ATTEMPTS = 10;

type QueuedJobName = 'send_push' | 'check_push_receipts';

/** Adds one job per payload in the current transaction, so that the jobs commit with the write. */
export async function enqueueJobs(
  jobName: QueuedJobName,
  payloads: object[],
  delayMinutes = 0,
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  await executeStatement(
    `SELECT graphile_worker.add_job($jobName, payload, max_attempts => ${MAX_ATTEMPTS},
                                    run_at => now() + make_interval(mins => $delayMinutes))
     FROM json_array_elements($payloads) AS payload`,
    { jobName, payloads: JSON.stringify(payloads), delayMinutes },
  );
}
