import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '../../api/comments';
import { useDirectory } from '../../contexts/domain';
import { formatTimestamp } from '../../i18n/format-dates';
import type { Synced } from '../../offline/pending-overlay';
import { spacing } from '../../theme';
import { MemberAvatar } from '../MemberAvatar';
import { SyncMark } from '../sync/SyncMark';
import { SyncNotice } from '../sync/SyncNotice';
import { Text } from '../Text';

export function CommentRow({ comment }: { comment: Synced<Comment> }): ReactElement {
  const { getMemberName } = useDirectory();
  return (
    <View style={styles.row}>
      <MemberAvatar userId={comment.authorId} size={32} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text weight="semibold">{getMemberName(comment.authorId)}</Text>
          <Text variant="caption" color="textMuted">
            {formatTimestamp(comment.createdAt)}
          </Text>
          {comment.syncState === 'pending' && <SyncMark state="pending" />}
        </View>
        <Text selectable>{comment.body}</Text>
        {comment.syncState === 'rejected' && (
          <View style={styles.notice}>
            <SyncNotice recordId={comment.id} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  notice: { marginTop: spacing.xs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
