import { createHash } from 'node:crypto';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { getSequelize } from '../database/connection.js';
import { ApiError } from './errors.js';

const WINDOW_SECONDS = 15 * 60;

export interface FailureLimit {
  key: string;
  maxFailureCount: number;
}

let limiter: RateLimiterPostgres | undefined;

// The limiter only counts. Each FailureLimit has its own maximum, so `points` is not used.
function getLimiter(): RateLimiterPostgres {
  limiter ??= new RateLimiterPostgres({
    storeClient: getSequelize(),
    tableName: 'rate_limits',
    tableCreated: true,
    points: 1,
    duration: WINDOW_SECONDS,
  });
  return limiter;
}

function hashKey(limit: FailureLimit): string {
  return createHash('sha256').update(limit.key).digest('base64url');
}

function createRateLimitError(counter: RateLimiterRes): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(counter.msBeforeNext / 1000));
  return new ApiError(
    429,
    'rate_limited',
    `Too many failed attempts; retry after ${retryAfterSeconds} seconds`,
    { retryAfterSeconds },
  );
}

async function assertBelowLimits(limits: FailureLimit[]): Promise<void> {
  for (const limit of limits) {
    const counter = await getLimiter().get(hashKey(limit));
    if (counter && counter.consumedPoints >= limit.maxFailureCount) {
      throw createRateLimitError(counter);
    }
  }
}

async function recordFailure(limits: FailureLimit[]): Promise<void> {
  for (const limit of limits) {
    const counter = await getLimiter().penalty(hashKey(limit));
    if (counter.consumedPoints > limit.maxFailureCount) {
      throw createRateLimitError(counter);
    }
  }
}

/**
 * Runs `verifySecret` unless a limit is reached, and counts it as a failure if it throws ApiError.
 * Call it outside a transaction, because a rollback would undo the count.
 */
export async function limitFailures<Result>(
  limits: FailureLimit[],
  verifySecret: () => Promise<Result>,
): Promise<Result> {
  await assertBelowLimits(limits);
  const result = await verifySecret().catch(async (error: unknown) => {
    if (error instanceof ApiError) {
      await recordFailure(limits);
    }
    throw error;
  });
  // Parallel guesses all pass the first check. This one refuses a correct guess among them.
  await assertBelowLimits(limits);
  return result;
}
