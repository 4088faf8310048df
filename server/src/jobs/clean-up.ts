import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { executeStatement } from '../database/connection.js';
import { Session } from '../database/models/session.js';

const IDEMPOTENCY_KEY_RETENTION_DAYS = 90;

export async function deleteExpiredSessions(): Promise<void> {
  await Session.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } });
}

export function deleteExpiredIdempotencyKeys(): Promise<void> {
  return executeStatement('DELETE FROM idempotency_keys WHERE created_at < $cutoff', {
    cutoff: subDays(new Date(), IDEMPOTENCY_KEY_RETENTION_DAYS),
  });
}
