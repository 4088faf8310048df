import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../api/limits';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from './Input';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="search-outline" size={18} />
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.titleLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
  input: { minHeight: sizes.touchTarget },
}));
