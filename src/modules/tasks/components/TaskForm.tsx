import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomainScope } from '../../../api/scope';
import type { Task } from '../../../api/tasks/task-queries';
import { buildTaskCreate, buildTaskUpdate, type TaskInput } from '../../../api/tasks/task-writes';
import { hasStalledCreate } from '../../../api/writes';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { createTaskFormSchema, type TaskFormValues } from '../task-form';
import { ChecklistEditor } from './ChecklistEditor';
import { TaskProperties } from './TaskProperties';

interface TaskFormProps {
  initialValues: TaskFormValues;
  /** The task being edited, unless it is new. */
  task?: Task;
}

export function TaskForm({ initialValues, task }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { submitForm } = useWrites();
  const schema = createTaskFormSchema();
  const isCreating = !task || hasStalledCreate(scope, task.id);

  async function handleSubmit(input: TaskInput, firstValues: TaskFormValues): Promise<void> {
    if (isCreating) {
      return submitForm(buildTaskCreate(scope, input), t('tasks.toasts.created'));
    }
    const changes = getChangedFields(schema.parse(firstValues), input);
    if (hasChanges(changes)) {
      await submitForm(buildTaskUpdate(task, changes), t('tasks.toasts.saved'));
    }
  }

  const form = useForm({ initialValues, schema, onSubmit: handleSubmit });
  return (
    <FormScreen
      form={form}
      title={task ? t('tasks.editTask') : t('tasks.newTask')}
      submitLabel={task ? t('common.save') : t('tasks.create')}
    >
      <TextField
        {...form.getTextProps('title')}
        label={t('tasks.fields.title')}
        placeholder={t('tasks.titlePlaceholder')}
        isWrapping
        autoFocus={!task}
        returnKeyType="done"
      />
      <TextField
        {...form.getTextProps('description')}
        label={t('tasks.fields.description')}
        placeholder={t('tasks.descriptionPlaceholder')}
        multiline
      />
      <TaskProperties values={form.values} task={task} onChange={form.setValues} />
      {isCreating && <ChecklistEditor form={form} />}
    </FormScreen>
  );
}
