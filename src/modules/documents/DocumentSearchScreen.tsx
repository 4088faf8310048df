import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDocumentSearch } from '../../api/documents/document-queries';
import { useFolders } from '../../api/documents/folder-queries';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/screen/Screen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme';
import { matchesSearchText } from '../../utils/text';
import { EntryList } from './components/EntryList';

export function DocumentSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const documents = useDocumentSearch(searchText);
  const folders = useFolders().items.filter(
    (folder) => searchText !== '' && matchesSearchText(folder.name, searchText),
  );
  return (
    <Screen
      title={t('common.search')}
      subheader={
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('documents.searchLabel')}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      }
    >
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
