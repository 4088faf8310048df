import { Alert, type AlertButton } from 'react-native';
import type { ConfirmationOptions } from './device-services';

export function showNativeConfirmation(options: ConfirmationOptions): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = options;
  return new Promise((resolve) => {
    const cancelButton: AlertButton = {
      text: cancelLabel,
      style: 'cancel',
      onPress: () => resolve(false),
    };
    const confirmButton: AlertButton = {
      text: confirmLabel,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(true),
    };
    const buttons = cancelLabel ? [cancelButton, confirmButton] : [confirmButton];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
