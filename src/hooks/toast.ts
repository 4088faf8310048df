import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../i18n/describe-failure';

const VISIBLE_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const visibilityTime =
    content.action || content.isError ? EXTENDED_DURATION_MS : VISIBLE_DURATION_MS;
  // Over the header, a toast covers no content. One with an action stays within the thumb's reach.
  const position = content.action ? 'bottom' : 'top';
  Toast.show({ type: 'message', props: content, position, visibilityTime });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: t('common.undo'), onPress: onUndo } });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}
