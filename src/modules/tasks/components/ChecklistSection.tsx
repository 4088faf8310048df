import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { useDomainScope } from '../../../api/scope';
import type { ChecklistItem, Task } from '../../../api/tasks/task-queries';
import {
  buildChecklistItemCreate,
  buildChecklistItemDelete,
  buildChecklistItemUpdate,
} from '../../../api/tasks/task-writes';
import { queueWrite } from '../../../api/writes';
import { Card } from '../../../components/Card';
import { createRequiredTextSchema } from '../../../components/forms/text-schemas';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { TextPromptSheet } from '../../../components/sheets/TextPromptSheet';
import { showUndoToast } from '../../../hooks/toast';
import { useWrites } from '../../../hooks/useWrites';
import { ChecklistRow } from './ChecklistRow';

export function ChecklistSection({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { queueAction } = useWrites();
  const [prompt, setPrompt] = useState<{ item?: ChecklistItem }>();
  const { checklist } = task;
  const { canEdit } = task.permissions;
  if (checklist.length === 0 && !canEdit) {
    return null;
  }

  function handlePromptSubmit(text: string): Promise<unknown> {
    const write = prompt?.item
      ? buildChecklistItemUpdate(task, prompt.item, { text })
      : buildChecklistItemCreate(task, { id: randomUUID(), text, done: false });
    return queueWrite(scope, write);
  }

  async function handleRemove(item: ChecklistItem): Promise<void> {
    if (await queueAction(buildChecklistItemDelete(task, item))) {
      showUndoToast(
        t('tasks.checklist.removed'),
        () => void queueAction(buildChecklistItemCreate(task, item)),
      );
    }
  }

  function renderMenu(item: ChecklistItem): ReactElement {
    return (
      <ActionMenu
        placement="row"
        title={item.text}
        actions={[
          { icon: 'pencil-outline', label: t('common.edit'), onPress: () => setPrompt({ item }) },
          {
            icon: 'trash-outline',
            label: t('common.remove'),
            isDestructive: true,
            onPress: () => handleRemove(item),
          },
        ]}
      />
    );
  }

  const progress = {
    doneCount: checklist.filter((item) => item.done).length,
    itemCount: checklist.length,
  };
  return (
    <>
      <SectionHeader
        title={t('tasks.checklist.title')}
        detail={checklist.length > 0 ? t('tasks.checklist.progress', progress) : undefined}
      />
      <Card>
        {checklist.map((item) => (
          <ChecklistRow
            key={item.id}
            item={item}
            isDisabled={!canEdit}
            menu={canEdit && renderMenu(item)}
            onToggle={() => queueAction(buildChecklistItemUpdate(task, item, { done: !item.done }))}
          />
        ))}
        {canEdit && checklist.length < LIMITS.checklistItemCount && (
          <ListRow
            title={t('tasks.checklist.add')}
            titleColor="accent"
            leading={<Icon name="add" size={22} color="accent" />}
            onPress={() => setPrompt({})}
          />
        )}
      </Card>
      {prompt && (
        <TextPromptSheet
          title={prompt.item ? t('tasks.checklist.editTitle') : t('tasks.checklist.add')}
          submitLabel={prompt.item ? t('common.save') : t('common.add')}
          field={{ label: t('tasks.checklist.item') }}
          initialText={prompt.item?.text}
          schema={createRequiredTextSchema(LIMITS.titleLength, t('tasks.checklist.textRequired'))}
          onSubmit={handlePromptSubmit}
          onClose={() => setPrompt(undefined)}
        />
      )}
    </>
  );
}
