import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '../../api/comments';
import type { ListResult } from '../../api/lists';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { SectionHeader } from '../lists/SectionHeader';
import { QueryFallback } from '../states/QueryFallback';
import { Text } from '../Text';
import { CommentRow } from './CommentRow';

interface CommentSectionProps {
  comments: ListResult<Comment>;
  /** The parent record's count. At zero, the section is complete without the list's response. */
  commentCount: number;
}

export function CommentSection({ comments, commentCount }: CommentSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('comments.title')} />
      <View style={styles.list}>
        {commentCount > 0 && <QueryFallback query={comments} shape="section" />}
        {commentCount === 0 && comments.items.length === 0 && (
          <Text color="textMuted" style={styles.empty}>
            {t('comments.empty')}
          </Text>
        )}
        {comments.hasMore && (
          <Button
            variant="text"
            label={t('comments.showEarlier')}
            isLoading={comments.isLoadingMore}
            onPress={comments.loadMore}
          />
        )}
        {comments.items.map((comment) => (
          <CommentRow key={comment.id} comment={comment} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  empty: { paddingHorizontal: spacing.xs },
});
