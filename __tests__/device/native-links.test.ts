import { Linking } from 'react-native';
import { addNativeLinkListener } from '../../src/device/native-links';

it('reports the link that launched the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('worklane://initial');

  expect(await new Promise(addNativeLinkListener)).toBe('worklane://initial');
});

it('reports a link that arrives while the app runs', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const reportedUrl = new Promise(addNativeLinkListener);

  addEventListener.mock.lastCall[1]({ url: 'worklane://later' });

  expect(await reportedUrl).toBe('worklane://later');
});
