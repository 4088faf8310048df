import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ticket } from '../../../api/tickets/ticket-queries';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/format-dates';
import { spacing } from '../../../theme';
import type { ThreadRow } from '../thread-rows';
import { ActivityLine } from './ActivityLine';
import { InternalNote } from './InternalNote';
import { MessageBubble } from './MessageBubble';
import { ReplyActions } from './ReplyActions';

export function ThreadEntry({ ticket, row }: { ticket: Ticket; row: ThreadRow }): ReactElement {
  const { comment, kind, isFirstOfDay, isSendable } = row;
  return (
    <View style={styles.entry}>
      {isFirstOfDay && (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="textMuted"
          isCentered
          style={styles.day}
        >
          {formatDay(comment.createdAt)}
        </Text>
      )}
      {comment.activity && <ActivityLine comment={comment} activity={comment.activity} />}
      {kind === 'note' && <InternalNote comment={comment} />}
      {(kind === 'reply' || kind === 'customerMessage') && <MessageBubble comment={comment} />}
      {isSendable && ticket.status !== 'closed' && (
        <ReplyActions ticket={ticket} body={comment.body} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: spacing.lg },
  day: { paddingBottom: spacing.md },
});
