import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Controls fade while pressed, and rows are highlighted. */
  feedback?: 'fade' | 'highlight';
}

export function Touchable({
  style,
  feedback = 'fade',
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.fill },
}));
