import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type RunnerOptions } from 'graphile-worker';
import type { Services } from '../services.js';
import { createJobHandlers, CRONTAB } from './job-handlers.js';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;
// graphile-worker reports every completed job at its info level.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

interface JobWorker {
  /** Takes no further job, and resolves when the jobs in progress have finished. */
  stop: () => Promise<void>;
}

export function buildRunnerOptions(services: Services): RunnerOptions {
  return {
    connectionString: services.config.databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    noHandleSignals: true,
    taskList: createJobHandlers(services),
    crontab: CRONTAB,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => services.logger[LOG_LEVELS[level]](message)),
  };
}

async function runWorker(services: Services, signal: AbortSignal): Promise<void> {
  const runner = await run(buildRunnerOptions(services));
  // stop() rejects only if the runner is already stopping.
  const abortListener = addAbortListener(signal, () => void runner.stop().catch(() => undefined));
  await runner.promise.finally(() => abortListener[Symbol.dispose]());
}

// An idle runner reconnects by itself, but it exits if PostgreSQL is down when a job finishes.
async function runWorkerUntilAborted(services: Services, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runWorker(services, signal).catch((error: unknown) =>
      services.logger.error({ err: error }, 'Job worker failed'),
    );
    await setTimeout(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
  }
}

export function startJobWorker(services: Services): JobWorker {
  const abortController = new AbortController();
  const completion = runWorkerUntilAborted(services, abortController.signal);
  return {
    stop: () => {
      abortController.abort();
      return completion;
    },
  };
}
