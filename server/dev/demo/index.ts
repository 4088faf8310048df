import { runInTransaction } from '../../src/database/connection.js';
import { seedCompany } from './company.js';
import { seedTasks } from './tasks.js';

export function seedDemoData(): Promise<void> {
  return runInTransaction(async () => {
    const company = await seedCompany();
    await seedTasks(company);
  });
}
