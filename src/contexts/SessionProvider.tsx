import NetInfo from '@react-native-community/netinfo';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { SessionManager, type SessionManagerOptions } from '../api/session-manager';
import { useStartupResult } from '../hooks/useStartupResult';
import { SessionManagerContext } from './session';

const SIGN_OUT_RETRY_INTERVAL_MS = 60_000;

export function SessionProvider({
  children,
  ...options
}: PropsWithChildren<SessionManagerOptions>): ReactElement | null {
  const [sessionManager] = useState(() => new SessionManager(options));
  const restoration = useStartupResult(
    useCallback(() => sessionManager.restoreSession(), [sessionManager]),
  );

  useEffect(() => {
    const sendSignOuts = (): void => void sessionManager.sendPendingSignOuts();
    const unsubscribe = NetInfo.addEventListener(sendSignOuts);
    const retryInterval = setInterval(sendSignOuts, SIGN_OUT_RETRY_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(retryInterval);
    };
  }, [sessionManager]);

  return restoration ? (
    <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>
  ) : null;
}
