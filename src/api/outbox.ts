import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { HttpRequest, OutboxItem } from '../offline/outbox-item';
import { expandRelatedChange } from '../offline/related-change';
import type { Account } from './account';
import { useAccount, useDomainScope } from './scope';

/** Every unsent write of the account, in all of its domains. */
export function useOutboxItems(): OutboxItem[] {
  return useStore(useAccount().outbox.store, (state) => state.items);
}

function useDomainOutboxItems(field: 'resourceType' | 'recordId', value: string): OutboxItem[] {
  const { account, domainId } = useDomainScope();
  const items = useStore(
    account.outbox.store,
    useShallow((state) =>
      state.items.filter(
        (item) =>
          item.domainId === domainId &&
          expandRelatedChange(item).some((change) => change[field] === value),
      ),
    ),
  );
  return useMemo(
    () => items.flatMap(expandRelatedChange).filter((change) => change[field] === value),
    [items, field, value],
  );
}

export function useResourceOutboxItems(resourceType: string): OutboxItem[] {
  return useDomainOutboxItems('resourceType', resourceType);
}

export function useRecordOutboxItems(recordId: string): OutboxItem[] {
  return useDomainOutboxItems('recordId', recordId);
}

/** Whether the request's path or query names a record that the server doesn't have yet. */
export function useHasUnsentParent({ url, params = {} }: HttpRequest): boolean {
  const requestValues: unknown[] = [...url.split('/'), ...Object.values(params)];
  return useStore(useAccount().outbox.store, ({ items }) =>
    items.some((item) => item.effect === 'create' && requestValues.includes(item.recordId)),
  );
}

export function retryOutboxItem(account: Account, item: OutboxItem): Promise<void> {
  // The server deletes an upload that stays unreferenced, so its file has to be sent again.
  const hasExpiredUpload = item.lastError?.code === 'file_unknown';
  const localFiles = item.localFiles.map((file) =>
    hasExpiredUpload ? { ...file, storageKey: undefined } : file,
  );
  return account.outbox.updateItem(item.id, { state: 'pending', serverErrorCount: 0, localFiles });
}

export async function discardOutboxItems(account: Account, items: OutboxItem[]): Promise<void> {
  const queuedFiles = account.outbox.getItems().flatMap(({ localFiles }) => localFiles);
  await account.outbox.discardItems(items.map((item) => item.id));
  await account.removeUnqueuedFiles(queuedFiles.map(({ localKey }) => localKey));
}

export function discardOutboxItem(account: Account, item: OutboxItem): Promise<void> {
  return discardOutboxItems(account, [item]);
}
