import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useDomainScope } from '../../api/scope';
import { useTask, useTaskComments, type Task } from '../../api/tasks/task-queries';
import {
  buildTaskCommentCreate,
  buildTaskTake,
  buildTaskUpdate,
} from '../../api/tasks/task-writes';
import { Button } from '../../components/Button';
import { CommentSection } from '../../components/comments/CommentSection';
import { Composer } from '../../components/comments/Composer';
import { LinkedTicketSection } from '../../components/LinkedTicketSection';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { Text } from '../../components/Text';
import { useDirectory } from '../../contexts/domain';
import { useWrites } from '../../hooks/useWrites';
import { formatDay } from '../../i18n/format-dates';
import { spacing } from '../../theme';
import { joinCaption } from '../../utils/text';
import { AttachButton } from './components/AttachButton';
import { AttachmentSection } from './components/AttachmentSection';
import { ChecklistSection } from './components/ChecklistSection';
import { TaskMenu } from './components/TaskMenu';
import { TaskProperties } from './components/TaskProperties';
import type { TaskRoutes } from './routes';

export function TaskDetailScreen({
  route,
}: StaticScreenProps<TaskRoutes['TaskDetail']>): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();
  const { queueAction } = useWrites();
  const scrollRef = useRef<ScrollView>(null);
  const taskQuery = useTask(route.params.taskId);
  const comments = useTaskComments(route.params.taskId);
  const task = taskQuery.data;
  if (!task) {
    return <FallbackScreen title={t('tasks.detailTitle')} query={taskQuery} />;
  }

  async function sendComment(parentTask: Task, body: string): Promise<boolean> {
    const isQueued = await queueAction(buildTaskCommentCreate(scope, parentTask, body));
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return isQueued;
  }

  return (
    <Screen
      title={t('tasks.detailTitle')}
      headerRight={<TaskMenu task={task} />}
      footer={
        <Composer
          draftKey={task.id}
          leading={task.permissions.canEdit && <AttachButton task={task} />}
          label={t('comments.add')}
          onSend={(body) => sendComment(task, body)}
        />
      }
    >
      <ScrollContent
        ref={scrollRef}
        onRefresh={() => Promise.all([taskQuery.refetch(), comments.refetch()])}
      >
        <SyncNotice recordId={task.id} />
        <View style={styles.summary}>
          <Text role="heading" variant="title" selectable>
            {task.title}
          </Text>
          {Boolean(task.description) && (
            <Text color="textMuted" selectable>
              {task.description}
            </Text>
          )}
        </View>
        <TaskProperties
          values={task}
          task={task}
          onChange={
            task.permissions.canEdit
              ? (changes) => queueAction(buildTaskUpdate(task, changes))
              : undefined
          }
        />
        {task.permissions.canTake && task.assigneeId === null && (
          <Button
            variant="secondary"
            label={t('tasks.take')}
            onPress={() => queueAction(buildTaskTake(scope, task))}
            style={styles.takeButton}
          />
        )}
        {task.ticketId !== null && <LinkedTicketSection ticketId={task.ticketId} />}
        <ChecklistSection task={task} />
        <AttachmentSection task={task} />
        <CommentSection comments={comments} commentCount={task.commentCount} />
        <Text variant="caption" color="textMuted" isCentered style={styles.origin}>
          {joinCaption(
            t('tasks.createdBy', { name: getMemberName(task.creatorId) }),
            formatDay(task.createdAt),
          )}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, marginBottom: spacing.lg, paddingHorizontal: 2 },
  takeButton: { marginTop: spacing.md },
  origin: { marginTop: spacing.xl },
});
