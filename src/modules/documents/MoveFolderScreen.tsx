import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolder } from '../../api/documents/folder-queries';
import { buildFolderCreate, buildFolderUpdate } from '../../api/documents/folder-writes';
import { useDomainScope } from '../../api/scope';
import { hasStalledCreate } from '../../api/writes';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { FolderPicker } from './components/FolderPicker';
import type { DocumentRoutes } from './routes';

export function MoveFolderScreen({
  route,
}: StaticScreenProps<DocumentRoutes['MoveFolder']>): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const folderQuery = useFolder(route.params.folderId);
  const folder = folderQuery.data;
  if (!folder) {
    return <FallbackScreen title={t('documents.move.action')} query={folderQuery} />;
  }

  return (
    <FolderPicker
      entry={{
        ...folder,
        type: 'folder',
        buildMove: (parentId) =>
          hasStalledCreate(scope, folder.id)
            ? buildFolderCreate(scope, { ...folder, parentId })
            : buildFolderUpdate(folder, { parentId }),
      }}
    />
  );
}
