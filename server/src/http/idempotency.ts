import { createHash } from 'node:crypto';
import type { Request } from 'express';
import { executeStatement, selectRows } from '../database/connection.js';
import { ApiError, createValidationError } from './errors.js';

export const IDEMPOTENCY_KEY_PATTERN = /^[\x21-\x7e]{1,200}$/;

function hashRequest(request: Request): string {
  return createHash('sha256')
    .update(JSON.stringify([request.method, request.originalUrl, request.body]))
    .digest('base64url');
}

async function findStoredResponse(
  userId: string,
  key: string,
  requestHash: string,
): Promise<string | null> {
  const [stored] = await selectRows<{ responseBody: string | null }>(
    `SELECT response_body AS "responseBody" FROM idempotency_keys
     WHERE user_id = $userId AND key = $key AND request_hash = $requestHash`,
    { userId, key, requestHash },
  );
  if (!stored) {
    throw new ApiError(
      422,
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used for a different request`,
    );
  }
  return stored.responseBody;
}

/**
 * Calls `performWrite` at most once per user and Idempotency-Key, and returns its serialized
 * response. It must run inside the write's transaction, so that the key commits with the write.
 */
export async function runIdempotently(
  request: Request,
  userId: string,
  performWrite: () => Promise<string | null>,
): Promise<string | null> {
  const key = request.get('Idempotency-Key');
  if (key === undefined) {
    return performWrite();
  }
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) {
    throw createValidationError([
      { path: 'Idempotency-Key', message: 'Expected 1 to 200 visible ASCII characters' },
    ]);
  }

  // A concurrent duplicate blocks on this insert until the first transaction ends.
  const requestHash = hashRequest(request);
  const insertedRows = await selectRows(
    `INSERT INTO idempotency_keys (user_id, key, request_hash) VALUES ($userId, $key, $requestHash)
     ON CONFLICT DO NOTHING RETURNING key`,
    { userId, key, requestHash },
  );
  if (insertedRows.length === 0) {
    return findStoredResponse(userId, key, requestHash);
  }

  const responseBody = await performWrite();
  await executeStatement(
    'UPDATE idempotency_keys SET response_body = $responseBody WHERE user_id = $userId AND key = $key',
    { userId, key, responseBody },
  );
  return responseBody;
}
