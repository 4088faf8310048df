import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastContent } from '../hooks/toast';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Clears the tab bar and the floating button.
const BOTTOM_OFFSET = 140;

function ToastMessage({ message, isError, action }: ToastContent): ReactElement {
  const styles = useStyles();

  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'warningIndicator' : 'successIndicator'}
      />
      <Text weight="medium" color="onToast" style={styles.message}>
        {message}
      </Text>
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
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
}));
