import { t } from 'i18next';
import { buildDocumentUpload } from '../../api/documents/document-writes';
import type { FileInfo } from '../../api/files/file-info';
import { useDomainScope, useIsOnline } from '../../api/scope';
import { showToast } from '../../hooks/toast';
import { useWrites } from '../../hooks/useWrites';

export function useUploadFiles(folderId: string | null): (files: FileInfo[]) => Promise<void> {
  const scope = useDomainScope();
  const isOnline = useIsOnline();
  const { queueAction } = useWrites();
  return async (files) => {
    const results = await Promise.all(
      files.map((file) => queueAction(buildDocumentUpload(scope, { file, folderId }))),
    );
    if (results.every((isQueued) => isQueued)) {
      const uploadMessage = t('documents.toasts.uploading', { count: files.length });
      showToast({ message: isOnline ? uploadMessage : t('sync.queuedToast') });
    }
  };
}
