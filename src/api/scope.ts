import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../utils/required-context';
import type { Account } from './account';
import { isOnline } from './connectivity';

/** Whose data a query or write concerns: one account in one domain. */
export interface DomainScope {
  account: Account;
  domainId: string;
  userId: string;
}

export const AccountContext = createContext<Account | null>(null);
export const DomainScopeContext = createContext<DomainScope | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useDomainScope(): DomainScope {
  return useRequiredContext(DomainScopeContext, 'DomainScopeContext');
}

export function useIsOnline(): boolean {
  return useStore(useAccount().connectivity.store, isOnline);
}
