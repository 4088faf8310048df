import { defineSqlMigration } from './sql-migration.js';

export const addMembershipHasLeft = defineSqlMigration({
  name: '20270109-0350-add-membership-has-left',
  up: `
    ALTER TABLE memberships ADD COLUMN has_left BOOLEAN NOT NULL DEFAULT false;
    UPDATE memberships SET has_left = true WHERE NOT active AND NOT is_removed;`,
  down: 'ALTER TABLE memberships DROP COLUMN has_left',
});
