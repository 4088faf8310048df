import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDisposableDatabase } from '../../dev/databases.js';
import { runScript } from '../support/cli.js';

describe('migrate', () => {
  it('applies the migrations once when two servers run it at the same time', async () => {
    const environment = { DATABASE_URL: await createTemporaryDatabase('migrate') };
    onTestFinished(() => dropDisposableDatabase(environment.DATABASE_URL));

    const results = await Promise.all(
      [1, 2].map(() => runScript('src/cli/migrate.ts', [], { environment })),
    );

    expect(results.map((result) => result.stdout).sort()).toEqual([
      expect.stringMatching(/^Applied/),
      'No pending migrations\n',
    ]);
  });
});
