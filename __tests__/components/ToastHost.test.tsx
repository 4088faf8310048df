import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastHost } from '../../src/components/ToastHost';

it('shows toasts above an open keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

  render(<ToastHost />);

  expect(screen.root).toHaveStyle({ bottom: 244 });
});
