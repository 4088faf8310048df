import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentUploads, type Document } from '../../../api/documents/document-queries';
import { useFolders, type Folder } from '../../../api/documents/folder-queries';
import type { ListResult } from '../../../api/lists';
import type { Action } from '../../../components/Button';
import { CardList } from '../../../components/lists/CardList';
import type { SectionHeaderProps } from '../../../components/lists/SectionHeader';
import type { EmptyStateProps } from '../../../components/states/EmptyState';
import type { Synced } from '../../../offline/pending-overlay';
import { mergePendingUploads } from '../entry-names';
import { useDocumentActions } from '../useDocumentActions';
import { useOpenFolder } from '../useOpenFolder';
import { DocumentRow } from './DocumentRow';
import { FolderRow } from './FolderRow';

type Entry = Synced<Folder> | Synced<Document>;

interface EntryListProps {
  folders?: Synced<Folder>[];
  documents: ListResult<Document>;
  documentsHeader?: SectionHeaderProps;
  empty: EmptyStateProps;
  searchText?: string;
  header?: ReactElement;
  floatingAction?: Action;
}

/** A list of folders followed by documents, with each document's actions. */
export function EntryList({
  folders = [],
  documents,
  documentsHeader,
  ...listProps
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const allFolders = useFolders().items;
  const unsentUploads = useUnsentUploads();
  const openFolder = useOpenFolder();
  const { buildEditActions, sheets } = useDocumentActions();

  function renderEntry(entry: Entry): ReactElement {
    return 'storageKey' in entry ? (
      <DocumentRow document={entry} editActions={buildEditActions(entry)} />
    ) : (
      <FolderRow folder={entry} allFolders={allFolders} onPress={openFolder} />
    );
  }

  return (
    <>
      <CardList<Entry>
        {...listProps}
        query={documents}
        sections={[
          { key: 'folders', header: { title: t('folders.title') }, items: folders },
          {
            key: 'documents',
            header: documentsHeader,
            items: mergePendingUploads(documents.items, unsentUploads),
          },
        ]}
        renderItem={renderEntry}
      />
      {sheets}
    </>
  );
}
