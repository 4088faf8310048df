import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDomainScope } from '../../../api/scope';
import type { TicketComment } from '../../../api/tickets/ticket-queries';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../i18n/format-dates';
import type { Synced } from '../../../offline/pending-overlay';
import { createStyles, radius, spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { useShortName } from '../useShortName';

/** A customer's message on the left, or a reply on the right. */
export function MessageBubble({ comment }: { comment: Synced<TicketComment> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useDomainScope();
  const getShortName = useShortName();
  const { authorId, isFromCustomer } = comment;
  const name = getShortName(authorId);
  const loggedBy =
    authorId === userId ? t('tickets.thread.loggedByYou') : t('tickets.thread.loggedBy', { name });

  return (
    <View style={[styles.message, isFromCustomer ? styles.incoming : styles.outgoing]}>
      <Text variant="caption" color="textMuted">
        {joinCaption(isFromCustomer ? loggedBy : name, formatTime(comment.createdAt))}
      </Text>
      <View style={[styles.bubble, !isFromCustomer && styles.replyBubble]}>
        <Text selectable color={isFromCustomer ? 'text' : 'onAccent'}>
          {comment.body}
        </Text>
      </View>
      <SyncMark state={comment.syncState} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  message: { gap: spacing.xs },
  incoming: { alignItems: 'flex-start' },
  outgoing: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  replyBubble: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
