import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web colours the thumb of an active switch from `activeThumbColor`.
  const thumbColors = { thumbColor: colors.onHeader, activeThumbColor: colors.onHeader };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          {...thumbColors}
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
        />
      }
    />
  );
}
