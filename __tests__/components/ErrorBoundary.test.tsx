import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';

it('mounts its children again on Reload', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
