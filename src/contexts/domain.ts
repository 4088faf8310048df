import { createContext } from 'react';
import type { Member, Team } from '../api/directory';
import type { Domain } from '../api/domains';
import { useRequiredContext } from '../utils/required-context';

export interface DomainSelection {
  /** Undefined while the user is choosing a domain. */
  currentDomain: Domain | undefined;
  selectDomain: (domainId: string) => void;
}

export interface DirectoryLookup {
  /** Sorted by name. */
  activeMembers: Member[];
  teams: Team[];
  /** Finds current and former members. */
  findMember: (userId: string) => Member | undefined;
  getMemberName: (userId: string) => string;
}

export const DomainSelectionContext = createContext<DomainSelection | null>(null);
export const CurrentDomainContext = createContext<Domain | null>(null);
export const DirectoryContext = createContext<DirectoryLookup | null>(null);

export function useDomainSelection(): DomainSelection {
  return useRequiredContext(DomainSelectionContext, 'DomainSelectionContext');
}

export function useCurrentDomain(): Domain {
  return useRequiredContext(CurrentDomainContext, 'CurrentDomainContext');
}

export function useDirectory(): DirectoryLookup {
  return useRequiredContext(DirectoryContext, 'DirectoryContext');
}
