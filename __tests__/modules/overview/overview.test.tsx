import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildColleagueClaim } from '../../factories/claims';
import { buildProcess } from '../../factories/processes';
import { buildTask } from '../../factories/tasks';
import { setFakeLocale } from '../../support/fake-locale';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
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

async function openMore(options) {
  const app = await renderApp(options);
  await openTab('More');
  return app;
}

async function searchFor(text, results) {
  const app = await renderApp({
    routes: { 'GET /domains/*/search': { ...NO_RESULTS, ...results } },
  });
  await pressButton('Search');
  await fillField('Search Norfield Services', text);
  await advanceTime(300);
  await advanceTime();
  return app;
}

describe('More', () => {
  it.each(['2 running', '5 of 8 available', '€184.20 owed to you', '3 overdue tasks'])(
    'shows the summary "%s"',
    async (expectedText) => {
      const claimTotals = {
        awaitingApproval: [],
        awaitingPayment: [{ amount: '184.20', currency: 'EUR' }],
      };
      const summary = {
        runningProcessCount: 2,
        vehicleCount: 8,
        availableVehicleCount: 5,
        overdueTeamTaskCount: 3,
        claimTotals,
      };

      await openMore({ routes: { 'GET /domains/*/summary': summary } });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('Approvals', () => {
  it("counts claims and process steps in the tab's badge", async () => {
    await renderApp({
      routes: {
        'GET /domains/*/claims': buildPage([buildColleagueClaim()]),
        'GET /domains/*/processes': buildPage([buildProcess({ permissions: { canDecide: true } })]),
      },
    });

    expect(screen.getByLabelText('More, 2 waiting for your approval')).toBeOnTheScreen();
  });

  it('removes a claim that is approved offline', async () => {
    await openMore({
      routes: {
        'GET /domains/*/claims': buildPage([buildColleagueClaim()]),
        'GET /domains/*/processes': buildPage([]),
      },
    });
    await setOnline(false);
    await pressButton(/^1 waiting for your approval/);

    await pressButton('Approve');
    await pressButton('Approve claim');

    expect(screen.getByText('Nothing to decide')).toBeOnTheScreen();
  });
});

describe('Team', () => {
  it("requests weeks in the device's time zone and week start", async () => {
    setFakeLocale({ timeZone: 'America/New_York', firstWeekday: 1 });
    const { api } = await openMore();

    await pressButton(/^Team/);

    expect(api.getRequests('GET /domains/*/team-stats')[0].query).toEqual({
      timeZone: 'America/New_York',
      weekStartsOn: 0,
    });
  });

  it('describes the chart to screen readers', async () => {
    const totals = {
      openTaskCount: 1,
      overdueTaskCount: 0,
      completedThisWeekCount: 2,
      openTicketCount: 0,
    };
    const weeks = [
      { startDate: '2027-01-04', completedCount: 5 },
      { startDate: '2027-01-11', completedCount: 2 },
    ];
    await openMore({
      routes: {
        'GET /domains/*/team-stats': {
          viewableTeamIds: [],
          totals,
          weeks,
          members: [{ ...totals, userId: 'jon', displayName: 'Jon' }],
        },
      },
    });

    await pressButton(/^Team/);

    expect(screen.getByLabelText('4 Jan: 5 · This week: 2')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it("opens a result's record", async () => {
    const { api } = await searchFor('boil', { tasks: [buildTask()] });

    await pressButton(/^Inspect boiler/);

    expect(api.getRequests('GET /domains/norfield/tasks/task-1')).toHaveLength(1);
  });

  it('says that nothing matches', async () => {
    await searchFor('xylophone');

    expect(screen.getByText('Nothing here matches “xylophone”.')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await searchFor('boil');

    await setOnline(false);

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });
});

describe('Export', () => {
  it("shares last month's claims as a CSV file", async () => {
    const { services } = await openMore({ role: 'admin' });
    await pressButton(/^Reimbursements/);
    await pressButton('Export as CSV');

    await pressControl('radio', 'Last month');
    await pressButton('Share CSV file');

    expect(services.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/^file:/),
      'claims-2026-12-01-2026-12-31.csv',
    );
  });
});
