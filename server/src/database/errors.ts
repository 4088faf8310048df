import pg from 'pg';
import { ConnectionError, DatabaseError, UniqueConstraintError } from 'sequelize';

// SQLSTATE classes 08 (connection exception) and 57P (server shutdown or start-up).
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|57P)/;
const DEADLOCK_SQLSTATE = '40P01';

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) {
    return error instanceof ConnectionError;
  }
  // A query error that PostgreSQL didn't send comes from a broken socket.
  return (
    !(error.parent instanceof pg.DatabaseError) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(error.parent.code ?? '')
  );
}

/** Returns the name of the constraint that `error` reports as violated, if any. */
export function getViolatedConstraint(error: unknown): string | undefined {
  const isQueryError = error instanceof DatabaseError || error instanceof UniqueConstraintError;
  return isQueryError && error.parent instanceof pg.DatabaseError
    ? error.parent.constraint
    : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    error.parent instanceof pg.DatabaseError &&
    error.parent.code === DEADLOCK_SQLSTATE
  );
}
