import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles, spacing } from '../../../theme';

const ACTIVATION_DISTANCE = 80;

interface SwipeActionProps {
  icon: IconName;
  label: string;
  isEnabled: boolean;
  onSwipe: () => void;
}

/** Calls `onSwipe` when its row is swiped to the right. */
export function SwipeAction({
  icon,
  label,
  isEnabled,
  onSwipe,
  children,
}: PropsWithChildren<SwipeActionProps>): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isDragging, setIsDragging] = useState(false);

  function handleSwipe(): void {
    swipeableRef.current?.reset();
    setIsDragging(false);
    onSwipe();
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.action}>
        <Icon name={icon} color="success" />
        <Text variant="label" color="success">
          {label}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={ACTIVATION_DISTANCE}
      renderLeftActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsDragging(true)}
      onSwipeableWillClose={() => setIsDragging(false)}
      onSwipeableWillOpen={handleSwipe}
    >
      <View style={[styles.row, isDragging && styles.dragging]}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.successTint,
  },
  row: { backgroundColor: colors.surface },
  // The release at the end of a drag must not count as a tap on the row.
  dragging: { pointerEvents: 'box-only' },
}));
