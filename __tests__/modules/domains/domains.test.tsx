import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildDomain, buildPage } from '../../factories/accounts';
import { buildTask } from '../../factories/tasks';
import { respondWithError } from '../../support/fake-api';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../support/render-app';

const TWO_DOMAINS = buildPage([
  buildDomain(),
  buildDomain({ id: 'brightwell', name: 'Brightwell' }),
]);

async function switchToBrightwell() {
  await pressButton('Norfield Services, switch domain');
  await pressControl('radio', /Brightwell/);
}

async function queueOfflineWrite(routes) {
  const app = await renderApp({
    routes: { 'GET /domains/norfield/tasks': buildPage([buildTask()]), ...routes },
  });
  await setOnline(false);
  await pressControl('checkbox', 'Complete Inspect boiler');
  return app;
}

async function reconnectAsRemovedMember() {
  const { api } = await queueOfflineWrite();
  api.setRoutes({
    'GET /domains': buildPage([]),
    'PATCH /domains/*/tasks/*': respondWithError(403, 'membership_required', {
      domainId: 'norfield',
    }),
  });
  await setOnline(true);
}

it("shows only the new domain's data when the previous domain's response arrives late", async () => {
  await renderApp({
    routes: {
      'GET /domains': TWO_DOMAINS,
      'GET /domains/norfield/tasks': () =>
        new Promise((resolve) =>
          setTimeout(resolve, 5000, buildPage([buildTask({ title: 'Task of A' })])),
        ),
      'GET /domains/brightwell/tasks': buildPage([buildTask({ id: 'task-2', title: 'Task of B' })]),
    },
  });

  await switchToBrightwell();
  await advanceTime(6000);

  expect(screen.getByText(/^Task of/)).toHaveTextContent('Task of B');
});

it('sends a queued write to its own domain after a switch', async () => {
  const { api } = await queueOfflineWrite({ 'GET /domains': TWO_DOMAINS });
  await switchToBrightwell();

  await setOnline(true);

  expect(api.getRequests('PATCH /domains/*/tasks/*')).toMatchObject([
    { route: 'PATCH /domains/norfield/tasks/task-1' },
  ]);
});

it("deletes a domain's cache when the membership has ended", async () => {
  await reconnectAsRemovedMember();

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('norfield'))).toEqual([]);
});

it("keeps a removed member's unsent changes, marked as rejected", async () => {
  await reconnectAsRemovedMember();

  await pressButton(/needs your attention/);

  expect(screen.getByText('You are no longer a member of this domain.')).toBeOnTheScreen();
});

it('names unsent changes before leaving', async () => {
  const { services } = await queueOfflineWrite();
  await pressButton('Norfield Services, switch domain');
  await pressButton('Manage');
  await pressButton('Actions for Norfield Services');

  await pressButton('Leave');

  expect(services.showConfirmation.mock.calls[0][0].message).toContain(
    'One unsent change will be lost.',
  );
});
