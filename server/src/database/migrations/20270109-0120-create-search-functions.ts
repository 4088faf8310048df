import { defineSqlMigration } from './sql-migration.js';

export const createSearchFunctions = defineSqlMigration({
  name: '20270109-0120-create-search-functions',
  up: String.raw`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;
    CREATE EXTENSION IF NOT EXISTS unaccent;

    -- The ICU collation makes lower() independent of the database's locale.
    CREATE FUNCTION normalize_search_text(input TEXT) RETURNS TEXT
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN lower(unaccent('unaccent'::regdictionary, normalize(input, NFKD)) COLLATE "und-x-icu");

    -- Wildcards are escaped after normalization, which can produce them from other characters.
    CREATE FUNCTION build_search_pattern(input TEXT) RETURNS TEXT
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN '%' || regexp_replace(normalize_search_text(input), '[%_\\]', '\\\&', 'g') || '%';`,
  down: 'DROP FUNCTION build_search_pattern, normalize_search_text',
});
