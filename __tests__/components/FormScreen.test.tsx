import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { pressButton, renderApp } from '../support/render-app';

it('keeps the focused field clear of the footer above the keyboard', async () => {
  await renderApp();
  await pressButton('New task');

  fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  const scrollView = screen
    .UNSAFE_getAllByType(KeyboardAwareScrollView)
    .find(({ props }) => props.bottomOffset);
  expect(scrollView.props.bottomOffset).toBeGreaterThan(200);
});
