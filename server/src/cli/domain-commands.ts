import type { Command } from 'commander';
import { currencySchema } from '../http/schemas.js';
import { domainNameSchema } from '../modules/domains/domains.schemas.js';
import { createDomain } from '../modules/domains/domains.service.js';
import { emailSchema } from '../modules/users/users.schemas.js';
import { runWithDatabase } from './database.js';
import { createOptionParser } from './input.js';
import { findUserByEmail } from './user-commands.js';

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
}
