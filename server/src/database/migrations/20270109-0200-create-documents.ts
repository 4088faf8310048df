import { defineSqlMigration } from './sql-migration.js';

export const createDocuments = defineSqlMigration({
  name: '20270109-0200-create-documents',
  up: `
    -- Sorts "plan 2" before "plan 10".
    CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn');

    -- Two names match when they differ only in case or Unicode normalization.
    CREATE FUNCTION normalize_name(input TEXT) RETURNS TEXT
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN normalize(lower(input COLLATE "und-x-icu"), NFC);

    CREATE TABLE folders (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      parent_id UUID REFERENCES folders,
      name TEXT NOT NULL,
      team_id UUID REFERENCES teams,
      owner_id UUID NOT NULL,
      ancestor_ids UUID[] NOT NULL,
      required_team_ids UUID[] NOT NULL,
      document_count INTEGER NOT NULL DEFAULT 0,
      created_at TIMESTAMPTZ(3) NOT NULL,
      name_key TEXT GENERATED ALWAYS AS (normalize_name(name)) STORED,
      FOREIGN KEY (domain_id, owner_id) REFERENCES memberships
    );
    CREATE UNIQUE INDEX folders_name ON folders (parent_id, name_key) WHERE parent_id IS NOT NULL;
    CREATE UNIQUE INDEX folders_top_level_name ON folders (domain_id, name_key) WHERE parent_id IS NULL;
    CREATE INDEX folders_created ON folders (domain_id, created_at, id);
    CREATE INDEX folders_team ON folders (team_id) WHERE team_id IS NOT NULL;

    CREATE TABLE documents (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      folder_id UUID REFERENCES folders,
      name TEXT NOT NULL,
      owner_id UUID NOT NULL,
      current_version INTEGER NOT NULL,
      storage_key UUID NOT NULL,
      mime TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      shared_team_ids UUID[] NOT NULL DEFAULT '{}',
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      -- An index returns rows in order after an equality condition, but not after IS NULL.
      folder_key TEXT COLLATE "C" GENERATED ALWAYS AS (COALESCE(folder_id::text, '')) STORED,
      name_key TEXT COLLATE natural_order GENERATED ALWAYS AS (normalize_name(name)) STORED,
      search_text TEXT GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
      FOREIGN KEY (domain_id, owner_id) REFERENCES memberships
    );
    CREATE UNIQUE INDEX documents_name ON documents (domain_id, folder_key, name_key);
    CREATE INDEX documents_folder_updated ON documents (domain_id, folder_key, updated_at, id);
    CREATE INDEX documents_folder_size ON documents (domain_id, folder_key, size_bytes, id);
    CREATE INDEX documents_folder ON documents (folder_id);
    CREATE INDEX documents_updated ON documents (domain_id, updated_at, id);
    CREATE INDEX documents_shared ON documents USING gin (shared_team_ids);
    CREATE INDEX documents_search ON documents USING gin (search_text gin_trgm_ops);

    CREATE TABLE document_versions (
      id UUID PRIMARY KEY,
      document_id UUID NOT NULL REFERENCES documents ON DELETE CASCADE,
      version INTEGER NOT NULL,
      storage_key UUID NOT NULL,
      mime TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      uploaded_by UUID NOT NULL REFERENCES users,
      created_at TIMESTAMPTZ(3) NOT NULL,
      UNIQUE (document_id, version)
    );`,
  down: `
    DROP TABLE document_versions, documents, folders;
    DROP FUNCTION normalize_name;
    DROP COLLATION natural_order`,
});
