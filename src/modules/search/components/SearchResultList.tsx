import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { useSearch, type SearchGroup } from '../../../api/search';
import { CardList } from '../../../components/lists/CardList';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { buildResultRows, SEARCH_GROUPS } from '../result-rows';
import { SearchResultRow } from './SearchResultRow';

const PREVIEW_ROW_COUNT = 3;

interface SearchResultListProps {
  searchText: string;
  /** Without it, the first rows of every group are listed. */
  group: SearchGroup | undefined;
  onShowGroup: (group: SearchGroup) => void;
}

export function SearchResultList({
  searchText,
  group,
  onShowGroup,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const { getMemberName } = useDirectory();
  // One row beyond the preview tells whether a group has more.
  const results = useSearch({
    q: searchText,
    type: group,
    limit: group ? LIMITS.pageSize : PREVIEW_ROW_COUNT + 1,
  });
  const rowsByGroup = results.data && buildResultRows(results.data, getMemberName);

  const sections = (group ? [group] : SEARCH_GROUPS).map((key) => {
    const rows = rowsByGroup?.[key] ?? [];
    const isPreview = !group && rows.length > PREVIEW_ROW_COUNT;
    return {
      key,
      header: {
        title: t(`search.groups.${key}`),
        action: isPreview
          ? { label: t('search.showAll'), onPress: () => onShowGroup(key) }
          : undefined,
      },
      items: isPreview ? rows.slice(0, PREVIEW_ROW_COUNT) : rows,
    };
  });
  const isAtLimit = sections.some(({ items }) => items.length === LIMITS.pageSize);

  return (
    <CardList
      query={results}
      sections={sections}
      renderItem={(row) => <SearchResultRow {...row} />}
      empty={{
        icon: 'search-outline',
        title: t('common.noMatches'),
        message: t('common.noMatchesMessage', { searchText }),
      }}
      footer={
        isAtLimit && (
          <Text variant="caption" color="textMuted">
            {t('search.limitReached', { limit: LIMITS.pageSize })}
          </Text>
        )
      }
    />
  );
}
