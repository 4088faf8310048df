import { defineSqlMigration } from './sql-migration.js';

export const createTasks = defineSqlMigration({
  name: '20270109-0130-create-tasks',
  up: `
    CREATE TABLE tasks (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      title TEXT NOT NULL,
      description TEXT,
      assignee_id UUID,
      creator_id UUID NOT NULL,
      ticket_id UUID REFERENCES tickets,
      due_at TIMESTAMPTZ(3),
      priority TEXT NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
      status TEXT NOT NULL CHECK (status IN ('todo', 'in_progress', 'done', 'cancelled')),
      checklist JSONB NOT NULL DEFAULT '[]',
      attachments JSONB NOT NULL DEFAULT '[]',
      comment_count INTEGER NOT NULL DEFAULT 0,
      completed_at TIMESTAMPTZ(3),
      closed_at TIMESTAMPTZ(3),
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      due_sort_at TIMESTAMPTZ(3) GENERATED ALWAYS AS (COALESCE(due_at, '2999-12-31 23:59:59.999Z')) STORED,
      search_text TEXT GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
      FOREIGN KEY (domain_id, creator_id) REFERENCES memberships,
      FOREIGN KEY (domain_id, assignee_id) REFERENCES memberships,
      CHECK ((status = 'done') = (completed_at IS NOT NULL)),
      CHECK ((status IN ('done', 'cancelled')) = (closed_at IS NOT NULL))
    );
    CREATE INDEX tasks_open ON tasks (domain_id, due_sort_at, created_at, id) WHERE closed_at IS NULL;
    CREATE INDEX tasks_open_by_assignee ON tasks (domain_id, assignee_id, due_sort_at, created_at, id)
      WHERE closed_at IS NULL;
    CREATE INDEX tasks_closed ON tasks (domain_id, closed_at, id) WHERE closed_at IS NOT NULL;
    CREATE INDEX tasks_created ON tasks (domain_id, created_at, id);
    CREATE INDEX tasks_by_ticket ON tasks (ticket_id) WHERE ticket_id IS NOT NULL;
    CREATE INDEX tasks_search ON tasks USING gin (search_text gin_trgm_ops);

    CREATE TABLE comments (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      parent_type TEXT NOT NULL CHECK (parent_type IN ('task', 'ticket', 'process')),
      parent_id UUID NOT NULL,
      author_id UUID NOT NULL,
      body TEXT NOT NULL,
      internal BOOLEAN NOT NULL DEFAULT false,
      is_from_customer BOOLEAN NOT NULL DEFAULT false,
      activity JSONB,
      created_at TIMESTAMPTZ(3) NOT NULL,
      FOREIGN KEY (domain_id, author_id) REFERENCES memberships
    );
    CREATE INDEX comments_parent ON comments (parent_id, created_at, id);`,
  down: 'DROP TABLE comments, tasks',
});
