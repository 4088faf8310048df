import { t } from 'i18next';
import type { Document } from '../../api/documents/document-queries';
import {
  removeOfflineDocuments,
  useOfflineDocuments,
  type OfflineDocument,
} from '../../api/documents/offline-documents';
import {
  saveDocumentOffline,
  useOfflineDownload,
  type OfflineDownload,
} from '../../api/documents/offline-downloads';
import { useDomainScope, type DomainScope } from '../../api/scope';
import type { SheetAction } from '../../components/sheets/ActionSheet';
import { showErrorToast, showToast } from '../../hooks/toast';
import { getFailure } from '../../utils/app-error';

interface OfflineCopyState {
  copy: OfflineDocument | undefined;
  download: OfflineDownload | undefined;
  isOutdated: boolean;
  /** Saves the current version. It is hidden while that version is saved. */
  saveAction: SheetAction;
  removeAction: SheetAction;
}

async function saveCopy(scope: DomainScope, document: Document): Promise<void> {
  try {
    await saveDocumentOffline(scope, document);
    showToast({ message: t('documents.offline.saved') });
  } catch (error) {
    if (getFailure(error).code !== 'transfer_cancelled') {
      showErrorToast(error);
    }
  }
}

export async function removeCopies(scope: DomainScope, copies: OfflineDocument[]): Promise<void> {
  try {
    await removeOfflineDocuments(scope, copies);
    showToast({ message: t('documents.offline.removed', { count: copies.length }) });
  } catch (error) {
    showErrorToast(error);
  }
}

/** The saved copy of a document. `document` is undefined while its current state is unknown. */
export function useOfflineCopy(
  documentId: string,
  document: Document | undefined,
): OfflineCopyState {
  const scope = useDomainScope();
  const copy = useOfflineDocuments().find(({ id }) => id === documentId);
  const download = useOfflineDownload(documentId);
  const hasUnsavedVersion =
    document !== undefined && document.currentVersion > (copy?.version ?? 0);
  return {
    copy,
    download,
    isOutdated: copy !== undefined && hasUnsavedVersion,
    saveAction: {
      icon: 'arrow-down-circle-outline',
      label: copy ? t('documents.offline.updateCopy') : t('documents.offline.save'),
      isHidden: !hasUnsavedVersion,
      onPress: () => document && saveCopy(scope, document),
    },
    removeAction: {
      icon: 'remove-circle-outline',
      label: t('documents.offline.removeCopy'),
      isHidden: !copy,
      onPress: () => copy && removeCopies(scope, [copy]),
    },
  };
}
