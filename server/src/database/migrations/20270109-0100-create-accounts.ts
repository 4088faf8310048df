import { defineSqlMigration } from './sql-migration.js';

export const createAccounts = defineSqlMigration({
  name: '20270109-0100-create-accounts',
  up: `
    CREATE TABLE users (
      id UUID PRIMARY KEY,
      email TEXT NOT NULL UNIQUE,
      display_name TEXT NOT NULL,
      password_hash TEXT NOT NULL,
      photo_key TEXT,
      presence TEXT NOT NULL DEFAULT 'available' CHECK (presence IN ('available', 'busy', 'away', 'off')),
      disabled_at TIMESTAMPTZ(3),
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL
    );

    CREATE TABLE sessions (
      id UUID PRIMARY KEY,
      user_id UUID NOT NULL REFERENCES users,
      refresh_token_hash TEXT NOT NULL UNIQUE,
      previous_refresh_token_hash TEXT UNIQUE,
      expires_at TIMESTAMPTZ(3) NOT NULL,
      created_at TIMESTAMPTZ(3) NOT NULL
    );
    CREATE INDEX sessions_user ON sessions (user_id);

    CREATE TABLE idempotency_keys (
      user_id UUID NOT NULL,
      key TEXT NOT NULL,
      request_hash TEXT NOT NULL,
      response_body TEXT,
      created_at TIMESTAMPTZ(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, key)
    );

    -- rate-limiter-flexible defines this table's columns.
    CREATE TABLE rate_limits (
      key VARCHAR(255) PRIMARY KEY,
      points INTEGER NOT NULL DEFAULT 0,
      expire BIGINT
    );`,
  down: 'DROP TABLE rate_limits, idempotency_keys, sessions, users',
});
