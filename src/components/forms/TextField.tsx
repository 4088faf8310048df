import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** For one line of text that can be long: the field grows instead of scrolling sideways. */
  isWrapping?: boolean;
  trailing?: ReactNode;
}

function buildWrappingProps({ submitBehavior, onChangeText }: InputProps): InputProps {
  return {
    multiline: true,
    submitBehavior: submitBehavior ?? 'blurAndSubmit',
    // Pasted text can hold line breaks.
    onChangeText: (text) => onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };
}

export function TextField({
  label,
  isLabelHidden,
  isWrapping,
  hint,
  error,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          {...(isWrapping && buildWrappingProps(inputProps))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // The padding gives way to the thicker border, so that the text doesn't move on focus.
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  input: { alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
}));
