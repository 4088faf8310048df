import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { Write } from '../api/writes';
import type { ConfirmationOptions } from '../device/device-services';
import type { Identified } from '../offline/outbox-item';
import { useConfirmation } from './useConfirmation';
import { useWrites } from './useWrites';

interface DeletionTexts extends Pick<ConfirmationOptions, 'title' | 'message'> {
  successMessage: string;
}

type DeleteRecord = <Item extends Identified>(
  write: Write<Item>,
  texts: DeletionTexts,
) => Promise<void>;

/** Returns a function that asks first, then closes the record's screen and queues `write`. */
export function useDeleteRecord(): DeleteRecord {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();

  return async (write, { title, message, successMessage }) => {
    if (await requestConfirmation({ title, message, confirmLabel: t('common.delete') })) {
      navigation.goBack();
      await queueAction(write, successMessage);
    }
  };
}
