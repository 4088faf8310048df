import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDomainScope } from '../../../api/scope';
import {
  UNSENT_TICKET_NUMBER,
  useTicketThread,
  type Ticket,
} from '../../../api/tickets/ticket-queries';
import { useRefreshControl } from '../../../components/lists/useRefreshControl';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { SyncNotice } from '../../../components/sync/SyncNotice';
import { Text } from '../../../components/Text';
import { spacing, useTheme } from '../../../theme';
import { buildThreadRows, type ThreadRow } from '../thread-rows';
import { CustomerCard } from './CustomerCard';
import { LinkedWorkSection } from './LinkedWorkSection';
import { ThreadEntry } from './ThreadEntry';

// The list follows new entries and the keyboard while its end is within this fraction of its height.
const CONTENT_POSITION = { autoscrollToBottomThreshold: 0.5 };

interface TicketThreadProps {
  ticket: Ticket;
  listRef: Ref<FlashListRef<ThreadRow>>;
  refetchTicket: () => Promise<unknown>;
}

/** The virtualized conversation. It opens at the newest entry and loads earlier ones on scroll. */
export function TicketThread({ ticket, listRef, refetchTicket }: TicketThreadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { userId } = useDomainScope();
  const thread = useTicketThread(ticket.id);
  const rows = useMemo(() => buildThreadRows(thread.items, userId), [thread.items, userId]);
  const refreshControl = useRefreshControl(() => Promise.all([refetchTicket(), thread.refetch()]));
  // An unsent ticket's whole thread is in the outbox.
  const isLoaded = thread.status === 'ready' || ticket.number === UNSENT_TICKET_NUMBER;
  // A request that preceded the ticket's create got 404. It is repeated when the outbox is empty.
  const status = thread.status === 'missing' ? 'loading' : thread.status;

  const header = (
    <View style={styles.header}>
      {!thread.hasMore && <CustomerCard ticket={ticket} />}
      {thread.isLoadingMore && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
      {!isLoaded && <QueryFallback query={{ ...thread, status }} shape="section" />}
      {isLoaded && rows.length === 0 && (
        <Text color="textMuted" isCentered>
          {t('tickets.thread.empty')}
        </Text>
      )}
    </View>
  );
  return (
    <FlashList
      // FlashList applies `initialScrollIndex` only when it mounts.
      key={String(isLoaded)}
      ref={listRef}
      data={rows}
      renderItem={({ item }) => <ThreadEntry ticket={ticket} row={item} />}
      keyExtractor={(row) => row.comment.id}
      getItemType={(row) => row.kind}
      initialScrollIndex={rows.length > 0 ? rows.length - 1 : undefined}
      maintainVisibleContentPosition={CONTENT_POSITION}
      onStartReached={thread.loadMore}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <SyncNotice recordId={ticket.id} />
          <LinkedWorkSection ticketId={ticket.id} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.lg, paddingVertical: spacing.lg },
});
