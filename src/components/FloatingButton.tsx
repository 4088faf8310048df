import type { ReactElement } from 'react';
import { createStyles, sizes, spacing } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomInset } from './screen/useBottomInset';

export function FloatingButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
