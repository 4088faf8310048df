import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '../src/push/push-sender.js';

/** Collects messages in `sentMessages`, and reports each one as delivered. */
export function createMemoryPushSender(): PushSender & { sentMessages: PushMessage[] } {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    sendMessages: (messages) => {
      sentMessages.push(...messages);
      return Promise.resolve(messages.map(() => ({ status: 'ok', id: randomUUID() })));
    },
    fetchReceipts: (ticketIds) =>
      Promise.resolve(Object.fromEntries(ticketIds.map((id) => [id, { status: 'ok' }]))),
  };
}
