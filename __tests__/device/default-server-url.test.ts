import { getDefaultServerUrl } from '../../src/device/default-server-url';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.local:8081' } }));

it("uses Metro's host in development", () => {
  expect(getDefaultServerUrl()).toBe('http://laptop.local:4000');
});
