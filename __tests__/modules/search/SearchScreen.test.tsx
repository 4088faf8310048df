import { screen } from '@testing-library/react-native';
import { buildTask } from '../../factories/tasks';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from '../../support/render-app';

const NO_RESULTS = {
  tasks: [],
  events: [],
  tickets: [],
  documents: [],
  processes: [],
  vehicles: [],
  claims: [],
  people: [],
};

async function enterSearchText(text, results) {
  const app = await renderApp({
    routes: { 'GET /domains/*/search': { ...NO_RESULTS, ...results } },
  });
  await pressButton('Search');
  await fillField('Search Norfield Services', text);
  await advanceTime(300);
  await advanceTime();
  return app;
}

it("opens a result's record", async () => {
  const { api } = await enterSearchText('boil', { tasks: [buildTask()] });

  await pressButton(/^Inspect boiler/);

  expect(api.getRequests('GET /domains/norfield/tasks/task-1')).toHaveLength(1);
});

it('says that nothing matches', async () => {
  await enterSearchText('xylophone');

  expect(screen.getByText('Nothing here matches “xylophone”.')).toBeOnTheScreen();
});

it('says that it needs a connection', async () => {
  await enterSearchText('boil');

  await setOnline(false);

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});
