import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showToast } from './toast';

export function copyText(text: string, successMessage: string): Promise<void> {
  return setStringAsync(text).then(() => showToast({ message: successMessage }), showErrorToast);
}
