import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import type { Form } from '../../../components/forms/useForm';
import { IconButton } from '../../../components/IconButton';
import type { TaskFormValues } from '../task-form';

/** The checklist of a new task. A saved task's items are written one at a time, from its detail. */
export function ChecklistEditor({ form }: { form: Form<TaskFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { checklist } = form.values;
  const canAddItem = checklist.length < LIMITS.checklistItemCount;

  function handleAdd(): void {
    form.setValues({ checklist: [...checklist, { id: randomUUID(), text: '', done: false }] });
  }

  function handleTextChange(itemId: string, text: string): void {
    form.setValues({
      checklist: checklist.map((item) => (item.id === itemId ? { ...item, text } : item)),
    });
  }

  function handleRemove(itemId: string): void {
    form.setValues({ checklist: checklist.filter((item) => item.id !== itemId) });
  }

  return (
    <Field label={t('tasks.checklist.title')}>
      {checklist.map((item, index) => (
        <TextField
          key={item.id}
          isLabelHidden
          label={t('tasks.checklist.numberedItem', { number: index + 1 })}
          placeholder={t('tasks.checklist.item')}
          value={item.text}
          error={form.getError(`checklist.${index}.text`)}
          autoFocus={item.text === ''}
          returnKeyType="next"
          onChangeText={(text) => handleTextChange(item.id, text)}
          onSubmitEditing={canAddItem && item.text !== '' ? handleAdd : undefined}
          trailing={
            <IconButton
              icon="close"
              size={18}
              color="textMuted"
              label={t('tasks.checklist.removeItem', { number: index + 1 })}
              onPress={() => handleRemove(item.id)}
            />
          }
        />
      ))}
      {canAddItem && (
        <Button
          variant="secondary"
          icon="add"
          label={t('tasks.checklist.add')}
          onPress={handleAdd}
        />
      )}
    </Field>
  );
}
