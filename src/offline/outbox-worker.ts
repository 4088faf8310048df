import { AppError, getFailure, type Failure } from '../utils/app-error';
import type { Outbox } from './outbox';
import type { HttpRequest, OutboxItem } from './outbox-item';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export interface OutboxWorkerOptions {
  outbox: Outbox;
  /** False while there is no network or the outbox's user is not signed in. */
  canSend: () => boolean;
  /** Uploads the item's files, and returns its request with their storage keys. */
  prepareRequest: (item: OutboxItem) => Promise<HttpRequest>;
  sendRequest: (request: HttpRequest) => Promise<unknown>;
  /** Runs before the item is removed, so that the record never disappears in between. */
  onItemSent: (item: OutboxItem, response: unknown) => Promise<void>;
  onItemRejected: (item: OutboxItem) => void;
  /** Runs when sending stops, because nothing can be sent or a retry is scheduled. */
  onIdle: () => void;
}

function isRejection({ status }: Failure): boolean {
  return (
    status !== undefined &&
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

/** Sends an outbox's pending items one at a time, in order. */
export class OutboxWorker {
  private isSending = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribe: () => void;

  constructor(private readonly options: OutboxWorkerOptions) {
    this.unsubscribe = options.outbox.store.subscribe(() => void this.sendPendingItems());
  }

  /** Sends at once, without waiting for the retry delay. */
  resume(): void {
    this.failureCount = 0;
    void this.sendPendingItems();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeout);
    this.unsubscribe();
  }

  private findNextItem(): OutboxItem | undefined {
    const { outbox, canSend } = this.options;
    return !this.isStopped && canSend()
      ? outbox.getItems().find((item) => item.state === 'pending')
      : undefined;
  }

  private async sendPendingItems(): Promise<void> {
    if (this.isSending || !this.findNextItem()) {
      return;
    }
    clearTimeout(this.retryTimeout);
    this.isSending = true;
    try {
      for (let item = this.findNextItem(); item; item = this.findNextItem()) {
        await this.sendItem(item);
        this.failureCount = 0;
      }
    } catch {
      // The item is still stored, and its Idempotency-Key makes a repeat safe.
      this.scheduleRetry();
    }
    this.isSending = false;
    this.options.onIdle();
  }

  /** Resolves when the item is applied or rejected, and throws when it must be retried. */
  private async sendItem(item: OutboxItem): Promise<void> {
    const { outbox, prepareRequest, sendRequest, onItemSent } = this.options;
    let response: unknown;
    try {
      const request = await prepareRequest(item);
      response = await sendRequest({ ...request, headers: { 'Idempotency-Key': item.id } });
    } catch (error) {
      const failure = getFailure(error);
      const isAlreadyDeleted = item.payload.method === 'delete' && failure.code === 'not_found';
      if (!isAlreadyDeleted) {
        return this.recordFailure(item, failure);
      }
    }
    if (!this.isStopped) {
      await onItemSent(item, response);
      await outbox.completeItem(item);
    }
  }

  private async recordFailure(item: OutboxItem, failure: Failure): Promise<void> {
    // The failure of an item that was discarded in flight must not delay the next one.
    if (this.isStopped || !this.options.outbox.findItem(item.id)) {
      return;
    }
    await this.options.outbox.updateItem(item.id, {
      state: isRejection(failure) ? 'rejected' : 'pending',
      attempts: item.attempts + 1,
      serverErrorCount: item.serverErrorCount + Number(failure.status === 500),
      lastError: failure,
    });
    if (!isRejection(failure)) {
      throw new AppError(failure);
    }
    this.options.onItemRejected(item);
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimeout = setTimeout(() => void this.sendPendingItems(), delayMs);
  }
}
