import { defineSqlMigration } from './sql-migration.js';

export const createNotifications = defineSqlMigration({
  name: '20270109-0150-create-notifications',
  up: `
    CREATE TABLE notifications (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      user_id UUID NOT NULL,
      actor_id UUID NOT NULL,
      type TEXT NOT NULL,
      record_id UUID NOT NULL,
      title TEXT NOT NULL,
      read_at TIMESTAMPTZ(3),
      created_at TIMESTAMPTZ(3) NOT NULL,
      FOREIGN KEY (domain_id, user_id) REFERENCES memberships
    );
    CREATE INDEX notifications_recipient ON notifications (user_id, domain_id, created_at, id);
    CREATE INDEX notifications_unread ON notifications (user_id, domain_id) WHERE read_at IS NULL;
    CREATE INDEX notifications_unread_by_record ON notifications (record_id) WHERE read_at IS NULL;`,
  down: 'DROP TABLE notifications',
});
