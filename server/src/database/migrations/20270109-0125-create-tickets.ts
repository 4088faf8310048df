import { defineSqlMigration } from './sql-migration.js';

export const createTickets = defineSqlMigration({
  name: '20270109-0125-create-tickets',
  up: `
    CREATE TABLE ticket_counters (
      domain_id UUID PRIMARY KEY REFERENCES domains,
      last_number INTEGER NOT NULL
    );

    CREATE TABLE tickets (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      number INTEGER NOT NULL,
      customer_name TEXT NOT NULL,
      customer_contact TEXT,
      subject TEXT NOT NULL,
      channel TEXT NOT NULL CHECK (channel IN ('phone', 'walk_in', 'email', 'other')),
      status TEXT NOT NULL CHECK (status IN ('new', 'open', 'waiting', 'resolved', 'closed')),
      assignee_id UUID,
      creator_id UUID NOT NULL,
      status_changed_at TIMESTAMPTZ(3) NOT NULL,
      resolved_at TIMESTAMPTZ(3),
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      search_text TEXT GENERATED ALWAYS AS
        (normalize_search_text(customer_name || ' ' || subject || ' #' || number::text)) STORED,
      UNIQUE (domain_id, number),
      FOREIGN KEY (domain_id, creator_id) REFERENCES memberships,
      FOREIGN KEY (domain_id, assignee_id) REFERENCES memberships,
      CHECK (status = 'closed' OR (status = 'resolved') = (resolved_at IS NOT NULL))
    );
    CREATE INDEX tickets_open ON tickets (domain_id, created_at, id)
      WHERE status IN ('new', 'open', 'waiting');
    CREATE INDEX tickets_open_by_assignee ON tickets (domain_id, assignee_id, created_at, id)
      WHERE status IN ('new', 'open', 'waiting');
    CREATE INDEX tickets_unassigned ON tickets (domain_id, created_at, id)
      WHERE status IN ('new', 'open', 'waiting') AND assignee_id IS NULL;
    CREATE INDEX tickets_resolved ON tickets (domain_id, status_changed_at, id)
      WHERE status IN ('resolved', 'closed');
    CREATE INDEX tickets_created ON tickets (domain_id, created_at, id);
    CREATE INDEX tickets_search ON tickets USING gin (search_text gin_trgm_ops);`,
  down: 'DROP TABLE tickets, ticket_counters',
});
