import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../api/documents/folder-queries';
import { buildFolderDelete } from '../../../api/documents/folder-writes';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { showToast } from '../../../hooks/toast';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';

interface FolderMenuProps {
  folder: Folder;
  hasContents: boolean;
}

export function FolderMenu({ folder, hasContents }: FolderMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  const { canEdit, canDelete } = folder.permissions;

  async function handleDelete(): Promise<void> {
    if (hasContents) {
      showToast({ message: t('errors.folder_not_empty'), isError: true });
      return;
    }
    await deleteRecord(buildFolderDelete(folder), {
      title: t('folders.deleteTitle'),
      message: t('folders.deleteMessage', { name: folder.name }),
      successMessage: t('folders.toasts.deleted'),
    });
  }

  return (
    <ActionMenu
      placement="header"
      title={folder.name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('folders.editAction'),
          isHidden: !canEdit,
          onPress: () => navigation.navigate('FolderForm', { folderId: folder.id }),
        },
        {
          icon: 'folder-open-outline',
          label: t('documents.move.action'),
          isHidden: !canEdit,
          onPress: () => navigation.navigate('MoveFolder', { folderId: folder.id }),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          isDestructive: true,
          isHidden: !canDelete,
          onPress: handleDelete,
        },
      ]}
    />
  );
}
