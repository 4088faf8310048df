import type { PropsWithChildren, ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
const DRAG_RATIO = 0.4;
const SETTLE_DURATION_MS = 180;

interface SwipeViewProps {
  /** `step` is 1 for a swipe towards the next period and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** Reports horizontal swipes, and leaves vertical ones to the enclosing scroll view. */
export function SwipeView({ onSwipe, children }: PropsWithChildren<SwipeViewProps>): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
        // The new period slides in from the opposite side.
        offsetX.set(-offsetX.get());
      }
      offsetX.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={offsetStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
