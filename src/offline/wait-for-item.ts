import type { Outbox } from './outbox';
import type { OutboxItem } from './outbox-item';

/** Waits until an item is no longer pending, or for `timeoutMs`. Returns the item unless it was sent. */
export function waitForItem(
  outbox: Outbox,
  itemId: string,
  timeoutMs: number,
): Promise<OutboxItem | undefined> {
  return new Promise((resolve) => {
    const timeout = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = outbox.store.subscribe(checkItem);
    checkItem();

    function checkItem(): void {
      if (outbox.findItem(itemId)?.state !== 'pending') {
        finishWaiting();
      }
    }

    function finishWaiting(): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve(outbox.findItem(itemId));
    }
  });
}
