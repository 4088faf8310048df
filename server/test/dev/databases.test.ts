import { describe, expect, inject, it, onTestFinished } from 'vitest';
import {
  createTemporaryDatabase,
  dropDisposableDatabase,
  getDatabaseName,
} from '../../dev/databases.js';
import { executeStatement } from '../../src/database/connection.js';
import { runScript } from '../support/cli.js';
import '../support/client.js';

describe('development databases', () => {
  it('prints one line that names DATABASE_URL when PostgreSQL refuses the login', async () => {
    const databaseUrl = new URL(inject('environment').DATABASE_URL);
    databaseUrl.username = 'worklane_missing_role';

    const result = await runScript('dev/prepare.ts', [], {
      environment: { DATABASE_URL: databaseUrl.href },
    });

    expect(result.stderr.trim().split('\n')).toEqual([expect.stringContaining('DATABASE_URL')]);
  });

  it('refuses to drop a database that is not marked as disposable', async () => {
    const databaseUrl = await createTemporaryDatabase('unmarked');
    const databaseName = getDatabaseName(databaseUrl);
    onTestFinished(() => executeStatement(`DROP DATABASE ${databaseName}`));
    await executeStatement(`COMMENT ON DATABASE ${databaseName} IS NULL`);

    await expect(dropDisposableDatabase(databaseUrl)).rejects.toThrow('not dropped');
  });
});
