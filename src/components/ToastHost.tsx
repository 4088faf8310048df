import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastContent } from '../hooks/toast';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Clears the tab bar and the floating button.
const BOTTOM_OFFSET = 140;
// Clears a footer on top of the keyboard.
const KEYBOARD_OFFSET = 84;

function ToastMessage({ message, isError, action }: ToastContent): ReactElement {
  const styles = useStyles();

  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <View style={styles.content}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'warningIndicator' : 'successIndicator'}
        />
        <Text weight="medium" color="onToast" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <Text weight="bold" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast is unmounted, so that screen readers can't reach its action.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = insets.bottom + BOTTOM_OFFSET;
  // The library's own `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(keyboardHeight + KEYBOARD_OFFSET - bottomOffset, 0);
  return (
    <View style={[styles.host, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        topOffset={insets.top + spacing.xs}
        avoidKeyboard={false}
        bottomOffset={bottomOffset}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.headerFill,
    backgroundColor: colors.toast,
    // Only the action takes taps. The rest lets them through to the screen.
    pointerEvents: 'box-none',
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.xl },
}));
