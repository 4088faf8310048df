import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROCESS_ICONS, type ProcessTemplate } from '../../../api/processes/template-queries';
import {
  buildTemplateCreate,
  buildTemplateUpdate,
  type TemplateInput,
} from '../../../api/processes/template-writes';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/forms/Field';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { Notice } from '../../../components/Notice';
import { PROCESS_TILES } from '../../../components/processes/process-appearance';
import { SyncNotice } from '../../../components/sync/SyncNotice';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { createTemplateFormSchema, type TemplateFormValues } from '../template-form';
import { FieldListEditor } from './FieldListEditor';
import { StepListEditor } from './StepListEditor';

interface TemplateFormProps {
  initialValues: TemplateFormValues;
  /** The template being edited, unless it is new. */
  template?: ProcessTemplate;
}

export function TemplateForm({ initialValues, template }: TemplateFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { submitForm } = useWrites();
  const schema = createTemplateFormSchema();
  const isCreating = !template || hasStalledCreate(scope, template.id);

  async function handleSubmit(
    input: TemplateInput,
    firstValues: TemplateFormValues,
  ): Promise<void> {
    if (isCreating) {
      return submitForm(buildTemplateCreate(scope, input), t('processTemplates.toasts.created'));
    }
    const changes = getChangedFields(schema.parse(firstValues), input);
    if (hasChanges(changes)) {
      await submitForm(buildTemplateUpdate(template, changes), t('processTemplates.toasts.saved'));
    }
  }

  const form = useForm({ initialValues, schema, onSubmit: handleSubmit });
  return (
    <FormScreen
      form={form}
      title={template ? t('processTemplates.editTemplate') : t('processTemplates.newTemplate')}
      submitLabel={template ? t('common.save') : t('processTemplates.create')}
    >
      {template && <SyncNotice recordId={template.id} />}
      {!isCreating && <Notice tone="info" message={t('processTemplates.editNotice')} />}
      <TextField
        {...form.getTextProps('name')}
        label={t('processTemplates.name')}
        placeholder={t('processTemplates.namePlaceholder')}
        isWrapping
        autoFocus={initialValues.name === ''}
        returnKeyType="done"
      />
      <FieldListEditor
        fields={form.values.fields}
        onChange={(fields) => form.setValues({ fields })}
      />
      <StepListEditor
        steps={form.values.steps}
        error={form.getError('steps')}
        onChange={(steps) => form.setValues({ steps })}
      />
      <TextField
        {...form.getTextProps('description')}
        label={t('processTemplates.description')}
        placeholder={t('processTemplates.descriptionPlaceholder')}
        multiline
      />
      <Field label={t('processTemplates.icon')}>
        <ChipGroup
          placement="background"
          options={PROCESS_ICONS.map((value) => ({
            value,
            label: t(`processTemplates.icons.${value}`),
            icon: PROCESS_TILES[value].icon,
          }))}
          value={form.values.icon}
          onChange={(icon) => form.setValues({ icon })}
        />
      </Field>
    </FormScreen>
  );
}
