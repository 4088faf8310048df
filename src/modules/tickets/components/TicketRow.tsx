import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTicketOpen, type Ticket } from '../../../api/tickets/ticket-queries';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import type { Synced } from '../../../offline/pending-overlay';
import { joinCaption } from '../../../utils/text';
import { formatAge, STATUS_APPEARANCES } from '../ticket-appearance';

interface TicketRowProps {
  ticket: Synced<Ticket>;
  now: Date;
}

export const TicketRow = memo(function TicketRow({ ticket, now }: TicketRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customerName, subject, status, syncState } = ticket;
  const statusLabel = t(`tickets.statuses.${status}`);
  const age = formatAge(isTicketOpen(ticket) ? ticket.createdAt : ticket.statusChangedAt, now);

  return (
    <ListRow
      aria-label={joinCaption(
        customerName,
        subject,
        statusLabel,
        age,
        syncState && t(`sync.${syncState}`),
      )}
      title={customerName}
      isEmphasized={status === 'new'}
      subtitle={
        <>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subject}
          </Text>
          <SyncMark state={syncState} />
        </>
      }
      leading={<Avatar name={customerName} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="textMuted" isTabular>
            {age}
          </Text>
          <Badge label={statusLabel} tone={STATUS_APPEARANCES[status].tone} />
        </View>
      }
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
