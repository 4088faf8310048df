import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOCUMENT_SORTS } from '../../../api/documents/document-queries';
import type { Folder } from '../../../api/documents/folder-queries';
import { FilePickerSheet } from '../../../components/files/FilePickerSheet';
import { Screen } from '../../../components/screen/Screen';
import { useSearchToggle } from '../../../components/search/useSearchToggle';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { SyncNotice } from '../../../components/sync/SyncNotice';
import { spacing } from '../../../theme';
import { useDocumentSort } from '../useDocumentSort';
import { useFolderContents } from '../useFolderContents';
import { useOpenFolder } from '../useOpenFolder';
import { useUploadFiles } from '../useUploadFiles';
import { Breadcrumbs } from './Breadcrumbs';
import { DocumentSearchResults } from './DocumentSearchResults';
import { EntryList } from './EntryList';
import { FolderMenu } from './FolderMenu';
import { Shortcuts } from './Shortcuts';

const MAX_FILES_PER_SELECTION = 50;

/** The contents of `folder`, or of the top level. */
export function FolderView({ folder }: { folder?: Folder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const folderId = folder?.id ?? null;
  const { sort, setSort } = useDocumentSort();
  const { subfolders, documents } = useFolderContents(folderId, sort);
  const openFolder = useOpenFolder();
  const uploadFiles = useUploadFiles(folderId);
  const { isSearching, searchText, searchButton, searchBar } = useSearchToggle(
    t('documents.searchLabel'),
  );
  const [openSheet, setOpenSheet] = useState<'add' | 'sort'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  if (isSearching) {
    return (
      <Screen title={t('documents.title')} headerRight={searchButton} subheader={searchBar}>
        <DocumentSearchResults searchText={searchText} currentFolderId={folderId} />
      </Screen>
    );
  }

  const title = folder?.name ?? t('documents.title');
  const addAction = { label: t('documents.add'), onPress: () => setOpenSheet('add') };
  const emptyTextGroup = folder ? 'folders' : 'documents';
  return (
    <Screen
      title={title}
      headerRight={searchButton}
      subheader={
        folder && (
          <View style={styles.pathRow}>
            <Breadcrumbs folderId={folderId} onSelect={openFolder} />
            <FolderMenu
              folder={folder}
              hasContents={subfolders.length + documents.items.length > 0}
            />
          </View>
        )
      }
    >
      <EntryList
        header={
          folder ? (
            <View style={styles.notice}>
              <SyncNotice recordId={folder.id} />
            </View>
          ) : (
            <Shortcuts />
          )
        }
        folders={subfolders}
        documents={documents}
        documentsHeader={{
          title: t('documents.files'),
          action: { label: t(`documents.sorts.${sort}`), onPress: () => setOpenSheet('sort') },
        }}
        empty={{
          icon: 'folder-open-outline',
          title: t(`${emptyTextGroup}.empty.title`),
          message: t(`${emptyTextGroup}.empty.message`),
          action: addAction,
        }}
        floatingAction={addAction}
      />
      {openSheet === 'add' && (
        <FilePickerSheet
          title={t('documents.addTo', { name: title })}
          purpose="file"
          maxCount={MAX_FILES_PER_SELECTION}
          extraActions={[
            {
              icon: 'folder-outline',
              label: t('folders.newFolder'),
              onPress: () => navigation.navigate('FolderForm', { parentId: folder?.id }),
            },
          ]}
          onPicked={uploadFiles}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('documents.sortTitle')}
          options={DOCUMENT_SORTS.map((value) => ({ value, label: t(`documents.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pathRow: { flexDirection: 'row' },
  // The margins cancel each other while there is no notice.
  notice: { marginTop: spacing.lg, marginBottom: -spacing.lg },
});
