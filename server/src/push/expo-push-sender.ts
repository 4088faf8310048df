import { Expo } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { PushSender } from './push-sender.js';

const REQUEST_TIMEOUT_MS = 10_000;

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
    sendMessages: (messages) => expo.sendPushNotificationsAsync(messages),
    fetchReceipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds),
  };
}
