import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Account } from '../api/account';
import { AccountContext } from '../api/scope';
import type { StoredSession } from '../api/session-storage';
import { useDeviceServices } from '../device/device-services';
import { useStartupResult } from '../hooks/useStartupResult';
import { CurrentUserProvider } from './CurrentUserProvider';
import { useSessionManager } from './session';

/** Opens one user's stored data. Give it `key={session.accountKey}`, so that users share no state. */
export function AccountProvider({
  session,
  children,
}: PropsWithChildren<{ session: StoredSession }>): ReactElement | null {
  const sessionManager = useSessionManager();
  const { fileStore } = useDeviceServices();
  const { accountKey, user } = session;
  const account = useMemo(
    () => new Account(sessionManager, accountKey, user.id, fileStore),
    [sessionManager, accountKey, user.id, fileStore],
  );
  const opening = useStartupResult(useCallback(() => account.open(), [account]));

  useEffect(() => () => void account.close(), [account]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (!opening) {
    return null;
  }
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <CurrentUserProvider sessionUser={user}>{children}</CurrentUserProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
