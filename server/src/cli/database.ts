import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { closeDatabase, connectDatabase } from '../database/connection.js';

export async function runWithDatabase<Result>(callback: () => Promise<Result>): Promise<Result> {
  await connectDatabase(parseDatabaseUrl(loadEnvironment()));
  try {
    return await callback();
  } finally {
    await closeDatabase();
  }
}
