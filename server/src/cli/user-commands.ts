import type { Command } from 'commander';
import { User } from '../database/models/user.js';
import { titleSchema } from '../http/schemas.js';
import { hashPassword } from '../modules/users/passwords.js';
import { emailSchema } from '../modules/users/users.schemas.js';
import { OperatorError } from '../process.js';
import { runWithDatabase } from './database.js';
import { createOptionParser, readNewPassword } from './input.js';

export async function findUserByEmail(email: string): Promise<User> {
  const user = await User.findOne({ where: { email } });
  if (!user) {
    throw new OperatorError(`No user has the email ${email}. Run create-user first.`);
  }
  return user;
}

async function createUser({ email, name }: { email: string; name: string }): Promise<void> {
  const passwordHash = await hashPassword(await readNewPassword());
  const user = await runWithDatabase(async () => {
    if (await User.findOne({ where: { email } })) {
      throw new OperatorError(`A user with the email ${email} already exists`);
    }
    return User.create({ email, displayName: name, passwordHash });
  });
  console.log(`Created user ${user.email} (${user.id})`);
}

export function addUserCommands(program: Command): void {
  program
    .command('create-user')
    .description('create an account; the password is prompted for, or read from standard input')
    .requiredOption('--email <email>', 'sign-in e-mail address', createOptionParser(emailSchema))
    .requiredOption('--name <name>', 'display name', createOptionParser(titleSchema))
    .action(createUser);
}
