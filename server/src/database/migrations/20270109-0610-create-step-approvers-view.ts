import { defineSqlMigration } from './sql-migration.js';

export const createStepApproversView = defineSqlMigration({
  name: '20270109-0610-create-step-approvers-view',
  up: `
    -- Who decides a step, given the process's starter and the step's approver_key: its approverId,
    -- or else its approverRole.
    CREATE VIEW step_approvers AS
    WITH role_holders (domain_id, started_by, approver_key, approver_id) AS NOT MATERIALIZED (
      SELECT domain_id, user_id, 'manager', reviewer_id FROM reviewers
      UNION ALL
      SELECT starter.domain_id, starter.user_id, step.role, approver.user_id
      FROM memberships AS starter
      JOIN memberships AS approver
        ON approver.domain_id = starter.domain_id AND approver.user_id <> starter.user_id
      JOIN (VALUES ('member'), ('admin')) AS step (role) ON step.role IN ('member', approver.role)
      WHERE approver.active AND approver.user_id NOT IN (SELECT id FROM disabled_users)
    )
    -- A role selects the people other than the starter who qualify for it.
    SELECT * FROM role_holders
    UNION ALL
    -- It selects the starter only if they hold it and nobody else qualifies.
    SELECT starter.domain_id, starter.user_id, step.role, starter.user_id
    FROM memberships AS starter
    JOIN (VALUES ('member'), ('manager'), ('admin')) AS step (role)
      ON step.role IN ('member', starter.role) OR starter.role = 'admin'
    WHERE starter.active AND (
      SELECT approver_id FROM role_holders
      WHERE domain_id = starter.domain_id AND started_by = starter.user_id AND approver_key = step.role
      LIMIT 1) IS NULL
    UNION ALL
    -- A user id selects that person, even if they are the starter.
    SELECT starter.domain_id, starter.user_id, approver.user_id::text, approver.user_id
    FROM memberships AS starter
    JOIN memberships AS approver ON approver.domain_id = starter.domain_id
    WHERE approver.active AND approver.user_id NOT IN (SELECT id FROM disabled_users);`,
  down: 'DROP VIEW step_approvers',
});
