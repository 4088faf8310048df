import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useDocumentVersions } from '../../api/documents/document-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { ActionMenu } from '../../components/sheets/ActionMenu';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { DocumentProperties } from './components/DocumentProperties';
import { DocumentSummary } from './components/DocumentSummary';
import { VersionSection } from './components/VersionSection';
import type { DocumentRoutes } from './routes';
import { useDocumentActions } from './useDocumentActions';

export function DocumentDetailScreen({
  route,
}: StaticScreenProps<DocumentRoutes['DocumentDetail']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documentQuery = useDocument(route.params.documentId);
  const versions = useDocumentVersions(route.params.documentId);
  const { buildEditActions, openShareSheet, sheets } = useDocumentActions(() =>
    navigation.goBack(),
  );
  const document = documentQuery.data;
  if (!document) {
    return <FallbackScreen title={t('documents.detailTitle')} query={documentQuery} />;
  }

  return (
    <Screen
      title={t('documents.detailTitle')}
      headerRight={
        <ActionMenu placement="header" title={document.name} actions={buildEditActions(document)} />
      }
    >
      <ScrollContent onRefresh={() => Promise.all([documentQuery.refetch(), versions.refetch()])}>
        <SyncNotice recordId={document.id} />
        <DocumentSummary document={document} />
        <DocumentProperties document={document} onShare={() => openShareSheet(document)} />
        <VersionSection document={document} versions={versions} />
      </ScrollContent>
      {sheets}
    </Screen>
  );
}
