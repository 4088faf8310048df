import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { ListResult } from '../../api/lists';
import type { QueryState } from '../../api/query-state';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import type { Action } from '../Button';
import { FloatingButton } from '../FloatingButton';
import { useBottomInset } from '../screen/useBottomInset';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { QueryFallback } from '../states/QueryFallback';
import { buildListEntries, type ListEntry, type ListSection } from './list-entries';
import { SectionHeader } from './SectionHeader';
import { useRefreshControl } from './useRefreshControl';

// By default FlashList scrolls a row that is added at the top out of view.
const CONTENT_POSITION = { disabled: true };

interface CardListProps<Item> {
  query: QueryState & Partial<Pick<ListResult<unknown>, 'isLoadingMore' | 'loadMore'>>;
  sections: ListSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** While it is set, an empty list says that nothing matches instead of showing `empty`. */
  searchText?: string;
  header?: ReactElement;
  /** Shown below a list that has rows. */
  footer?: ReactNode;
  /** The floating button, which is hidden while the empty state offers its own action. */
  floatingAction?: Action;
}

/** A virtualized list of card sections, with refresh, paging and every list state. */
export function CardList<Item extends { id: string }>({
  query,
  sections,
  renderItem,
  empty,
  searchText,
  header,
  footer,
  floatingAction,
}: CardListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const entries = useMemo(() => buildListEntries(sections), [sections]);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomInset() + sizes.floatingButton + spacing.xxl;
  const emptyState: EmptyStateProps = searchText
    ? {
        icon: 'search-outline',
        title: t('common.noMatches'),
        message: t('common.noMatchesMessage', { searchText }),
      }
    : empty;

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === 'header') {
      return entry.header ? (
        <SectionHeader {...entry.header} />
      ) : (
        <View style={styles.topSpacing} />
      );
    }
    return (
      <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
        {renderItem(entry.item)}
      </View>
    );
  }

  const hasEmptyAction =
    entries.length === 0 && query.status === 'ready' && emptyState.action !== undefined;
  return (
    <>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        onEndReached={query.loadMore}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.topSpacing}>
            {query.status === 'ready' ? (
              <EmptyState {...emptyState} />
            ) : (
              <QueryFallback query={query} shape="list" />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.topSpacing}>
            {query.isLoadingMore && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            )}
            {entries.length > 0 && <QueryFallback query={query} shape="section" />}
            {entries.length > 0 && footer}
          </View>
        }
      />
      {floatingAction && !hasEmptyAction && <FloatingButton {...floatingAction} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  topSpacing: { paddingTop: spacing.lg },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
