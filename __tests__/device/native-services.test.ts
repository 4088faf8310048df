import { shareAsync } from 'expo-sharing';
import { createNativeServices } from '../../src/device/native-services';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

it('shares a file under its name', async () => {
  await createNativeServices().shareFile('file:///plan.pdf', 'Plan.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///plan.pdf', { dialogTitle: 'Plan.pdf' });
});
