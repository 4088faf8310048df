import { Platform } from 'react-native';
import { buildSmsUrl } from '../../src/hooks/contact-links';

it.each([
  ['ios', 'sms:+447700900148&body=A%26B'],
  ['android', 'sms:+447700900148?body=A%26B'],
])('builds the SMS URL for %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(buildSmsUrl('+447700900148', 'A&B')).toBe(expectedUrl);
});
