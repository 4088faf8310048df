import { randomUUID } from 'node:crypto';
import { Domain } from '../src/database/models/domain.js';
import { User } from '../src/database/models/user.js';
import { generateInviteCode } from '../src/modules/domains/invite-code.js';
import { hashPassword } from '../src/modules/users/passwords.js';

export const TEST_PASSWORD = 'worklane-demo';

const passwordHash = await hashPassword(TEST_PASSWORD);

export function insertUser(
  displayName: string,
  email = `${randomUUID()}@worklane.test`,
): Promise<User> {
  return User.create({ displayName, email, passwordHash });
}

export function insertDomain(name: string, inviteCode = generateInviteCode()): Promise<Domain> {
  return Domain.create({ name, inviteCode, defaultCurrency: 'EUR' });
}
