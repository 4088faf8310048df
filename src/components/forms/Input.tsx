import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, fonts, useTheme } from '../../theme';
import { IsInSheetContext } from '../sheets/sheet-context';
import { MAX_FONT_SCALE } from '../Text';

export interface InputProps extends TextInputProps {
  /** Not set inside a sheet. */
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function Input({ ref, style, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const themedProps: TextInputProps = {
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.accent,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: [styles.input, style],
    ...inputProps,
  };
  return useContext(IsInSheetContext) ? (
    <BottomSheetTextInput {...themedProps} />
  ) : (
    <TextInput ref={ref} {...themedProps} />
  );
}

const useStyles = createStyles((colors) => ({
  input: { flex: 1, minWidth: 0, fontFamily: fonts.regular, fontSize: 16, color: colors.text },
}));
