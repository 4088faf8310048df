import { z } from 'zod';

export const ERROR_CODES = [
  'bad_request',
  'validation_failed',
  'payload_too_large',
  'limit_exceeded',
  'unauthenticated',
  'forbidden',
  'not_found',
  'id_conflict',
  'idempotency_key_reused',
  'invalid_transition',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  'account_unknown',
  'account_disabled',
  'invalid_credentials',
  'invalid_refresh_token',
  'code_unknown',
  'membership_required',
  'membership_removed',
  'last_admin',
  'member_unknown',
  'team_unknown',
  'manager_role_required',
  'file_too_large',
  'file_unknown',
  'file_type_unsupported',
  'current_password_incorrect',
  'name_conflict',
  'folder_unknown',
  'folder_cycle',
  'folder_not_empty',
  'folder_too_deep',
  'team_in_use',
  'invalid_time_range',
  'ticket_closed',
  'ticket_unknown',
  'template_unknown',
  'template_changed',
  'stale_decision',
  'comment_required',
  'overlap',
  'plate_conflict',
  'vehicle_unknown',
  'vehicle_in_maintenance',
  'vehicle_in_use',
  'odometer_in_below_odometer_out',
  'trip_unknown',
  'receipt_required',
  'amount_not_whole',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export const errorSchema = z
  .object({
    code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Error' });

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export interface FieldError {
  path: string;
  message: string;
}

export function createValidationError(fields: FieldError[]): ApiError {
  const message = fields.map((field) => `${field.path}: ${field.message}`).join('; ');
  return new ApiError(422, 'validation_failed', message, { fields });
}

/** The error for an action that the record's status does not allow. */
export function createTransitionError(message: string): ApiError {
  return new ApiError(422, 'invalid_transition', message);
}

/** Returns `record`, or throws 404 when the query for `description` found no row. */
export function requireRecord<Row>(record: Row | null | undefined, description: string): Row {
  if (record === null || record === undefined) {
    throw new ApiError(404, 'not_found', `${description} was not found`);
  }
  return record;
}

/** Throws 403 unless a policy function allowed `action`. */
export function assertAllowed(isAllowed: boolean, action: string): void {
  if (!isAllowed) {
    throw new ApiError(403, 'forbidden', `The caller is not allowed to ${action}`);
  }
}

/** Throws 422 when a write would raise `collectionName` above `limit` entries. */
export function assertWithinLimit(collectionName: string, count: number, limit: number): void {
  if (count > limit) {
    throw new ApiError(422, 'limit_exceeded', `${collectionName} is limited to ${limit} entries`, {
      limit,
    });
  }
}

/** Throws 422 unless `end` is later than `start`. */
export function assertTimeRange(start: Date, end: Date): void {
  if (end <= start) {
    throw new ApiError(
      422,
      'invalid_time_range',
      `The end (${end.toISOString()}) is not later than the start (${start.toISOString()})`,
    );
  }
}
