import type { Command } from 'commander';
import { runInTransaction, selectRows } from '../database/connection.js';
import { Membership } from '../database/models/membership.js';
import { Session } from '../database/models/session.js';
import { User } from '../database/models/user.js';
import { titleSchema } from '../http/schemas.js';
import { reportStalledProcesses } from '../modules/processes/process-notifications.js';
import { hashPassword } from '../modules/users/passwords.js';
import { OperatorError } from '../process.js';
import { runWithDatabase } from './database.js';
import { createEmailOption, createOptionParser, readNewPassword } from './input.js';
import { findUserByEmail } from './lookups.js';

interface UserOptions {
  email: string;
}

function updateAndEndSessions(
  email: string,
  changes: Partial<Pick<User, 'passwordHash' | 'disabledAt'>>,
): Promise<User> {
  return runInTransaction(async () => {
    const user = await findUserByEmail(email);
    await user.update(changes);
    await Session.destroy({ where: { userId: user.id } });
    return user;
  });
}

async function disableAccount(email: string): Promise<User> {
  const user = await updateAndEndSessions(email, { disabledAt: new Date() });
  const memberships = await Membership.findAll({ where: { userId: user.id, active: true } });
  for (const { domainId } of memberships) {
    await reportStalledProcesses(domainId, user.id);
  }
  return user;
}

function findDomainsWithoutEnabledAdmin(adminId: string): Promise<{ id: string; name: string }[]> {
  return selectRows(
    `SELECT domains.id, domains.name
     FROM domains
     JOIN memberships ON domain_id = domains.id AND role = 'admin' AND active
     JOIN users ON users.id = user_id
     GROUP BY domains.id
     HAVING bool_or(user_id = $adminId) AND bool_and(disabled_at IS NOT NULL)`,
    { adminId },
  );
}

async function createUser({ email, name }: UserOptions & { name: string }): Promise<void> {
  const passwordHash = await hashPassword(await readNewPassword());
  const user = await runWithDatabase(async () => {
    if (await User.findOne({ where: { email } })) {
      throw new OperatorError(`A user with the email ${email} already exists`);
    }
    return User.create({ email, displayName: name, passwordHash });
  });
  console.log(`Created user ${user.email} (${user.id})`);
}

async function setPassword({ email }: UserOptions): Promise<void> {
  const passwordHash = await hashPassword(await readNewPassword());
  await runWithDatabase(() => updateAndEndSessions(email, { passwordHash }));
  console.log(`Changed the password of ${email} and ended their sessions`);
}

async function disableUser({ email }: UserOptions): Promise<void> {
  const domains = await runWithDatabase(async () => {
    const user = await runInTransaction(() => disableAccount(email));
    return findDomainsWithoutEnabledAdmin(user.id);
  });
  console.log(`Disabled ${email} and ended their sessions`);
  for (const { id, name } of domains) {
    console.log(`Domain ${name} (${id}) has no admin now. Appoint one with set-role.`);
  }
}

async function enableUser({ email }: UserOptions): Promise<void> {
  await runWithDatabase(async () => (await findUserByEmail(email)).update({ disabledAt: null }));
  console.log(`Enabled ${email}`);
}

export function addUserCommands(program: Command): void {
  program
    .command('create-user')
    .description('create an account; the password is prompted for, or read from standard input')
    .addOption(createEmailOption())
    .requiredOption('--name <name>', 'display name', createOptionParser(titleSchema))
    .action(createUser);

  program
    .command('set-password')
    .description('set a password, prompted for or read from standard input, and end all sessions')
    .addOption(createEmailOption())
    .action(setPassword);

  program
    .command('disable-user')
    .description("end all of a user's access at once; their records stay")
    .addOption(createEmailOption())
    .action(disableUser);

  program
    .command('enable-user')
    .description('let a disabled user sign in again')
    .addOption(createEmailOption())
    .action(enableUser);
}
