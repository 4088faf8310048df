import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolder } from '../../api/documents/folder-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { FolderView } from './components/FolderView';
import type { DocumentRoutes } from './routes';

function NestedFolderView({ folderId }: { folderId: string }): ReactElement {
  const { t } = useTranslation();
  const folderQuery = useFolder(folderId);
  return folderQuery.data ? (
    <FolderView folder={folderQuery.data} />
  ) : (
    <FallbackScreen title={t('documents.title')} query={folderQuery} />
  );
}

export function DocumentsScreen({
  route,
}: StaticScreenProps<DocumentRoutes['Documents']>): ReactElement {
  const { folderId } = route.params;
  return folderId ? <NestedFolderView folderId={folderId} /> : <FolderView />;
}
