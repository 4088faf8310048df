import { defineSqlMigration } from './sql-migration.js';

export const linkWorkToTickets = defineSqlMigration({
  name: '20270109-0910-link-work-to-tickets',
  up: `
    ALTER TABLE tasks ADD COLUMN ticket_id UUID REFERENCES tickets;
    CREATE INDEX tasks_by_ticket ON tasks (ticket_id) WHERE ticket_id IS NOT NULL;

    ALTER TABLE events ADD COLUMN ticket_id UUID REFERENCES tickets;
    CREATE INDEX events_by_ticket ON events (ticket_id) WHERE ticket_id IS NOT NULL;`,
  down: 'ALTER TABLE events DROP COLUMN ticket_id; ALTER TABLE tasks DROP COLUMN ticket_id',
});
