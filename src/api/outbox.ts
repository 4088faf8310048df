import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxItem } from '../offline/outbox-item';
import type { Account } from './account';
import { useAccount, useDomainScope } from './scope';

/** Every unsent write of the account, in all of its domains. */
export function useOutboxItems(): OutboxItem[] {
  return useStore(useAccount().outbox.store, (state) => state.items);
}

function useDomainOutboxItems(matchesItem: (item: OutboxItem) => boolean): OutboxItem[] {
  const { account, domainId } = useDomainScope();
  return useStore(
    account.outbox.store,
    useShallow((state) =>
      state.items.filter((item) => item.domainId === domainId && matchesItem(item)),
    ),
  );
}

export function useResourceOutboxItems(resourceType: string): OutboxItem[] {
  return useDomainOutboxItems((item) => item.resourceType === resourceType);
}

export function useRecordOutboxItems(recordId: string): OutboxItem[] {
  return useDomainOutboxItems((item) => item.recordId === recordId);
}

export function retryOutboxItem(account: Account, item: OutboxItem): Promise<void> {
  return account.outbox.updateItem(item.id, { state: 'pending', serverErrorCount: 0 });
}

export function discardOutboxItem(account: Account, item: OutboxItem): Promise<void> {
  return account.outbox.discardItems([item.id]);
}
