import { defineSqlMigration } from './sql-migration.js';

export const createPushSettings = defineSqlMigration({
  name: '20270109-0300-create-push-settings',
  up: `
    CREATE TABLE push_tokens (
      token TEXT PRIMARY KEY,
      session_id UUID NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
    );

    -- toggles maps a module's name to a boolean. A module without an entry is enabled.
    CREATE TABLE notification_settings (
      user_id UUID PRIMARY KEY REFERENCES users,
      toggles JSONB NOT NULL
    );`,
  down: 'DROP TABLE notification_settings, push_tokens',
});
