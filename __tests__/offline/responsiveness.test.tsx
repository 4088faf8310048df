import { screen } from '@testing-library/react-native';
import { Checkbox } from '../../src/components/Checkbox';
import { buildPage } from '../factories/accounts';
import { buildTask } from '../factories/tasks';
import { buildTicket } from '../factories/tickets';
import { delayResponse, withholdResponse } from '../support/fake-api';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../support/render-app';

// Each render of a task row renders its checkbox.
jest.mock('../../src/components/Checkbox', () => ({
  Checkbox: jest.fn(jest.requireActual('../../src/components/Checkbox').Checkbox),
}));

const LIST_ROUTE = 'GET /domains/*/tasks';
const COMMENTS_ROUTE = 'GET /domains/*/tasks/*/comments';
const DONE_FIELDS = { status: 'done', closedAt: '2027-01-14T08:41:00.000Z' };

function buildNumberedTasks(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ id: String(index).padStart(4, '0'), title: `Task ${index}` }),
  );
}

function respondWithOwnTasks(tasks) {
  return ({ query }) => buildPage(query.filter === 'mine' ? tasks : []);
}

function renderTasks(tasks, routes) {
  return renderApp({ routes: { [LIST_ROUTE]: respondWithOwnTasks(tasks), ...routes } });
}

/** Returns the labels of the rows that have rendered since the previous call. */
function takeRenderedRows() {
  const labels = new Set(Checkbox.mock.calls.map(([props]) => props.label));
  Checkbox.mockClear();
  return [...labels];
}

describe('after a relaunch with every response withheld', () => {
  beforeEach(async () => {
    const tasks = [
      buildTask({ description: 'Annual check', dueAt: '2027-01-14T15:00:00.000Z' }),
      buildTask({ id: 'task-2', title: 'Order filters', ...DONE_FIELDS }),
    ];
    const { api, restartApp } = await renderApp({
      routes: {
        [LIST_ROUTE]: buildPage(tasks),
        'GET /domains/*/tickets': buildPage([buildTicket({ subject: 'Oven hood' })]),
      },
    });
    api.setRoutes({ '.+': withholdResponse });
    await restartApp();
  });

  it('shows the task list', () => {
    expect(screen.getByText('Inspect boiler')).toBeOnTheScreen();
  });

  it('completes a task', async () => {
    await pressControl('checkbox', 'Complete Inspect boiler');

    expect(screen.queryByText('Inspect boiler')).toBeNull();
  });

  it('switches a chip', async () => {
    await pressControl('radio', /^Done/);

    expect(screen.getByText('Order filters')).toBeOnTheScreen();
  });

  it('switches a tab', async () => {
    await openTab('Inbox');

    expect(screen.getByText(/Oven hood/)).toBeOnTheScreen();
  });

  it('opens a cached record', async () => {
    await pressButton(/^Inspect boiler/);

    expect(screen.getByText('Annual check')).toBeOnTheScreen();
  });
});

describe('a list of 5,000 tasks', () => {
  const tasks = buildNumberedTasks(5000);

  it('mounts at most 40 rows', async () => {
    await renderTasks(tasks);

    expect(screen.getAllByText(/^Task \d/).length).toBeLessThanOrEqual(40);
  });

  it('renders no other row for a completion, its response and the next refetch', async () => {
    const { api } = await renderTasks(tasks);
    api.setRoutes({
      'PATCH /domains/*/tasks/*': { ...tasks[0], ...DONE_FIELDS },
      [LIST_ROUTE]: respondWithOwnTasks(tasks.slice(1)),
    });
    const otherRows = takeRenderedRows().slice(1);

    await pressControl('checkbox', 'Complete Task 0');
    await advanceTime(31_000);

    expect(otherRows).toContain('Complete Task 1');
    expect(takeRenderedRows().filter((label) => otherRows.includes(label))).toEqual([]);
  });
});

it('does not render a pending row again when another row changes', async () => {
  await renderTasks(buildNumberedTasks(2));
  await pressControl('checkbox', 'Complete Task 0');
  await pressButton('Undo');
  takeRenderedRows();

  await pressControl('checkbox', 'Complete Task 1');

  expect(takeRenderedRows()).not.toContain('Complete Task 0');
});

it('refetches neither tasks nor events after a completion', async () => {
  const { api } = await renderTasks([buildTask()], {
    'GET /domains/*/events': buildPage([]),
    'PATCH /domains/*/tasks/*': buildTask(DONE_FIELDS),
  });
  const requestCount = api.getRequests('GET /domains/*/(tasks|events)').length;

  await pressControl('checkbox', 'Complete Inspect boiler');

  expect(api.getRequests('GET /domains/*/(tasks|events)')).toHaveLength(requestCount);
});

it('marks an online write as waiting only after one second', async () => {
  await renderTasks([buildTask()]);
  await pressControl('checkbox', 'Complete Inspect boiler');
  await pressButton('Undo');
  expect(screen.queryByText('Waiting to send')).toBeNull();

  await advanceTime(1000);

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it("shows the comments of the user's own task offline", async () => {
  const comment = {
    id: 'comment-1',
    parentId: 'task-1',
    authorId: 'jon',
    body: 'Bring a ladder',
    createdAt: '2027-01-13T08:00:00.000Z',
  };
  await renderTasks([buildTask({ commentCount: 1 })], { [COMMENTS_ROUTE]: buildPage([comment]) });
  await setOnline(false);

  await pressButton(/^Inspect boiler/);

  expect(screen.getByText('Bring a ladder')).toBeOnTheScreen();
});

it("requests a new task's comments only after the task is sent", async () => {
  const { api } = await renderTasks([], {
    'POST /domains/*/tasks': delayResponse(5000, ({ body }) => buildTask(body)),
  });
  await pressButton('New task');
  await fillField('Title', 'Order filters');
  await pressButton('Create task');
  await advanceTime(1500);
  await pressButton(/^Order filters/);
  expect(api.getRequests(COMMENTS_ROUTE)).toEqual([]);

  await advanceTime(5000);
  await advanceTime();

  expect(api.getRequests(COMMENTS_ROUTE)).not.toEqual([]);
});
