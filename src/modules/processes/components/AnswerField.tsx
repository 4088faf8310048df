import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipGroup, type ChipOption } from '../../../components/ChipGroup';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { PickerField, type PickerFieldProps } from './PickerField';

const MAX_CHIP_COUNT = 6;
const MAX_CHIP_LABEL_LENGTH = 16;
// The `numeric` keypad has a minus sign only on Android.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type AnswerFieldProps = Omit<PickerFieldProps, 'label'>;

function canShowAsChips(options: string[]): boolean {
  return (
    options.length <= MAX_CHIP_COUNT &&
    options.every((option) => option.length <= MAX_CHIP_LABEL_LENGTH)
  );
}

/** The control for one field of a template, chosen by the field's type. */
export function AnswerField(props: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, value, error, onChange } = props;
  const { type, required, options } = field;
  const label = required ? field.label : t('processes.start.optionalLabel', { label: field.label });

  // Pressing the selected chip clears an optional answer.
  function renderChips(chipOptions: ChipOption<string>[]): ReactElement {
    return (
      <Field label={label} error={error}>
        <ChipGroup
          placement="background"
          options={chipOptions}
          value={value}
          onChange={(option) => onChange(option === value && !required ? '' : option)}
        />
      </Field>
    );
  }

  if (type === 'boolean' && required) {
    return renderChips([
      { value: 'true', label: t('processes.yes') },
      { value: 'false', label: t('processes.no') },
    ]);
  }
  if (type === 'boolean') {
    return (
      <Card>
        <SwitchRow
          title={field.label}
          value={value === 'true'}
          onChange={(isOn) => onChange(String(isOn))}
        />
      </Card>
    );
  }
  if (type === 'choice' && canShowAsChips(options)) {
    return renderChips(options.map((option) => ({ value: option, label: option })));
  }
  if (type === 'choice' || type === 'date') {
    return <PickerField {...props} label={label} />;
  }
  return (
    <TextField
      label={label}
      value={value}
      error={error}
      multiline={type === 'multiline'}
      keyboardType={type === 'number' ? SIGNED_NUMBER_KEYBOARD : 'default'}
      returnKeyType={type === 'multiline' ? 'default' : 'done'}
      onChangeText={onChange}
    />
  );
}
