import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileInfo } from '../../../api/files/file-info';
import { LIMITS } from '../../../api/limits';
import { useDomainScope } from '../../../api/scope';
import type { Task } from '../../../api/tasks/task-queries';
import { buildAttachmentCreate } from '../../../api/tasks/task-writes';
import { FilePickerSheet } from '../../../components/files/FilePickerSheet';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../hooks/toast';
import { useWrites } from '../../../hooks/useWrites';

export function AttachButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { queueAction } = useWrites();
  const [isPicking, setIsPicking] = useState(false);
  const remainingCount = LIMITS.attachmentCount - task.attachments.length;

  function handlePress(): void {
    if (remainingCount > 0) {
      setIsPicking(true);
    } else {
      showToast({
        message: t('errors.limit_exceeded', { limit: LIMITS.attachmentCount }),
        isError: true,
      });
    }
  }

  function handlePicked(files: FileInfo[]): Promise<unknown> {
    const message = t('tasks.attachments.added', { count: files.length });
    return Promise.all(
      files.map((file) => queueAction(buildAttachmentCreate(scope, task, file), message)),
    );
  }

  return (
    <>
      <IconButton
        icon="attach"
        size={26}
        color="textMuted"
        label={t('tasks.attachments.add')}
        onPress={handlePress}
      />
      {isPicking && (
        <FilePickerSheet
          title={t('tasks.attachments.add')}
          purpose="file"
          maxCount={remainingCount}
          onPicked={handlePicked}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
