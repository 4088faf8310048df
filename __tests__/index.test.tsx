import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

it('renders sign-in from the phone entry', async () => {
  jest.requireActual('../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});
