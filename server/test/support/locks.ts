import { expect } from 'vitest';
import { getSequelize, selectRows } from '../../src/database/connection.js';

/** Opens a transaction whose locks let a test hold a request at a chosen statement. */
export async function startBlockingTransaction() {
  const transaction = await getSequelize().transaction();
  const { pid } = await getSequelize().query('SELECT pg_backend_pid() AS pid', {
    transaction,
    plain: true,
  });
  const findBlockedSessions = () =>
    selectRows(
      `WITH RECURSIVE blocked AS (
         SELECT pid FROM pg_stat_activity WHERE $pid = ANY(pg_blocking_pids(pid))
         UNION
         SELECT activity.pid FROM pg_stat_activity AS activity
         JOIN blocked ON blocked.pid = ANY(pg_blocking_pids(activity.pid)))
       SELECT pid FROM blocked`,
      { pid },
    );

  return {
    lockRow: (row) => row.reload({ transaction, lock: transaction.LOCK.UPDATE }),
    waitUntilBlocking: (sessionCount) =>
      expect.poll(findBlockedSessions, { timeout: 30_000 }).toHaveLength(sessionCount),
    commit: () => transaction.commit(),
  };
}
