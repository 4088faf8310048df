import { isDeadlock } from './errors.js';

const MAX_RETRY_COUNT = 2;

/** PostgreSQL ends a deadlock by rolling back one of its transactions, which can then run again. */
export function retryOnDeadlock<Result>(
  runTransaction: () => Promise<Result>,
  retryCount = MAX_RETRY_COUNT,
): Promise<Result> {
  return runTransaction().catch((error: unknown) => {
    if (retryCount === 0 || !isDeadlock(error)) {
      throw error;
    }
    return retryOnDeadlock(runTransaction, retryCount - 1);
  });
}
