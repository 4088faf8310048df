import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTaskOverdue, type Task } from '../../../api/tasks/task-queries';
import { Badge } from '../../../components/Badge';
import { Checkbox } from '../../../components/Checkbox';
import { IconCaption } from '../../../components/IconCaption';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { SyncMark } from '../../../components/sync/SyncMark';
import { PRIORITY_TONES } from '../../../components/task-appearance';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDirectory } from '../../../contexts/domain';
import type { Synced } from '../../../offline/pending-overlay';
import { spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { formatRowDueDate } from '../task-sections';
import { SwipeAction } from './SwipeAction';

interface TaskRowProps {
  task: Synced<Task>;
  now: Date;
  onToggle: (task: Task) => void;
}

export const TaskRow = memo(function TaskRow({ task, now, onToggle }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getMemberName } = useDirectory();
  const { title, assigneeId, checklist, attachments, commentCount, syncState, permissions } = task;
  const isClosed = task.closedAt !== null;
  const isCancelled = task.status === 'cancelled';
  const badgeLabel = isCancelled
    ? t('tasks.statuses.cancelled')
    : t(`tasks.priorities.${task.priority}`);
  const dueText = formatRowDueDate(task, now);
  const assigneeName = assigneeId ? getMemberName(assigneeId) : t('common.unassigned');

  return (
    <SwipeAction
      icon={isClosed ? 'arrow-undo' : 'checkmark-circle'}
      label={isClosed ? t('tasks.reopen') : t('tasks.complete')}
      isEnabled={permissions.canEdit}
      onSwipe={() => onToggle(task)}
    >
      <View style={styles.row}>
        <Checkbox
          label={t('tasks.completeLabel', { title })}
          isChecked={task.status === 'done'}
          isDisabled={!permissions.canEdit || isCancelled}
          onPress={() => onToggle(task)}
        />
        <Touchable
          aria-label={joinCaption(
            title,
            badgeLabel,
            dueText,
            assigneeName,
            syncState && t(`sync.${syncState}`),
          )}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          style={styles.content}
        >
          <View style={styles.texts}>
            <Text variant="rowTitle" color={isClosed ? 'textMuted' : 'text'} numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.details}>
              <Badge
                label={badgeLabel}
                tone={isCancelled ? 'neutral' : PRIORITY_TONES[task.priority]}
              />
              {dueText !== undefined && (
                <Text variant="caption" color={isTaskOverdue(task, now) ? 'danger' : 'textMuted'}>
                  {dueText}
                </Text>
              )}
              {checklist.length > 0 && (
                <IconCaption
                  icon="checkbox-outline"
                  text={`${checklist.filter((item) => item.done).length}/${checklist.length}`}
                />
              )}
              {commentCount > 0 && (
                <IconCaption icon="chatbubble-outline" text={String(commentCount)} />
              )}
              {attachments.length > 0 && (
                <IconCaption icon="attach" text={String(attachments.length)} />
              )}
              <SyncMark state={syncState} />
            </View>
          </View>
          {assigneeId !== null && <MemberAvatar userId={assigneeId} size={28} />}
        </Touchable>
      </View>
    </SwipeAction>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: 14,
  },
  texts: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
