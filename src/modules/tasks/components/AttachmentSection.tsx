import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task, TaskAttachment } from '../../../api/tasks/task-queries';
import { buildAttachmentDelete } from '../../../api/tasks/task-writes';
import { Card } from '../../../components/Card';
import { FileRow } from '../../../components/files/FileRow';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useDirectory } from '../../../contexts/domain';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useWrites } from '../../../hooks/useWrites';
import { formatFileSize } from '../../../i18n/format-numbers';
import { joinCaption } from '../../../utils/text';

export function AttachmentSection({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const { getMemberName } = useDirectory();
  const { queueAction } = useWrites();
  const requestConfirmation = useConfirmation();
  if (task.attachments.length === 0) {
    return null;
  }

  async function handleRemove(attachment: TaskAttachment): Promise<void> {
    if (
      await requestConfirmation({
        title: t('tasks.attachments.removeTitle'),
        message: t('tasks.attachments.removeMessage', { name: attachment.name }),
        confirmLabel: t('common.remove'),
      })
    ) {
      await queueAction(buildAttachmentDelete(task, attachment), t('tasks.attachments.removed'));
    }
  }

  return (
    <>
      <SectionHeader
        title={t('tasks.attachments.title')}
        detail={String(task.attachments.length)}
      />
      <Card>
        {task.attachments.map((attachment) => (
          <FileRow
            key={attachment.id}
            file={attachment}
            subtitle={joinCaption(
              formatFileSize(attachment.sizeBytes),
              getMemberName(attachment.uploadedBy),
            )}
            control={
              task.permissions.canEdit && (
                <IconButton
                  icon="trash-outline"
                  size={18}
                  color="textMuted"
                  label={t('files.remove', { name: attachment.name })}
                  onPress={() => handleRemove(attachment)}
                />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
