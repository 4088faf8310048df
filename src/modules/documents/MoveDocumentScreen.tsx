import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../api/documents/document-queries';
import { buildDocumentUpdate, buildDocumentUpload } from '../../api/documents/document-writes';
import { useDomainScope } from '../../api/scope';
import { hasStalledCreate } from '../../api/writes';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { FolderPicker } from './components/FolderPicker';
import type { DocumentRoutes } from './routes';

export function MoveDocumentScreen({
  route,
}: StaticScreenProps<DocumentRoutes['MoveDocument']>): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const documentQuery = useDocument(route.params.documentId);
  const document = useLastDefined(documentQuery.data);
  if (!document) {
    return <FallbackScreen title={t('documents.move.action')} query={documentQuery} />;
  }

  const { id, name, folderId: parentId } = document;
  return (
    <FolderPicker
      entry={{
        type: 'document',
        id,
        name,
        parentId,
        teamId: null,
        buildMove: (folderId) =>
          hasStalledCreate(scope, id)
            ? buildDocumentUpload(scope, { id, folderId, file: document })
            : buildDocumentUpdate(document, { folderId }),
      }}
    />
  );
}
