import { User } from '../../database/models/user.js';
import { requireRecord } from '../../http/errors.js';

export async function getUser(userId: string): Promise<User> {
  return requireRecord(await User.findByPk(userId), `User ${userId}`);
}
