import type { Sequelize } from 'sequelize';
import type { RunnableMigration } from 'umzug';

interface SqlMigration {
  name: string;
  up: string;
  down: string;
}

export function defineSqlMigration({ name, up, down }: SqlMigration): RunnableMigration<Sequelize> {
  return {
    name,
    up: ({ context }) => context.query(up),
    down: ({ context }) => context.query(down),
  };
}
