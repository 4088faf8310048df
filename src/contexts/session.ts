import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Schemas } from '../api/request';
import type { SessionManager } from '../api/session-manager';
import type { StoredSession } from '../api/session-storage';
import { useRequiredContext } from '../utils/required-context';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const CurrentUserContext = createContext<Schemas['User'] | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): StoredSession | null {
  return useStore(useSessionManager().store, (state) => state.session);
}

export function useCurrentUser(): Schemas['User'] {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}
