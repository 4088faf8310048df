import { defineSqlMigration } from './sql-migration.js';

export const createFiles = defineSqlMigration({
  name: '20270109-0140-create-files',
  up: `
    CREATE TABLE files (
      storage_key UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      uploader_id UUID NOT NULL,
      name TEXT NOT NULL,
      mime TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      last_used_at TIMESTAMPTZ(3) NOT NULL,
      created_at TIMESTAMPTZ(3) NOT NULL,
      FOREIGN KEY (domain_id, uploader_id) REFERENCES memberships
    );

    CREATE TABLE file_references (
      storage_key UUID NOT NULL REFERENCES files,
      record_type TEXT NOT NULL CHECK (record_type IN ('task', 'document', 'vehicle_log', 'claim', 'user')),
      record_id UUID NOT NULL,
      PRIMARY KEY (storage_key, record_type, record_id)
    );
    CREATE INDEX file_references_record ON file_references (record_id);`,
  down: 'DROP TABLE file_references, files',
});
