import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProcessField } from '../../../api/processes/template-queries';
import { Field } from '../../../components/forms/Field';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { FIELD_TYPE_ICONS } from '../../../components/processes/process-appearance';
import { DatePickerSheet } from '../../../components/sheets/DatePickerSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDay, formatIsoDate, parseDate } from '../../../i18n/format-dates';
import { createStyles, radius, sizes, spacing } from '../../../theme';

export interface PickerFieldProps {
  field: ProcessField;
  label: string;
  value: string;
  /** Where the picker of an empty date opens (YYYY-MM-DD). By default, today. */
  defaultDate?: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** A date or choice field that starts empty, opens its picker, and can be cleared if optional. */
export function PickerField({
  field,
  label,
  value,
  defaultDate = formatIsoDate(new Date()),
  error,
  onChange,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = field.type === 'date';
  const isEmpty = value === '';
  const valueText = isDate && !isEmpty ? formatDay(value) : value;
  const text = valueText || t('processes.start.choose');
  const sheetProps = { title: field.label, onClose: () => setIsOpen(false) };

  return (
    <Field label={label} error={error}>
      <View style={[styles.frame, error !== undefined && styles.invalid]}>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Icon name={FIELD_TYPE_ICONS[field.type]} />
          <Text
            variant="rowTitle"
            weight="regular"
            color={isEmpty ? 'textMuted' : 'text'}
            style={styles.text}
          >
            {text}
          </Text>
        </Touchable>
        {!field.required && !isEmpty && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textMuted"
            label={t('processes.start.clear', { label: field.label })}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {isOpen && isDate && (
        <DatePickerSheet
          {...sheetProps}
          mode="date"
          value={parseDate(value || defaultDate)}
          onChange={(date) => onChange(formatIsoDate(date))}
        />
      )}
      {isOpen && !isDate && (
        <OptionSheet
          {...sheetProps}
          options={field.options.map((option) => ({ value: option, label: option }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  button: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
}));
