import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TicketComment } from '../../../api/tickets/ticket-queries';
import { Icon } from '../../../components/Icon';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../i18n/format-dates';
import type { Synced } from '../../../offline/pending-overlay';
import { createStyles, radius, spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { useShortName } from '../useShortName';

export function InternalNote({ comment }: { comment: Synced<TicketComment> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getShortName = useShortName();
  return (
    <View style={styles.note}>
      <View style={styles.byline}>
        <Icon name="lock-closed" size={13} color="warning" />
        <Text variant="caption" weight="semibold" color="warning" style={styles.bylineText}>
          {joinCaption(
            t('tickets.messageKinds.note'),
            getShortName(comment.authorId),
            formatTime(comment.createdAt),
          )}
        </Text>
      </View>
      <Text selectable>{comment.body}</Text>
      <SyncMark state={comment.syncState} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  note: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bylineText: { flexShrink: 1 },
}));
