import { Expo, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';
import { z } from 'zod';
import type { PushMessage, PushSender } from './push-sender.js';

const REQUEST_TIMEOUT_MS = 10_000;

const mixedProjectsErrorSchema = z.object({ code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS') });

async function sendBatch(expo: Expo, messages: PushMessage[]): Promise<ExpoPushTicket[]> {
  try {
    return await expo.sendPushNotificationsAsync(messages);
  } catch (error) {
    if (!mixedProjectsErrorSchema.safeParse(error).success) {
      throw error;
    }
    // Expo refuses a whole batch that holds a token of another project, such as a test build's.
    const tickets = await Promise.all(
      messages.map((message) => expo.sendPushNotificationsAsync([message])),
    );
    return tickets.flat();
  }
}

export function createExpoPushSender(
  accessToken: string | undefined,
  timeoutMs = REQUEST_TIMEOUT_MS,
): PushSender {
  // expo-server-sdk sets no timeout of its own.
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });
  return {
    sendMessages: (messages) => sendBatch(expo, messages),
    fetchReceipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds),
  };
}
