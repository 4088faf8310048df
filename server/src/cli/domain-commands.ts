import { Option, type Command } from 'commander';
import { runInTransaction } from '../database/connection.js';
import { ROLES, type Role } from '../database/models/membership.js';
import { currencySchema } from '../http/schemas.js';
import { domainNameSchema } from '../modules/domains/domains.schemas.js';
import { createDomain } from '../modules/domains/domains.service.js';
import { activateMembership, changeRole } from '../modules/members/memberships.service.js';
import { emailSchema } from '../modules/users/users.schemas.js';
import { runWithDatabase } from './database.js';
import { createEmailOption, createOptionParser } from './input.js';
import { findDomainByIdOrName, findUserByEmail } from './lookups.js';

interface CreateDomainOptions {
  name: string;
  adminEmail: string;
  currency: string;
}

async function createDomainWithAdmin({
  name,
  adminEmail,
  currency,
}: CreateDomainOptions): Promise<void> {
  const domain = await runWithDatabase(async () => {
    const admin = await findUserByEmail(adminEmail);
    return createDomain(name, currency, admin.id);
  });
  console.log(`Created domain ${domain.name} (${domain.id})\nInvite code: ${domain.inviteCode}`);
}

async function setRole({
  email,
  domain,
  role,
}: {
  email: string;
  domain: string;
  role: Role;
}): Promise<void> {
  await runWithDatabase(async () => {
    const { id: userId } = await findUserByEmail(email);
    const { id: domainId } = await findDomainByIdOrName(domain);
    await runInTransaction(async () =>
      changeRole(await activateMembership(domainId, userId), role),
    );
  });
  console.log(`${email} has the role ${role} in ${domain}`);
}

export function addDomainCommands(program: Command): void {
  program
    .command('create-domain')
    .description('create a domain with its first admin, and print its invite code')
    .requiredOption('--name <name>', 'company name', createOptionParser(domainNameSchema))
    .requiredOption(
      '--admin-email <email>',
      'e-mail address of an existing user',
      createOptionParser(emailSchema),
    )
    .option(
      '--currency <code>',
      'default currency (ISO 4217)',
      createOptionParser(currencySchema),
      'EUR',
    )
    .action(createDomainWithAdmin);

  program
    .command('set-role')
    .description("set a user's role in a domain, and add them to it if necessary")
    .addOption(createEmailOption())
    .requiredOption('--domain <id-or-name>', 'the domain')
    .addOption(new Option('--role <role>', 'the new role').choices(ROLES).makeOptionMandatory())
    .action(setRole);
}
