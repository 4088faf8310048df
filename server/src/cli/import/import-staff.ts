import { randomUUID } from 'node:crypto';
import { executeStatement, runInTransaction } from '../../database/connection.js';
import { User } from '../../database/models/user.js';
import { generateInviteCode } from '../../modules/domains/invite-code.js';
import { hashPassword } from '../../modules/users/passwords.js';
import { importMemberships, type MembershipCounts } from './import-memberships.js';
import type { StaffMember } from './staff-list.js';

const PROGRESS_BATCH_SIZE = 50;

interface ImportOptions {
  domainId?: string;
  isDryRun: boolean;
  reportProgress: (message: string) => void;
}

interface NewAccount {
  id: string;
  email: string;
  displayName: string;
  password: string;
}

interface ImportResult {
  newAccounts: NewAccount[];
  membershipCounts?: MembershipCounts;
}

// 80 random bits in characters that are easy to type, and that a spreadsheet keeps as text.
function generatePassword(): string {
  return `${generateInviteCode()}-${generateInviteCode()}`.toLowerCase();
}

async function hashPasswords(
  accounts: NewAccount[],
  { reportProgress }: ImportOptions,
): Promise<(NewAccount & { passwordHash: string })[]> {
  const hashedAccounts = [];
  while (hashedAccounts.length < accounts.length) {
    const batch = accounts.slice(
      hashedAccounts.length,
      hashedAccounts.length + PROGRESS_BATCH_SIZE,
    );
    hashedAccounts.push(
      ...(await Promise.all(
        batch.map(async (account) => ({
          ...account,
          passwordHash: await hashPassword(account.password),
        })),
      )),
    );
    reportProgress(`Prepared ${hashedAccounts.length} of ${accounts.length} accounts`);
  }
  return hashedAccounts;
}

/** Creates the missing accounts and memberships in one transaction. Existing accounts stay as they are. */
export async function importStaff(
  staff: StaffMember[],
  options: ImportOptions,
): Promise<ImportResult> {
  const { domainId, isDryRun, reportProgress } = options;
  const existingUsers = await User.findAll({
    where: { email: staff.map((person) => person.email) },
  });
  const userIdsByEmail = new Map(existingUsers.map((user) => [user.email, user.id]));
  const people = staff.map((person) => ({
    ...person,
    userId: userIdsByEmail.get(person.email) ?? randomUUID(),
  }));
  const newAccounts = people
    .filter(({ email }) => !userIdsByEmail.has(email))
    .map(({ userId, email, name }) => ({
      id: userId,
      email,
      displayName: name,
      password: generatePassword(),
    }));
  const hashedAccounts = await hashPasswords(newAccounts, options);

  return runInTransaction(async () => {
    await executeStatement('SAVEPOINT before_import');
    await User.bulkCreate(hashedAccounts);
    const membershipCounts = domainId
      ? await importMemberships(domainId, people, reportProgress)
      : undefined;
    if (isDryRun) {
      await executeStatement('ROLLBACK TO SAVEPOINT before_import');
    }
    return { newAccounts, membershipCounts };
  });
}
