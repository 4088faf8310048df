import { defineSqlMigration } from './sql-migration.js';

export const createClaims = defineSqlMigration({
  name: '20270109-0800-create-claims',
  up: `
    CREATE TABLE claims (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      user_id UUID NOT NULL,
      date DATE NOT NULL,
      category TEXT NOT NULL CHECK (category IN ('travel', 'fuel', 'meals', 'lodging', 'supplies', 'other')),
      amount NUMERIC(10, 2) NOT NULL CHECK (amount > 0 AND amount <= 100000),
      currency CHAR(3) NOT NULL,
      description TEXT NOT NULL,
      receipts JSONB NOT NULL DEFAULT '[]',
      booking_id UUID REFERENCES bookings,
      status TEXT NOT NULL CHECK (status IN ('draft', 'submitted', 'approved', 'rejected', 'paid')),
      withdrawals JSONB NOT NULL DEFAULT '[]',
      submitted_at TIMESTAMPTZ(3),
      reviewer_id UUID CHECK (reviewer_id <> user_id),
      review_note TEXT,
      reviewed_at TIMESTAMPTZ(3),
      paid_by UUID,
      paid_at TIMESTAMPTZ(3),
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      search_text TEXT GENERATED ALWAYS AS (normalize_search_text(description)) STORED,
      FOREIGN KEY (domain_id, user_id) REFERENCES memberships,
      FOREIGN KEY (domain_id, reviewer_id) REFERENCES memberships,
      FOREIGN KEY (domain_id, paid_by) REFERENCES memberships,
      CHECK ((status <> 'draft') = (submitted_at IS NOT NULL)),
      CHECK ((status IN ('approved', 'rejected', 'paid')) = (reviewed_at IS NOT NULL)),
      CHECK ((status = 'paid') = (paid_at IS NOT NULL))
    );
    CREATE INDEX claims_created ON claims (domain_id, created_at, id);
    CREATE INDEX claims_by_owner ON claims (domain_id, user_id, created_at, id);
    CREATE INDEX claims_open_by_owner ON claims (domain_id, user_id, created_at, id)
      WHERE status IN ('draft', 'submitted', 'approved');
    CREATE INDEX claims_closed_by_owner ON claims (domain_id, user_id, updated_at, id)
      WHERE status IN ('rejected', 'paid');
    CREATE INDEX claims_waiting ON claims (domain_id, status, submitted_at, id)
      WHERE status IN ('submitted', 'approved');
    CREATE INDEX claims_decided ON claims (domain_id, updated_at, id) WHERE reviewed_at IS NOT NULL;
    CREATE INDEX claims_search ON claims USING gin (search_text gin_trgm_ops);`,
  down: 'DROP TABLE claims',
});
