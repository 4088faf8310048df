import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { OutboxItem } from '../../offline/outbox-item';
import { buildValueResult, type ValueResult } from '../query-state';
import { useAccount, useDomainScope } from '../scope';
import type { FileLocator } from './file-info';

export interface PendingUpload {
  item: OutboxItem;
  /** From 0 to 1 while the file is being sent; undefined while it waits. */
  fraction: number | undefined;
}

/** The URI of a file on the phone. A download starts if necessary, and stops on unmount. */
export function useFileUri(file: FileLocator): ValueResult<string> & { transferredBytes: number } {
  const { account, domainId } = useDomainScope();
  const [transferredBytes, setTransferredBytes] = useState(0);
  const query = useQuery({
    queryKey: [domainId, 'file', file.storageKey],
    queryFn: ({ signal }) =>
      account.files.loadFile(domainId, file, { signal, onProgress: setTransferredBytes }),
    // The content never changes, but its copy can be removed while nothing shows it.
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
  return { ...buildValueResult(query), transferredBytes };
}

/** The state of a file's upload, or undefined if the outbox doesn't hold the file. */
export function usePendingUpload(localKey: string): PendingUpload | undefined {
  const { outbox, uploader } = useAccount();
  const item = useStore(outbox.store, () => outbox.findItemsWithFile(localKey)[0]);
  const fraction = useStore(uploader.progressStore, (progress) =>
    progress.localKey === localKey ? progress.fraction : undefined,
  );
  return item && { item, fraction };
}
