import { defineSqlMigration } from './sql-migration.js';

export const createReviewersView = defineSqlMigration({
  name: '20270109-0160-create-reviewers-view',
  up: `
    -- A person's reviewers are all admins and the managers of their teams. Someone with no team
    -- manager but themselves is reviewed by every manager. Nobody is their own reviewer.
    CREATE VIEW reviewers AS
    SELECT person.domain_id, person.user_id, reviewer.user_id AS reviewer_id
    FROM memberships AS person
    JOIN memberships AS reviewer
      ON reviewer.domain_id = person.domain_id AND reviewer.user_id <> person.user_id
    WHERE reviewer.active AND reviewer.role <> 'member' AND (
      reviewer.role = 'admin'
      OR (SELECT COALESCE(bool_or(reviewer.user_id = ANY(manager_ids)), true)
          FROM teams
          WHERE teams.domain_id = person.domain_id
            AND (person.user_id = ANY(member_ids) OR person.user_id = ANY(manager_ids))
            AND array_remove(manager_ids, person.user_id) <> '{}')
    );`,
  down: 'DROP VIEW reviewers',
});
