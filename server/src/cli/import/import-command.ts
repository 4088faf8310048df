import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { OperatorError } from '../../process.js';
import { runWithDatabase } from '../database.js';
import { findDomainByIdOrName } from '../lookups.js';
import { importStaff } from './import-staff.js';
import { parseStaffList } from './staff-list.js';

async function importUsers(
  filePath: string,
  { domain, dryRun = false }: { domain?: string; dryRun?: boolean },
): Promise<void> {
  const content = await readFile(filePath).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${filePath}: ${error.message}`);
  });
  const staff = parseStaffList(content);
  const { newAccounts, membershipCounts } = await runWithDatabase(async () => {
    const domainId = domain === undefined ? undefined : (await findDomainByIdOrName(domain)).id;
    return importStaff(staff, { domainId, isDryRun: dryRun, reportProgress: console.error });
  });

  if (!dryRun && newAccounts.length > 0) {
    process.stdout.write(
      stringify(newAccounts, {
        header: true,
        columns: ['email', 'password'],
        escape_formulas: true,
      }),
    );
  }
  console.error(
    `Accounts: ${newAccounts.length} new, ${staff.length - newAccounts.length} existing.`,
  );
  console.error(
    membershipCounts
      ? `Memberships: ${membershipCounts.addedCount} new. Teams: ${membershipCounts.createdTeamCount} new.`
      : 'Without --domain, no memberships, roles or teams are added.',
  );
  if (dryRun) {
    console.error('Dry run: nothing was changed.');
  }
}

export function addImportCommand(program: Command): void {
  program
    .command('import-users')
    .description(
      'create accounts from a CSV staff list, and write their passwords to standard output',
    )
    .argument('<file>', 'UTF-8 CSV with the columns email and name, and optionally role and team')
    .option('--domain <id-or-name>', 'also add the people to this domain and its teams')
    .option('--dry-run', 'check the file and report what would change')
    .action(importUsers);
}
