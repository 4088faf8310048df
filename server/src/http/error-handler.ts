import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { getViolatedConstraint, isDatabaseUnavailable } from '../database/errors.js';
import { LIMITS } from '../limits.js';
import { ApiError } from './errors.js';

// The shape of the errors that Express and its body parser raise for a malformed request.
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unreachable');
  }
  if (getViolatedConstraint(error)?.endsWith('_pkey')) {
    return new ApiError(409, 'id_conflict', 'A record with this id already exists');
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ApiError(
      413,
      'payload_too_large',
      `The JSON body exceeds ${LIMITS.jsonBodyBytes} bytes`,
    );
  }
  if (clientError) {
    return new ApiError(clientError.status, 'bad_request', clientError.message);
  }
  return new ApiError(500, 'internal_error', 'Unexpected server error');
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) {
    // pino-http includes `response.err` in the request's log line.
    response.err = error;
  }
  if (typeof details?.retryAfterSeconds === 'number') {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status).json({ code, message, details });
}
