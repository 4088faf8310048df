import { createContext } from 'react';
import { useStore } from 'zustand';
import { CurrentUserContext, type User } from '../api/profile';
import type { SessionManager } from '../api/session-manager';
import type { StoredSession } from '../api/session-storage';
import { useRequiredContext } from '../utils/required-context';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): StoredSession | null {
  return useStore(useSessionManager().store, (state) => state.session);
}

export function useCurrentUser(): User {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}
