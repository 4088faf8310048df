import { createContext } from 'react';
import type { AppLink } from '../utils/app-links';
import { useRequiredContext } from '../utils/required-context';

export interface PendingLink extends AppLink {
  /** For a push message: its notification and that notification's recipient. */
  notificationId?: string;
  userId?: string;
}

interface PendingLinkState {
  /** A link that waits for sign-in, or for its domain to open. */
  pendingLink: PendingLink | undefined;
  setPendingLink: (link: PendingLink | undefined) => void;
}

export const PendingLinkContext = createContext<PendingLinkState | null>(null);

export function usePendingLink(): PendingLinkState {
  return useRequiredContext(PendingLinkContext, 'PendingLinkContext');
}
