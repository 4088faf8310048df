import { runInTransaction } from '../../src/database/connection.js';
import type { FileStorage } from '../../src/storage/file-storage.js';
import { seedClaims } from './claims.js';
import { seedCompany } from './company.js';
import { seedDocuments } from './documents.js';
import { seedEvents } from './events.js';
import { seedFleet } from './fleet.js';
import { seedLinkedWork } from './linked-work.js';
import { seedNotifications } from './notifications.js';
import { seedProcesses } from './processes.js';
import { seedTasks } from './tasks.js';
import { seedTickets } from './tickets.js';

export function seedDemoData(fileStorage: FileStorage): Promise<void> {
  return runInTransaction(async () => {
    const company = await seedCompany(fileStorage);
    await seedTasks(company);
    await seedDocuments(company);
    await seedTickets(company);
    await seedEvents(company);
    await seedProcesses(company);
    await seedFleet(company);
    await seedClaims(company);
    await seedNotifications(company);
    await seedLinkedWork(company);
  });
}
