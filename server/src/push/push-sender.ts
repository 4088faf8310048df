import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

/** The push service's limit for one request. */
export const PUSH_BATCH_SIZE = 100;

export interface PushMessage extends ExpoPushMessage {
  to: string;
}

export interface PushSender {
  /** Sends at most PUSH_BATCH_SIZE messages, and returns their tickets in the same order. */
  sendMessages: (messages: PushMessage[]) => Promise<ExpoPushTicket[]>;
  /** Returns the receipts that are ready, by ticket id. */
  fetchReceipts: (ticketIds: string[]) => Promise<Record<string, ExpoPushReceipt>>;
}
