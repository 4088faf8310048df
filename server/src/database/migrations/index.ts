import type { Sequelize } from 'sequelize';
import type { RunnableMigration } from 'umzug';
import { createAccounts } from './20270109-0100-create-accounts.js';
import { createDomains } from './20270109-0110-create-domains.js';
import { createSearchFunctions } from './20270109-0120-create-search-functions.js';
import { createTickets } from './20270109-0125-create-tickets.js';
import { createTasks } from './20270109-0130-create-tasks.js';
import { createFiles } from './20270109-0140-create-files.js';
import { createNotifications } from './20270109-0150-create-notifications.js';
import { createReviewersView } from './20270109-0160-create-reviewers-view.js';
import { createDocuments } from './20270109-0200-create-documents.js';
import { createPushSettings } from './20270109-0300-create-push-settings.js';
import { createEvents } from './20270109-0500-create-events.js';
import { createProcesses } from './20270109-0600-create-processes.js';
import { createStepApproversView } from './20270109-0610-create-step-approvers-view.js';
import { createFleet } from './20270109-0700-create-fleet.js';
import { createClaims } from './20270109-0800-create-claims.js';
import { addOverviewIndexes } from './20270109-0900-add-overview-indexes.js';

// An explicit list, because a glob records different names for the .ts and the compiled .js files.
export const migrations: RunnableMigration<Sequelize>[] = [
  createAccounts,
  createDomains,
  createSearchFunctions,
  createTickets,
  createTasks,
  createFiles,
  createNotifications,
  createReviewersView,
  createDocuments,
  createPushSettings,
  createEvents,
  createProcesses,
  createStepApproversView,
  createFleet,
  createClaims,
  addOverviewIndexes,
];
