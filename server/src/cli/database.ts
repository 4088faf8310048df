import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { closeDatabase, connectDatabase } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { OperatorError } from '../process.js';

export async function runWithDatabase<Result>(callback: () => Promise<Result>): Promise<Result> {
  await connectDatabase(parseDatabaseUrl(loadEnvironment()));
  try {
    return await callback();
  } catch (error) {
    throw error instanceof ApiError ? new OperatorError(error.message) : error;
  } finally {
    await closeDatabase();
  }
}
