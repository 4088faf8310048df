import {
  useDeferredValue,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirectoryQuery } from '../../api/directory';
import { useDomainScope } from '../../api/scope';
import { spacing } from '../../theme';
import { CardList } from '../lists/CardList';
import type { ListSection } from '../lists/list-entries';
import { Screen } from '../screen/Screen';
import { SearchBar } from '../search/SearchBar';
import { buildDirectoryEntries, matchesEntry, type DirectoryEntry } from './directory-entries';

interface DirectoryScreenProps {
  title: string;
  /** Shown below the search field. */
  chips?: ReactNode;
  listHeader?: ReactElement;
  /** Receives the current and former members who match the search, sorted by name. */
  buildSections: (entries: DirectoryEntry[]) => ListSection<DirectoryEntry>[];
  renderEntry: (entry: DirectoryEntry) => ReactElement;
}

/** The frame of a searchable list of the domain's people. */
export function DirectoryScreen({
  title,
  chips,
  listHeader,
  buildSections,
  renderEntry,
  children,
}: PropsWithChildren<DirectoryScreenProps>): ReactElement {
  const { t } = useTranslation();
  const { data: directory, ...query } = useDirectoryQuery(useDomainScope());
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText.trim());
  const matchingEntries = useMemo(() => {
    const entries = directory ? buildDirectoryEntries(directory) : [];
    return searchText ? entries.filter((entry) => matchesEntry(entry, searchText)) : entries;
  }, [directory, searchText]);

  const subheader = (
    <View style={styles.subheader}>
      <SearchBar label={t('people.searchLabel')} value={typedText} onChangeText={setTypedText} />
      {chips}
    </View>
  );
  return (
    <Screen title={title} subheader={subheader}>
      <CardList
        query={query}
        sections={buildSections(matchingEntries)}
        renderItem={renderEntry}
        searchText={searchText}
        header={listHeader}
        empty={{
          icon: 'people-outline',
          title: t('people.emptyTitle'),
          message: t('people.emptyMessage'),
        }}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subheader: { paddingBottom: spacing.xs },
});
