import { useTranslation } from 'react-i18next';
import { useAccount } from '../api/scope';
import { useSessionManager } from '../contexts/session';
import { showErrorToast } from './toast';
import { useConfirmation } from './useConfirmation';

/** Returns a function that asks first, then deletes the account's data and ends its session. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();

  return async () => {
    const count = account.outbox.getItems().length;
    const message = count > 0 ? t('auth.signOutUnsent', { count }) : t('auth.signOutMessage');
    if (
      await requestConfirmation({
        title: t('auth.signOutTitle'),
        message,
        confirmLabel: t('auth.signOut'),
      })
    ) {
      await account.deleteStoredData().catch(showErrorToast);
      await sessionManager.signOut().catch(showErrorToast);
    }
  };
}
