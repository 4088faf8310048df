import type { Write } from '../api/writes';
import type { ConfirmationOptions } from '../device/device-services';
import type { Identified } from '../offline/outbox-item';
import { useConfirmation } from './useConfirmation';
import { useWrites } from './useWrites';

type QueueConfirmedAction = <Item extends Identified>(
  write: Write<Item>,
  options: ConfirmationOptions & { successMessage: string },
) => Promise<void>;

/** Returns a function that asks first, then queues `write`. The screen stays open. */
export function useConfirmedAction(): QueueConfirmedAction {
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();

  return async (write, { successMessage, ...confirmation }) => {
    if (await requestConfirmation(confirmation)) {
      await queueAction(write, successMessage);
    }
  };
}
