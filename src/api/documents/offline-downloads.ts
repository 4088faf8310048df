import { createStore, useStore } from 'zustand';
import type { DomainScope } from '../scope';
import type { Document } from './document-queries';
import { addOfflineDocument } from './offline-documents';

export interface OfflineDownload {
  /** The completed share, from 0 to 1. */
  fraction: number;
  cancelDownload: () => void;
}

// Downloads in progress by document id. They continue after the screen that started them closes.
const downloadStore = createStore<Record<string, OfflineDownload | undefined>>(() => ({}));

export function useOfflineDownload(documentId: string): OfflineDownload | undefined {
  return useStore(downloadStore, (downloads) => downloads[documentId]);
}

/** Saves the current version on the phone. It rejects with `transfer_cancelled` when cancelled. */
export async function saveDocumentOffline(scope: DomainScope, document: Document): Promise<void> {
  const { id, name, mime, sizeBytes, storageKey, currentVersion: version } = document;
  const abortController = new AbortController();

  function reportProgress(transferredBytes: number): void {
    const fraction = Math.min(1, transferredBytes / (sizeBytes || 1));
    downloadStore.setState({ [id]: { fraction, cancelDownload: () => abortController.abort() } });
  }

  reportProgress(0);
  try {
    await scope.account.files.saveOfflineCopy(scope.domainId, document, {
      signal: abortController.signal,
      onProgress: reportProgress,
    });
    await addOfflineDocument(scope, { id, name, mime, sizeBytes, storageKey, version });
  } finally {
    downloadStore.setState({ [id]: undefined });
  }
}
