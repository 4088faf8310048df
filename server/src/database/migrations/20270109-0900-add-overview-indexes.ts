import { defineSqlMigration } from './sql-migration.js';

export const addOverviewIndexes = defineSqlMigration({
  name: '20270109-0900-add-overview-indexes',
  up: `
    CREATE INDEX tasks_closed_by_assignee ON tasks (domain_id, assignee_id, closed_at, id) INCLUDE (status)
      WHERE closed_at IS NOT NULL;

    ALTER TABLE users ADD COLUMN search_text TEXT
      GENERATED ALWAYS AS (normalize_search_text(display_name || ' ' || email)) STORED;
    CREATE INDEX users_search ON users USING gin (search_text gin_trgm_ops);`,
  down: 'ALTER TABLE users DROP COLUMN search_text; DROP INDEX tasks_closed_by_assignee',
});
