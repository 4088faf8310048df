import { defineSqlMigration } from './sql-migration.js';

export const createReviewersView = defineSqlMigration({
  name: '20270109-0160-create-reviewers-view',
  up: `
    -- A disabled user keeps their memberships, but can decide nothing.
    CREATE VIEW disabled_users AS SELECT id FROM users WHERE disabled_at IS NOT NULL;
    CREATE INDEX users_disabled ON users (id) WHERE disabled_at IS NOT NULL;

    -- A person's reviewers are all admins and the managers of their teams. Someone with no team
    -- manager but themselves is reviewed by every manager. Nobody is their own reviewer.
    CREATE VIEW reviewers AS
    SELECT person.domain_id, person.user_id, reviewer.user_id AS reviewer_id
    FROM memberships AS person
    JOIN memberships AS reviewer
      ON reviewer.domain_id = person.domain_id AND reviewer.user_id <> person.user_id
      AND reviewer.user_id NOT IN (SELECT id FROM disabled_users)
    -- A join reads the domain's teams once, where a subquery would read them for each person.
    LEFT JOIN (
      SELECT domain_id, user_id, array_agg(manager_id) AS manager_ids
      FROM teams, unnest(manager_ids) AS manager_id, unnest(manager_ids || member_ids) AS user_id
      WHERE manager_id <> user_id AND manager_id NOT IN (SELECT id FROM disabled_users)
      GROUP BY domain_id, user_id
    ) AS managed ON managed.domain_id = person.domain_id AND managed.user_id = person.user_id
    WHERE reviewer.active AND reviewer.role <> 'member' AND (
      reviewer.role = 'admin' OR managed.manager_ids IS NULL OR reviewer.user_id = ANY(managed.manager_ids)
    );`,
  down: 'DROP VIEW reviewers, disabled_users; DROP INDEX users_disabled',
});
