import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { FIELD_TYPES, type ProcessField } from '../../../api/processes/template-queries';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { FIELD_TYPE_ICONS } from '../../../components/processes/process-appearance';
import { joinCaption } from '../../../utils/text';
import { createFieldFormSchema } from '../template-form';
import { OrderedListEditor } from './OrderedListEditor';

interface FieldFormProps {
  field: ProcessField;
  onSave: (field: ProcessField) => void;
}

interface FieldListEditorProps {
  fields: ProcessField[];
  onChange: (fields: ProcessField[]) => void;
}

function createBlankField(): ProcessField {
  return { key: randomUUID(), label: '', type: 'text', required: true, options: [] };
}

function FieldForm({ field, onSave }: FieldFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { ...field, options: field.options.join('\n') },
    schema: createFieldFormSchema(),
    onSubmit: async (savedField) => onSave(savedField),
  });
  return (
    <>
      <TextField
        {...form.getTextProps('label')}
        label={t('processTemplates.fields.label')}
        placeholder={t('processTemplates.fields.labelPlaceholder')}
        autoFocus={field.label === ''}
        returnKeyType="done"
      />
      <Field label={t('processTemplates.fields.type')}>
        <ChipGroup
          placement="surface"
          options={FIELD_TYPES.map((value) => ({
            value,
            label: t(`processTemplates.fields.types.${value}`),
            icon: FIELD_TYPE_ICONS[value],
          }))}
          value={form.values.type}
          onChange={(type) => form.setValues({ type })}
        />
      </Field>
      {form.values.type === 'choice' && (
        <TextField
          {...form.getTextProps('options')}
          label={t('processTemplates.fields.options')}
          hint={t('processTemplates.fields.optionsHint')}
          multiline
        />
      )}
      <Card>
        <SwitchRow
          title={t('processTemplates.fields.required')}
          value={form.values.required}
          onChange={(required) => form.setValues({ required })}
        />
      </Card>
      <Button label={t('common.done')} onPress={form.submit} />
    </>
  );
}

export function FieldListEditor({ fields, onChange }: FieldListEditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderedListEditor
      listName="fields"
      items={fields}
      maxCount={LIMITS.templateFieldCount}
      getRowProps={({ label, type, required }) => ({
        title: label,
        subtitle: joinCaption(
          t(`processTemplates.fields.types.${type}`),
          required && t('processTemplates.fields.required'),
        ),
        leading: <IconTile icon={FIELD_TYPE_ICONS[type]} tone="neutral" />,
      })}
      renderForm={(field, onSave) => (
        <FieldForm field={field ?? createBlankField()} onSave={onSave} />
      )}
      onChange={onChange}
    />
  );
}
