import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildTask } from '../../factories/tasks';
import { respondWithError, respondWithTimeout, withholdResponse } from '../../support/fake-api';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../support/render-app';

const LIST_ROUTE = 'GET /domains/*/tasks';

function renderTasks(tasks) {
  return renderApp({ routes: { [LIST_ROUTE]: buildPage(tasks) } });
}

it('shows a skeleton during the first load', async () => {
  await renderApp({ routes: { [LIST_ROUTE]: withholdResponse } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it.each([
  ['Nothing on your list', buildPage([])],
  ['Could not load this', respondWithError(500, 'internal_error')],
  ['Not saved on this phone yet', respondWithTimeout],
])('shows the state "%s"', async (expectedTitle, handler) => {
  await renderApp({ routes: { [LIST_ROUTE]: handler } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('groups tasks by due date', async () => {
  const dueDates = [
    null,
    '2027-01-20T09:00:00.000Z',
    '2027-01-14T15:00:00.000Z',
    '2027-01-14T07:00:00.000Z',
  ];

  await renderTasks(dueDates.map((dueAt, index) => buildTask({ id: `task-${index}`, dueAt })));

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Tasks',
    'Overdue',
    'Today',
    'Upcoming',
    'No date',
  ]);
});

it('moves a completed task to Done before the server answers', async () => {
  await renderTasks([buildTask()]);

  await pressControl('checkbox', 'Complete Inspect boiler');

  expect(screen.getByRole('radio', { name: 'Done, 1' })).toBeOnTheScreen();
});

it('restores a completed task on Undo', async () => {
  await renderTasks([buildTask()]);
  await pressControl('checkbox', 'Complete Inspect boiler');

  await pressButton('Undo');

  expect(screen.getByText('Inspect boiler')).toBeOnTheScreen();
});

it('sends one search request for several keystrokes', async () => {
  const { api } = await renderTasks([buildTask()]);
  await pressButton('Find a task');

  await fillField('Find a task', 'bo');
  await fillField('Find a task', 'boiler');
  await advanceTime(500);

  expect(api.getRequests(LIST_ROUTE).flatMap(({ query }) => query.q ?? [])).toEqual(['boiler']);
});

it('searches the saved list while offline', async () => {
  await renderTasks([
    buildTask({ title: 'Visit café' }),
    buildTask({ id: 'task-2', title: 'Visit school' }),
  ]);
  await setOnline(false);
  await pressButton('Find a task');

  await fillField('Find a task', 'CAFE');
  await advanceTime(500);

  expect(screen.getByText(/^Visit/)).toHaveTextContent('Visit café');
});

it('refetches the visible list every 30 seconds', async () => {
  const { api } = await renderTasks([]);
  api.setRoutes({ [LIST_ROUTE]: buildPage([buildTask()]) });

  await advanceTime(30_100);

  expect(screen.getByText('Inspect boiler')).toBeOnTheScreen();
});
