import { createHash } from 'node:crypto';
import type { Request } from 'express';
import { executeStatement, runInTransaction, selectRows } from '../database/connection.js';
import { ApiError, createValidationError } from './errors.js';

export const IDEMPOTENCY_KEY_PATTERN = /^[\x21-\x7e]{1,200}$/;

interface StoredWrite {
  requestHash: string;
  responseBody: string | null;
}

function hashRequest(request: Request): string {
  return createHash('sha256')
    .update(JSON.stringify([request.method, request.originalUrl, request.body]))
    .digest('base64url');
}

async function findStoredWrite(userId: string, key: string): Promise<StoredWrite | undefined> {
  const [storedWrite] = await selectRows<StoredWrite>(
    `SELECT request_hash AS "requestHash", response_body AS "responseBody" FROM idempotency_keys
     WHERE user_id = $userId AND key = $key`,
    { userId, key },
  );
  return storedWrite;
}

/**
 * Runs `performWrite` in a transaction that commits at most once per user and Idempotency-Key, and
 * returns the serialized response of the write that committed.
 */
export async function runIdempotently(
  request: Request,
  userId: string,
  performWrite: () => Promise<string | null>,
): Promise<string | null> {
  const key = request.get('Idempotency-Key');
  if (key === undefined) {
    return runInTransaction(performWrite);
  }
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) {
    throw createValidationError([
      { path: 'Idempotency-Key', message: 'Expected 1 to 200 visible ASCII characters' },
    ]);
  }

  const requestHash = hashRequest(request);
  try {
    return await runInTransaction(async () => {
      const responseBody = await performWrite();
      // A concurrent duplicate blocks on this insert until the first transaction ends.
      await executeStatement(
        `INSERT INTO idempotency_keys (user_id, key, request_hash, response_body)
         VALUES ($userId, $key, $requestHash, $responseBody)`,
        { userId, key, requestHash, responseBody },
      );
      return responseBody;
    });
  } catch (error) {
    // A replay is always rolled back: either its write is refused, or its key already exists.
    const storedWrite = await findStoredWrite(userId, key);
    if (!storedWrite) {
      throw error;
    }
    if (storedWrite.requestHash !== requestHash) {
      throw new ApiError(
        422,
        'idempotency_key_reused',
        `Idempotency-Key ${key} was used for a different request`,
      );
    }
    return storedWrite.responseBody;
  }
}
