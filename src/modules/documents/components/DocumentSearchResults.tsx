import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentSearch } from '../../../api/documents/document-queries';
import { useFolders } from '../../../api/documents/folder-queries';
import { matchesSearchText } from '../../../utils/text';
import { EntryList } from './EntryList';

interface DocumentSearchResultsProps {
  searchText: string;
  /** Left out of the results, since its screen is already open. */
  currentFolderId: string | null;
}

/** The matches in every folder or, while `searchText` is empty, the most recent files. */
export function DocumentSearchResults({
  searchText,
  currentFolderId,
}: DocumentSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const documents = useDocumentSearch(searchText);
  const folders = useFolders().items.filter(
    ({ id, name }) =>
      searchText !== '' && id !== currentFolderId && matchesSearchText(name, searchText),
  );
  return (
    <EntryList
      folders={folders}
      documents={documents}
      documentsHeader={{ title: searchText ? t('documents.files') : t('documents.recentFiles') }}
      searchText={searchText}
      empty={{
        icon: 'folder-open-outline',
        title: t('documents.empty.title'),
        message: t('documents.empty.message'),
      }}
    />
  );
}
