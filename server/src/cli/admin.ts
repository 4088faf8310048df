import { Command } from 'commander';
import { runMain } from '../process.js';
import { addDomainCommands } from './domain-commands.js';
import { addImportCommand } from './import/import-command.js';
import { addUserCommands } from './user-commands.js';

const program = new Command('admin').description(
  'Manages the accounts and domains in the database at DATABASE_URL.',
);
addUserCommands(program);
addDomainCommands(program);
addImportCommand(program);
program.addHelpText('after', '\nExit codes: 0 on success; 1 on any error, which changes nothing.');

runMain(() => program.parseAsync());
