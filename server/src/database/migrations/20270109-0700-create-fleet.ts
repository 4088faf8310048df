import { defineSqlMigration } from './sql-migration.js';

export const createFleet = defineSqlMigration({
  name: '20270109-0700-create-fleet',
  up: String.raw`
    CREATE EXTENSION IF NOT EXISTS btree_gist;

    -- Accents are kept, because they distinguish plates in some countries.
    CREATE FUNCTION normalize_plate(plate TEXT) RETURNS TEXT
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN upper(regexp_replace(normalize(plate, NFKC), '[\s\u2010-\u2015-]', '', 'g') COLLATE "und-x-icu");

    CREATE TABLE vehicles (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL REFERENCES domains,
      plate TEXT NOT NULL,
      model TEXT NOT NULL,
      odometer_km INTEGER NOT NULL CHECK (odometer_km >= 0),
      is_in_maintenance BOOLEAN NOT NULL DEFAULT false,
      is_archived BOOLEAN NOT NULL DEFAULT false,
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      search_text TEXT GENERATED ALWAYS AS
        (normalize_search_text(plate || ' ' || normalize_plate(plate) || ' ' || model)) STORED,
      UNIQUE (domain_id, id)
    );
    CREATE UNIQUE INDEX vehicles_unique_plate ON vehicles (domain_id, normalize_plate(plate));
    CREATE INDEX vehicles_by_plate ON vehicles (domain_id, plate);
    CREATE INDEX vehicles_search ON vehicles USING gin (search_text gin_trgm_ops);

    CREATE TABLE bookings (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      vehicle_id UUID NOT NULL,
      user_id UUID NOT NULL,
      start_at TIMESTAMPTZ(3) NOT NULL,
      end_at TIMESTAMPTZ(3) NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('reserved', 'active', 'finished', 'cancelled')),
      odometer_out INTEGER,
      odometer_in INTEGER,
      trip_started_at TIMESTAMPTZ(3),
      trip_ended_at TIMESTAMPTZ(3),
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      end_sort_at TIMESTAMPTZ(3) GENERATED ALWAYS AS
        (CASE WHEN status = 'active' THEN '2999-12-31 23:59:59.999Z' ELSE end_at END) STORED,
      FOREIGN KEY (domain_id, vehicle_id) REFERENCES vehicles (domain_id, id),
      FOREIGN KEY (domain_id, user_id) REFERENCES memberships,
      CHECK (end_at > start_at),
      CHECK (odometer_in >= odometer_out),
      CHECK ((status IN ('active', 'finished')) = (odometer_out IS NOT NULL AND trip_started_at IS NOT NULL)),
      CHECK ((status = 'finished') = (odometer_in IS NOT NULL AND trip_ended_at IS NOT NULL)),
      CONSTRAINT bookings_no_overlap
        EXCLUDE USING gist (vehicle_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status IN ('reserved', 'active'))
    );
    CREATE UNIQUE INDEX bookings_one_active_trip ON bookings (vehicle_id) WHERE status = 'active';
    CREATE INDEX bookings_by_end ON bookings (domain_id, end_sort_at, id);
    CREATE INDEX bookings_by_vehicle ON bookings (vehicle_id, end_sort_at, id);
    CREATE INDEX bookings_by_user ON bookings (domain_id, user_id, end_sort_at, id);
    CREATE INDEX bookings_finished ON bookings (domain_id, trip_ended_at, id) WHERE status = 'finished';
    CREATE INDEX bookings_finished_by_vehicle ON bookings (vehicle_id, trip_ended_at, id)
      WHERE status = 'finished';
    CREATE INDEX bookings_finished_by_user ON bookings (domain_id, user_id, trip_ended_at, id)
      WHERE status = 'finished';

    CREATE TABLE vehicle_logs (
      id UUID PRIMARY KEY,
      domain_id UUID NOT NULL,
      vehicle_id UUID NOT NULL,
      author_id UUID NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('fuel', 'maintenance')),
      date DATE NOT NULL,
      amount DECIMAL(10, 2) NOT NULL CHECK (amount >= 0),
      currency CHAR(3) NOT NULL,
      litres DECIMAL(6, 2) CHECK (litres > 0),
      odometer_km INTEGER NOT NULL CHECK (odometer_km >= 0),
      note TEXT,
      receipt JSONB,
      created_at TIMESTAMPTZ(3) NOT NULL,
      updated_at TIMESTAMPTZ(3) NOT NULL,
      FOREIGN KEY (domain_id, vehicle_id) REFERENCES vehicles (domain_id, id),
      FOREIGN KEY (domain_id, author_id) REFERENCES memberships,
      CHECK (type = 'fuel' OR litres IS NULL)
    );
    CREATE INDEX vehicle_logs_by_date ON vehicle_logs (vehicle_id, date, created_at, id);`,
  down: 'DROP TABLE vehicle_logs, bookings, vehicles; DROP FUNCTION normalize_plate',
});
