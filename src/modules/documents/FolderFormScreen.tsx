import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolder } from '../../api/documents/folder-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { FolderForm } from './components/FolderForm';
import type { DocumentRoutes } from './routes';

function ExistingFolderForm({ folderId }: { folderId: string }): ReactElement {
  const { t } = useTranslation();
  const folderQuery = useFolder(folderId);
  const folder = useLastDefined(folderQuery.data);
  return folder ? (
    <FolderForm folder={folder} parentId={folder.parentId} />
  ) : (
    <FallbackScreen title={t('folders.editFolder')} query={folderQuery} />
  );
}

export function FolderFormScreen({
  route,
}: StaticScreenProps<DocumentRoutes['FolderForm']>): ReactElement {
  const { folderId, parentId = null } = route.params;
  return folderId ? <ExistingFolderForm folderId={folderId} /> : <FolderForm parentId={parentId} />;
}
