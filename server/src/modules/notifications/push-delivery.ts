import type { ExpoPushReceipt } from 'expo-server-sdk';
import type { Logger } from 'pino';
import { z } from 'zod';
import { selectRows } from '../../database/connection.js';
import type { Notification } from '../../database/models/notification.js';
import { enqueueJobs } from '../../jobs/job-queue.js';
import { PUSH_BATCH_SIZE } from '../../push/push-sender.js';
import type { Services } from '../../services.js';
import { findPushMessages } from './push-messages.js';
import { deletePushTokens } from './push-settings.service.js';

const RECEIPT_DELAY_MINUTES = 15;
const RATE_LIMIT_DELAY_MINUTES = 5;

export const pushBatchSchema = z.object({
  notificationIds: z.array(z.string()),
  tokens: z.array(z.string()),
});

export const receiptBatchSchema = z.object({
  notificationIds: z.array(z.string()),
  tickets: z.array(z.object({ id: z.string(), token: z.string() })),
});

/** The ticket or the receipt of the message to `token`. */
interface PushResult {
  token: string;
  report: ExpoPushReceipt | undefined;
}

async function handleFailures(
  logger: Logger,
  notificationIds: string[],
  results: PushResult[],
): Promise<void> {
  const failures = results.flatMap(({ token, report }) =>
    report?.status === 'error' ? { token, code: report.details?.error } : [],
  );
  if (failures.length === 0) {
    return;
  }
  const getFailedTokens = (code: string): string[] =>
    failures.filter((failure) => failure.code === code).map((failure) => failure.token);

  logger.warn({ codes: failures.map((failure) => failure.code) }, 'Push messages failed');
  await deletePushTokens(getFailedTokens('DeviceNotRegistered'));
  const tokens = getFailedTokens('MessageRateExceeded');
  if (tokens.length > 0) {
    await enqueueJobs('send_push', [{ notificationIds, tokens }], RATE_LIMIT_DELAY_MINUTES);
  }
}

/** Adds one job per request to the push service, so that a retry repeats no accepted message. */
export async function enqueuePush(notifications: Notification[]): Promise<void> {
  const devices = await selectRows<{ token: string }>(
    `SELECT token FROM push_tokens JOIN sessions ON sessions.id = push_tokens.session_id
     WHERE sessions.user_id = ANY($userIds)`,
    { userIds: notifications.map(({ userId }) => userId) },
  );
  const tokens = devices.map(({ token }) => token);
  const notificationIds = notifications.map(({ id }) => id);
  const batches = [];
  for (let index = 0; index < tokens.length; index += PUSH_BATCH_SIZE) {
    batches.push({ notificationIds, tokens: tokens.slice(index, index + PUSH_BATCH_SIZE) });
  }
  await enqueueJobs('send_push', batches);
}

export async function sendPushBatch(
  { pushSender, logger }: Services,
  { notificationIds, tokens }: z.infer<typeof pushBatchSchema>,
): Promise<void> {
  const allMessages = await findPushMessages(notificationIds);
  const messages = allMessages.filter((message) => tokens.includes(message.to));
  if (messages.length === 0) {
    return;
  }

  const reports = await pushSender.sendMessages(messages);
  const results = messages.map((message, index) => ({ token: message.to, report: reports[index] }));
  await handleFailures(logger, notificationIds, results);
  const tickets = results.flatMap(({ token, report }) =>
    report?.status === 'ok' ? { id: report.id, token } : [],
  );
  if (tickets.length > 0) {
    await enqueueJobs('check_push_receipts', [{ notificationIds, tickets }], RECEIPT_DELAY_MINUTES);
  }
}

export async function checkPushReceipts(
  { pushSender, logger }: Services,
  { notificationIds, tickets }: z.infer<typeof receiptBatchSchema>,
): Promise<void> {
  const receipts = await pushSender.fetchReceipts(tickets.map(({ id }) => id));
  const results = tickets.map(({ id, token }) => ({ token, report: receipts[id] }));
  await handleFailures(logger, notificationIds, results);
}
