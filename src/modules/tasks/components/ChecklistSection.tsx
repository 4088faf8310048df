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
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { TextPromptSheet } from '../../../components/sheets/TextPromptSheet';
import { showUndoToast } from '../../../hooks/toast';
import { useWrites } from '../../../hooks/useWrites';
import { createChecklistTextSchema } from '../task-form';
import { ChecklistAddSheet } from './ChecklistAddSheet';
import { ChecklistRow } from './ChecklistRow';

export function ChecklistSection({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { queueAction } = useWrites();
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState<ChecklistItem>();
  const { checklist } = task;
  const { canEdit } = task.permissions;
  if (checklist.length === 0 && !canEdit) {
    return null;
  }

  function handleAdd(text: string): Promise<boolean> {
    if (checklist.length + 1 >= LIMITS.checklistItemCount) {
      setIsAdding(false);
    }
    return queueAction(buildChecklistItemCreate(task, { id: randomUUID(), text, done: false }));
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
          { icon: 'pencil-outline', label: t('common.edit'), onPress: () => setEditedItem(item) },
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
            onPress={() => setIsAdding(true)}
          />
        )}
      </Card>
      {isAdding && <ChecklistAddSheet onAdd={handleAdd} onClose={() => setIsAdding(false)} />}
      {editedItem && (
        <TextPromptSheet
          title={t('tasks.checklist.editTitle')}
          submitLabel={t('common.save')}
          field={{ label: t('tasks.checklist.item') }}
          initialText={editedItem.text}
          schema={createChecklistTextSchema()}
          onSubmit={(text) =>
            queueWrite(scope, buildChecklistItemUpdate(task, editedItem, { text }))
          }
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </>
  );
}
