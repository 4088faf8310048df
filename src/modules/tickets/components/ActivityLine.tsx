import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomainScope } from '../../../api/scope';
import type { TicketActivity, TicketComment } from '../../../api/tickets/ticket-queries';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../i18n/format-dates';
import { joinCaption } from '../../../utils/text';
import { useShortName } from '../useShortName';

interface ActivityLineProps {
  comment: TicketComment;
  activity: TicketActivity;
}

export function ActivityLine({ comment, activity }: ActivityLineProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useDomainScope();
  const getShortName = useShortName();
  const author = getShortName(comment.authorId);

  function describeAssignment(assigneeId: string | null): string {
    switch (assigneeId) {
      case null:
        return t('tickets.activity.unassigned', { author });
      case comment.authorId:
        return t('tickets.activity.taken', { author });
      case userId:
        return t('tickets.activity.assignedToYou', { author });
      default:
        return t('tickets.activity.assigned', { author, assignee: getShortName(assigneeId) });
    }
  }

  function describeActivity(): string {
    switch (activity.kind) {
      case 'status_changed':
        return t('tickets.activity.statusChanged', {
          author,
          status: t(`tickets.statuses.${activity.status}`),
        });
      case 'assignee_changed':
        return describeAssignment(activity.assigneeId);
      case 'task_completion_changed':
        return t(
          activity.isCompleted
            ? 'tickets.activity.taskCompleted'
            : 'tickets.activity.taskUncompleted',
          { author, title: activity.title },
        );
      case 'assignee_left':
        return t('tickets.activity.assigneeLeft', { author });
    }
  }

  return (
    <Text variant="caption" color="textMuted" isCentered>
      {joinCaption(describeActivity(), formatTime(comment.createdAt))}
    </Text>
  );
}
