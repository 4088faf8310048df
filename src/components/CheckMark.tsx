import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../theme';
import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark-sharp" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
