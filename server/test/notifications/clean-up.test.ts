import { parseCrontab } from 'graphile-worker';
import { describe, expect, it } from 'vitest';
import { executeStatement, selectRows } from '../../src/database/connection.js';
import { Session } from '../../src/database/models/session.js';
import { StoredFile } from '../../src/database/models/stored-file.js';
import { createJobHandlers, CRONTAB } from '../../src/jobs/job-handlers.js';
import { uploadFile } from '../factories/files.js';
import { createAccount, createMember } from '../factories/members.js';
import { services } from '../support/client.js';

const jobHandlers = createJobHandlers(services);

describe('clean-up jobs', () => {
  it('schedules each clean-up job', () => {
    expect(parseCrontab(CRONTAB).map((item) => item.task)).toEqual([
      'delete_expired_sessions',
      'delete_expired_idempotency_keys',
      'delete_unreferenced_files',
    ]);
  });

  it.each([
    [-1, 0],
    [1, 1],
  ])('a session that expires in %i hours leaves %i rows', async (hourOffset, expectedCount) => {
    const { userId } = await createAccount();
    const expiresAt = new Date(Date.now() + hourOffset * 3_600_000);
    await Session.update({ expiresAt }, { where: { userId } });

    await jobHandlers.delete_expired_sessions();

    expect(await Session.count({ where: { userId } })).toBe(expectedCount);
  });

  it.each([
    [89, 1],
    [91, 0],
  ])('an idempotency key aged %i days leaves %i rows', async (ageDays, expectedCount) => {
    const { client, userId } = await createMember();
    await client.post('/tasks', { title: 'Task' }).set('Idempotency-Key', 'key');
    await executeStatement(
      'UPDATE idempotency_keys SET created_at = $createdAt WHERE user_id = $userId',
      { userId, createdAt: new Date(Date.now() - ageDays * 86_400_000) },
    );

    await jobHandlers.delete_expired_idempotency_keys();

    expect(
      await selectRows('SELECT key FROM idempotency_keys WHERE user_id = $userId', { userId }),
    ).toHaveLength(expectedCount);
  });

  it('deletes an old unreferenced file', async () => {
    const storageKey = await uploadFile(await createMember());
    await StoredFile.update({ lastUsedAt: new Date(0) }, { where: { storageKey } });

    await jobHandlers.delete_unreferenced_files();

    expect(await StoredFile.findByPk(storageKey)).toBeNull();
  });
});
