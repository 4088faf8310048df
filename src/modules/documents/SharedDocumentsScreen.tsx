import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedDocuments } from '../../api/documents/document-queries';
import { Screen } from '../../components/screen/Screen';
import { EntryList } from './components/EntryList';
import { useTeamLookup } from './useTeamLookup';

export function SharedDocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const documents = useSharedDocuments(useTeamLookup().ownTeamIds);
  return (
    <Screen title={t('documents.sharing.listTitle')}>
      <EntryList
        documents={documents}
        empty={{
          icon: 'people-outline',
          title: t('documents.sharing.emptyTitle'),
          message: t('documents.sharing.emptyMessage'),
        }}
      />
    </Screen>
  );
}
