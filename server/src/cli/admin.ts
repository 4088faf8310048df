import { Command } from 'commander';
import { runMain } from '../process.js';
import { addDomainCommands } from './domain-commands.js';
import { addUserCommands } from './user-commands.js';

const program = new Command('admin').description(
  'Manages the accounts and domains in the database at DATABASE_URL.',
);
addUserCommands(program);
addDomainCommands(program);

runMain(() => program.parseAsync());
