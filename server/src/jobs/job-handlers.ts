import type { TaskList } from 'graphile-worker';
import { deleteUnreferencedFiles } from '../modules/files/files.service.js';
import {
  checkPushReceipts,
  pushBatchSchema,
  receiptBatchSchema,
  sendPushBatch,
} from '../modules/notifications/push-delivery.js';
import type { Services } from '../services.js';
import { deleteExpiredIdempotencyKeys, deleteExpiredSessions } from './clean-up.js';

// The times are in UTC. `fill` runs a job late if no server was running at its time.
export const CRONTAB = `
0 3 * * * delete_expired_sessions ?fill=1d
10 3 * * * delete_expired_idempotency_keys ?fill=1d
20 3 * * * delete_unreferenced_files ?fill=1d`;

export function createJobHandlers(services: Services): TaskList {
  return {
    send_push: (payload) => sendPushBatch(services, pushBatchSchema.parse(payload)),
    check_push_receipts: (payload) =>
      checkPushReceipts(services, receiptBatchSchema.parse(payload)),
    delete_expired_sessions: deleteExpiredSessions,
    delete_expired_idempotency_keys: deleteExpiredIdempotencyKeys,
    delete_unreferenced_files: () => deleteUnreferencedFiles(services.fileStorage),
  };
}
