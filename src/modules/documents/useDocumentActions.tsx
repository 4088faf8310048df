import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../api/documents/document-queries';
import { buildDocumentDelete } from '../../api/documents/document-writes';
import { removeCopyOfDocument } from '../../api/documents/offline-documents';
import { useDomainScope } from '../../api/scope';
import type { SheetAction } from '../../components/sheets/ActionSheet';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useWrites } from '../../hooks/useWrites';
import { logFailure } from '../../utils/app-error';
import { RenameDocumentSheet } from './components/RenameDocumentSheet';
import { ShareDocumentSheet } from './components/ShareDocumentSheet';

interface DocumentActions {
  buildEditActions: (document: Document) => SheetAction[];
  openShareSheet: (document: Document) => void;
  /** Render it outside the document's row, which a rename can move out of the list. */
  sheets: ReactElement;
}

export function useDocumentActions(onDelete?: () => void): DocumentActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();
  const [renamedDocument, setRenamedDocument] = useState<Document>();
  const [sharedDocument, setSharedDocument] = useState<Document>();

  async function handleDelete(document: Document): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage', {
        name: document.name,
        count: document.currentVersion,
      }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    onDelete?.();
    if (await queueAction(buildDocumentDelete(document), t('documents.toasts.deleted'))) {
      await removeCopyOfDocument(scope, document.id).catch(logFailure);
    }
  }

  function buildEditActions(document: Document): SheetAction[] {
    const { canEdit, canDelete } = document.permissions;
    return [
      {
        icon: 'people-outline',
        label: t('documents.sharing.title'),
        isHidden: !canEdit,
        onPress: () => setSharedDocument(document),
      },
      {
        icon: 'pencil-outline',
        label: t('common.rename'),
        isHidden: !canEdit,
        onPress: () => setRenamedDocument(document),
      },
      {
        icon: 'folder-open-outline',
        label: t('documents.move.action'),
        isHidden: !canEdit,
        onPress: () => navigation.navigate('MoveDocument', { documentId: document.id }),
      },
      {
        icon: 'trash-outline',
        label: t('common.delete'),
        isDestructive: true,
        isHidden: !canDelete,
        onPress: () => handleDelete(document),
      },
    ];
  }

  return {
    buildEditActions,
    openShareSheet: setSharedDocument,
    sheets: (
      <>
        {renamedDocument && (
          <RenameDocumentSheet
            document={renamedDocument}
            onClose={() => setRenamedDocument(undefined)}
          />
        )}
        {sharedDocument && (
          <ShareDocumentSheet
            document={sharedDocument}
            onClose={() => setSharedDocument(undefined)}
          />
        )}
      </>
    ),
  };
}
