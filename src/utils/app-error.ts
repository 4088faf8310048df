/** A failure as plain data, which the outbox can store. */
export interface Failure {
  /** An API error code, or one of the app's own, such as `network_error`. */
  code: string;
  message: string;
  /** The HTTP status; absent when no response arrived. */
  status?: number;
  details?: Record<string, unknown>;
}

export class AppError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

export function getFailure(error: unknown): Failure {
  return error instanceof AppError
    ? error.failure
    : { code: 'unexpected_error', message: String(error) };
}

/** For background work whose failure loses nothing that the user entered. */
export function logFailure(error: unknown): void {
  console.warn('Background operation failed:', error);
}

/** For a download, whose error body is not available. Without `status`, no response arrived. */
export function createHttpStatusError(status: number | undefined, message: string): AppError {
  const codesByStatus: Record<number, string> = {
    401: 'unauthenticated',
    403: 'forbidden',
    404: 'not_found',
  };
  return new AppError({
    code: status ? (codesByStatus[status] ?? 'unexpected_error') : 'network_error',
    status,
    message,
  });
}
