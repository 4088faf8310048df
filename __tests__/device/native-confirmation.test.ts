import { Alert } from 'react-native';
import { showNativeConfirmation } from '../../src/device/native-confirmation';

it.each([
  ['the confirm button', (buttons) => buttons[1].onPress(), true],
  ['the cancel button', (buttons) => buttons[0].onPress(), false],
  ['a dismissal', (_buttons, options) => options.onDismiss(), false],
])('resolves after %s', async (_description, closeDialog, expectedResult) => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = showNativeConfirmation({
    title: 'Title',
    message: 'Message',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });

  closeDialog(...alert.mock.lastCall.slice(2));

  expect(await result).toBe(expectedResult);
});
