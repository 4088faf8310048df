import { t } from 'i18next';
import { useDeviceServices, type ConfirmationOptions } from '../device/device-services';

/** Returns a function that asks before an action. By default it is destructive and offers Cancel. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { showConfirmation } = useDeviceServices();
  return (options) =>
    showConfirmation({ cancelLabel: t('common.cancel'), isDestructive: true, ...options });
}
