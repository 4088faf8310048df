import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/scope';
import type { SearchGroup } from '../../api/search';
import { ChipGroup } from '../../components/ChipGroup';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { useCurrentDomain } from '../../contexts/domain';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme';
import { SearchResultList } from './components/SearchResultList';
import { SEARCH_GROUPS } from './result-rows';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useCurrentDomain();
  const isOnline = useIsOnline();
  const [typedText, setTypedText] = useState('');
  const [group, setGroup] = useState<SearchGroup | 'all'>('all');
  const searchText = useDebouncedValue(typedText.trim());

  const groupOptions = [
    { value: 'all' as const, label: t('search.all') },
    ...SEARCH_GROUPS.map((value) => ({ value, label: t(`search.groups.${value}`) })),
  ];
  const idleState: EmptyStateProps = isOnline
    ? { icon: 'search-outline', title: t('search.introTitle'), message: t('search.introMessage') }
    : {
        icon: 'cloud-offline-outline',
        title: t('search.offlineTitle'),
        message: t('search.offlineMessage'),
      };
  const subheader = (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('search.fieldLabel', { name })}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <ChipGroup
        isScrollable
        placement="surface"
        options={groupOptions}
        value={group}
        onChange={setGroup}
      />
    </>
  );

  return (
    <Screen title={t('search.title')} subheader={subheader}>
      {isOnline && searchText ? (
        <SearchResultList
          key={group}
          searchText={searchText}
          group={group === 'all' ? undefined : group}
          onShowGroup={setGroup}
        />
      ) : (
        <ScrollContent>
          <EmptyState {...idleState} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
