import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({ deleteItemAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

it('renders sign-in from the phone entry', async () => {
  jest.requireActual('../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});
