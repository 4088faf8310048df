import { defineSqlMigration } from './sql-migration.js';

export const createEvents = defineSqlMigration({
  name: '20270109-0500-create-events',
  up: `
    CREATE EXTENSION IF NOT EXISTS btree_gist;

    CREATE TABLE events (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      -- Without a team, an event is visible to its creator and attendees only.
      team_id UUID REFERENCES teams ON DELETE SET NULL,
      title TEXT NOT NULL,
      start_at TIMESTAMPTZ(3) NOT NULL,
      end_at TIMESTAMPTZ(3) NOT NULL,
      all_day BOOLEAN NOT NULL DEFAULT false,
      start_date DATE,
      end_date DATE,
      location TEXT,
      reminder_min INTEGER CHECK (reminder_min >= 0),
      creator_id UUID NOT NULL,
      ticket_id UUID REFERENCES tickets,
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      search_text TEXT GENERATED ALWAYS AS (normalize_search_text(title || ' ' || COALESCE(location, ''))) STORED,
      FOREIGN KEY (domain_id, creator_id) REFERENCES memberships,
      CHECK (end_at > start_at),
      CHECK (end_date >= start_date),
      CHECK (all_day = (start_date IS NOT NULL) AND all_day = (end_date IS NOT NULL))
    );
    CREATE INDEX events_period ON events USING gist (tstzrange(start_at, end_at), domain_id);
    CREATE INDEX events_start ON events (domain_id, start_at, id);
    CREATE INDEX events_team ON events (team_id);
    CREATE INDEX events_by_ticket ON events (ticket_id) WHERE ticket_id IS NOT NULL;
    CREATE INDEX events_search ON events USING gin (search_text gin_trgm_ops);

    CREATE TABLE event_attendees (
      event_id UUID NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id UUID NOT NULL REFERENCES users,
      response TEXT NOT NULL CHECK (response IN ('pending', 'accepted', 'declined')),
      PRIMARY KEY (event_id, user_id)
    );
    CREATE INDEX event_attendees_user ON event_attendees (user_id, event_id);`,
  down: 'DROP TABLE event_attendees, events',
});
