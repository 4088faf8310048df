import { t } from 'i18next';
import { useConfirmation } from '../../hooks/useConfirmation';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.form.keepEditing'),
    });
}
