import { Op, Transaction, type FindOptions } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { Session } from '../../database/models/session.js';
import { User } from '../../database/models/user.js';
import type { CallerSession } from '../../http/access-token.js';
import { ApiError, requireRecord } from '../../http/errors.js';
import { limitFailures } from '../../http/failure-limit.js';
import { attachFile, detachFiles, type FileOwner } from '../files/file-references.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { ChangePasswordInput, UpdateProfileInput } from './users.schemas.js';

// Counted per session, so that guesses from a stolen phone can't stop the owner ending its session.
const MAX_PASSWORD_FAILURES_PER_SESSION = 10;

export async function getUser(userId: string, options?: FindOptions): Promise<User> {
  return requireRecord(await User.findByPk(userId, options), `User ${userId}`);
}

async function replacePhoto(userId: string, photoKey: string | null): Promise<void> {
  const owner: FileOwner = { recordType: 'user', recordId: userId };
  if (photoKey === null) {
    return detachFiles(owner);
  }
  const { mime } = await attachFile({ userId }, owner, photoKey);
  if (!mime.startsWith('image/')) {
    throw new ApiError(
      422,
      'file_type_unsupported',
      `photoKey ${photoKey} has the type ${mime}; expected an image`,
    );
  }
  await detachFiles(owner, [photoKey]);
}

export async function updateProfile(userId: string, changes: UpdateProfileInput): Promise<User> {
  // The lock keeps `photoKey` and its file reference in step when two devices change the photo.
  const user = await getUser(userId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
  if (changes.photoKey !== undefined) {
    await replacePhoto(userId, changes.photoKey);
  }
  return user.update(changes);
}

async function assertCurrentPassword(userId: string, currentPassword: string): Promise<void> {
  const { passwordHash } = await getUser(userId);
  if (!(await verifyPassword(passwordHash, currentPassword))) {
    throw new ApiError(
      422,
      'current_password_incorrect',
      `currentPassword is not the password of user ${userId}`,
    );
  }
}

/** Sets a new password and ends the user's other sessions. */
export async function changePassword(
  { userId, sessionId }: CallerSession,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  await limitFailures(
    [{ key: `password:${sessionId}`, maxFailureCount: MAX_PASSWORD_FAILURES_PER_SESSION }],
    () => assertCurrentPassword(userId, currentPassword),
  );
  const passwordHash = await hashPassword(newPassword);

  await runInTransaction(async () => {
    await User.update({ passwordHash }, { where: { id: userId } });
    // The update waits for a concurrent password change, which has then ended this session.
    if (!(await Session.findByPk(sessionId))) {
      throw new ApiError(401, 'unauthenticated', `Session ${sessionId} has ended`);
    }
    await Session.destroy({ where: { userId, id: { [Op.ne]: sessionId } } });
  });
}
