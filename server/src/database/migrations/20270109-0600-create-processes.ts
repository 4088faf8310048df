import { defineSqlMigration } from './sql-migration.js';

export const createProcesses = defineSqlMigration({
  name: '20270109-0600-create-processes',
  up: `
    CREATE TABLE process_templates (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL REFERENCES domains,
      name TEXT NOT NULL,
      description TEXT,
      icon TEXT NOT NULL,
      fields JSONB NOT NULL,
      steps JSONB NOT NULL,
      is_archived BOOLEAN NOT NULL DEFAULT false,
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL
    );
    CREATE INDEX process_templates_created ON process_templates (domain_id, created_at, id);

    CREATE TABLE process_instances (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      template_id UUID NOT NULL REFERENCES process_templates,
      name TEXT NOT NULL,
      icon TEXT NOT NULL,
      fields JSONB NOT NULL,
      steps JSONB NOT NULL,
      data JSONB NOT NULL,
      history JSONB NOT NULL DEFAULT '[]',
      current_step INTEGER NOT NULL CHECK (current_step BETWEEN 1 AND jsonb_array_length(steps)),
      status TEXT NOT NULL CHECK (status IN ('running', 'approved', 'rejected', 'cancelled')),
      started_by UUID NOT NULL,
      comment_count INTEGER NOT NULL DEFAULT 0,
      waiting_since TIMESTAMPTZ(3),
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      approver_key TEXT GENERATED ALWAYS AS (
        CASE WHEN status = 'running' THEN
          COALESCE(steps -> (current_step - 1) ->> 'approverId', steps -> (current_step - 1) ->> 'approverRole')
        END) STORED,
      search_text TEXT GENERATED ALWAYS AS (
        normalize_search_text(name || ' ' || jsonb_path_query_array(data, '$.* ? (@.type() == "string")')::text)) STORED,
      FOREIGN KEY (domain_id, started_by) REFERENCES memberships,
      CHECK ((status = 'running') = (waiting_since IS NOT NULL))
    );
    CREATE INDEX process_instances_created ON process_instances (domain_id, created_at, id);
    CREATE INDEX process_instances_by_starter ON process_instances (domain_id, started_by, created_at, id);
    CREATE INDEX process_instances_waiting ON process_instances (domain_id, waiting_since, id)
      WHERE status = 'running';
    CREATE INDEX process_instances_by_approver ON process_instances (domain_id, approver_key, started_by)
      INCLUDE (id) WHERE status = 'running';
    CREATE INDEX process_instances_search ON process_instances USING gin (search_text gin_trgm_ops);

    CREATE TABLE process_past_approvers (
      user_id UUID NOT NULL REFERENCES users,
      process_id UUID NOT NULL REFERENCES process_instances,
      PRIMARY KEY (user_id, process_id)
    );`,
  down: 'DROP TABLE process_past_approvers, process_instances, process_templates',
});
