import { Transaction } from 'sequelize';
import { executeStatement, selectRows } from '../../database/connection.js';
import { Session } from '../../database/models/session.js';
import { ApiError } from '../../http/errors.js';
import type { NotificationSettings, NotificationToggles } from './notifications.schemas.js';

const DEFAULT_TOGGLES: NotificationToggles = {
  tasks: true,
  calendar: true,
  tickets: true,
  documents: true,
  processes: true,
  fleet: true,
  claims: true,
};

export async function getNotificationSettings(userId: string): Promise<NotificationSettings> {
  const [row] = await selectRows<{ toggles: Partial<NotificationToggles> }>(
    'SELECT toggles FROM notification_settings WHERE user_id = $userId',
    { userId },
  );
  return { id: userId, ...DEFAULT_TOGGLES, ...row?.toggles };
}

export async function updateNotificationSettings(
  userId: string,
  changes: Partial<NotificationToggles>,
): Promise<NotificationSettings> {
  await executeStatement(
    `INSERT INTO notification_settings (user_id, toggles) VALUES ($userId, $toggles)
     ON CONFLICT (user_id) DO UPDATE SET toggles = notification_settings.toggles || EXCLUDED.toggles`,
    { userId, toggles: JSON.stringify(changes) },
  );
  return getNotificationSettings(userId);
}

/** Makes `token` the session's only push token, and takes it from any other session. */
export async function registerPushToken(sessionId: string, token: string): Promise<void> {
  // The lock orders this against the session's sign-out and its other registrations.
  if (!(await Session.findByPk(sessionId, { lock: Transaction.LOCK.UPDATE }))) {
    throw new ApiError(401, 'unauthenticated', `Session ${sessionId} has ended`);
  }
  await executeStatement('DELETE FROM push_tokens WHERE session_id = $sessionId', { sessionId });
  await executeStatement(
    `INSERT INTO push_tokens (token, session_id) VALUES ($token, $sessionId)
     ON CONFLICT (token) DO UPDATE SET session_id = EXCLUDED.session_id`,
    { token, sessionId },
  );
}

export function deletePushTokens(tokens: string[]): Promise<void> {
  return executeStatement('DELETE FROM push_tokens WHERE token = ANY($tokens)', { tokens });
}
