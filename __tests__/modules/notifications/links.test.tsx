import { screen } from '@testing-library/react-native';
import { parseAppLink } from '../../../src/utils/app-links';
import { createFakeServices } from '../../support/fake-services';
import { fillField, pressButton } from '../../support/render-app';
import { emitDeviceEvent, renderTwoDomains } from './render-notifications';

const TASK_LINK = 'worklane://domains/brightwell/tasks/task-2';
const PUSH_DATA = { url: TASK_LINK, notificationId: 'notification-2', userId: 'maya' };

const findTaskHeading = () => screen.findByRole('heading', { name: 'Check heating' });

it("opens another domain at a tapped notification's record", async () => {
  const { services } = await renderTwoDomains();

  await emitDeviceEvent(services.notifications.emitTap, PUSH_DATA);

  expect(await findTaskHeading()).toBeOnTheScreen();
});

it('opens the record of the notification that launched the app', async () => {
  const services = createFakeServices();
  services.notifications.emitTap(PUSH_DATA);

  await renderTwoDomains({ services });

  expect(await findTaskHeading()).toBeOnTheScreen();
});

it('opens a link after sign-in', async () => {
  const { services } = await renderTwoDomains({ isSignedIn: false });
  await emitDeviceEvent(services.emitLink, TASK_LINK);

  await fillField('Work e-mail', 'maya@worklane.test');
  await fillField('Password', 'password');
  await pressButton('Sign in');

  expect(await findTaskHeading()).toBeOnTheScreen();
});

it.each([
  ['maya', 1],
  ['jon', 0],
])('a tap by maya on a message for %s sends %i reads', async (userId, expectedCount) => {
  const { api, services } = await renderTwoDomains();

  await emitDeviceEvent(services.notifications.emitTap, { ...PUSH_DATA, userId });

  const requests = api.getRequests('POST /domains/brightwell/notifications/notification-2/read');
  expect(requests).toHaveLength(expectedCount);
});

it('keeps an edited form when the user declines to switch domain', async () => {
  const { services } = await renderTwoDomains();
  services.showConfirmation.mockResolvedValue(false);
  await pressButton('New task');
  await fillField('Title', 'Half typed');

  await emitDeviceEvent(services.emitLink, TASK_LINK);

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});

it('keeps the text of an edited sheet when the user declines to open a link', async () => {
  const { services } = await renderTwoDomains();
  services.showConfirmation.mockResolvedValue(false);
  await pressButton('Norfield Services, switch domain');
  await pressButton('Join with code');
  await fillField('Invite code', 'HALF');

  await emitDeviceEvent(services.emitLink, TASK_LINK);

  expect(screen.getByDisplayValue('HALF')).toBeOnTheScreen();
});

it('explains a link into an unknown domain', async () => {
  const { services } = await renderTwoDomains();

  await emitDeviceEvent(services.emitLink, 'worklane://domains/unknown/tasks/task-2');

  expect(screen.getByText('This is in a domain that is not in your list.')).toBeOnTheScreen();
});

it.each([
  ['worklane://domains/a/notifications', { domainId: 'a' }],
  [
    'worklane://domains/A/processes/B/?source=mail',
    { domainId: 'a', record: { recordType: 'process', recordId: 'b' } },
  ],
  ['worklane://domains/a/tasks', undefined],
  ['worklane://domains/a/constructor/b', undefined],
  ['worklane://domains/a/tasks/../members', undefined],
  ['other://domains/a/tasks/b', undefined],
])('parses %s', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});
