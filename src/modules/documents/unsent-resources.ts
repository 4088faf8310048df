import { t } from 'i18next';
import type { Action } from '../../components/Button';
import type { RecoveryContext, UnsentResources } from '../../components/sync/unsent-resource';

function getUploadRecoveryAction({ item, navigation }: RecoveryContext): Action | undefined {
  const isFolderUnavailable = item.state === 'blocked' || item.lastError?.code === 'folder_unknown';
  if (item.effect !== 'create' || !isFolderUnavailable) {
    return undefined;
  }
  return {
    label: t('documents.move.chooseFolder'),
    onPress: () => navigation.navigate('MoveDocument', { documentId: item.recordId }),
  };
}

function getFolderRecoveryAction({ item, navigation }: RecoveryContext): Action | undefined {
  if (item.effect !== 'create') {
    return undefined;
  }
  const params = { folderId: item.recordId };
  return item.lastError?.code === 'folder_unknown' || item.lastError?.code === 'folder_too_deep'
    ? {
        label: t('documents.move.chooseFolder'),
        onPress: () => navigation.navigate('MoveFolder', params),
      }
    : { label: t('common.edit'), onPress: () => navigation.navigate('FolderForm', params) };
}

export const documentUnsentResources: UnsentResources = {
  document: { icon: 'document-text', tone: 'info', getRecoveryAction: getUploadRecoveryAction },
  folder: { icon: 'folder', tone: 'info', getRecoveryAction: getFolderRecoveryAction },
};
