import { screen } from '@testing-library/react-native';
import { setFakeLocale } from '../../support/fake-locale';
import { openMore } from '../../support/open-more';
import { pressButton } from '../../support/render-app';

const TOTALS = {
  openTaskCount: 1,
  overdueTaskCount: 0,
  completedThisWeekCount: 2,
  openTicketCount: 0,
};
const STATS = {
  viewableTeamIds: [],
  totals: TOTALS,
  weeks: [
    { startDate: '2027-01-04', completedCount: 5 },
    { startDate: '2027-01-11', completedCount: 2 },
  ],
  members: [{ ...TOTALS, userId: 'jon', displayName: 'Jon Lindqvist' }],
};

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
  await openMore({ routes: { 'GET /domains/*/team-stats': STATS } });

  await pressButton(/^Team/);

  expect(screen.getByLabelText('4 Jan: 5 · This week: 2')).toBeOnTheScreen();
});

it('says that an admin sees everyone in a domain without teams', async () => {
  await openMore({ role: 'admin', routes: { 'GET /domains/*/team-stats': STATS } });

  await pressButton(/^Team/);

  expect(screen.getByText('Everyone')).toBeOnTheScreen();
});

it('names the person in their empty task list', async () => {
  await openMore({ routes: { 'GET /domains/*/team-stats': STATS } });
  await pressButton(/^Team/);

  await pressButton(/^Jon/);

  expect(screen.getByText('Tasks assigned to Jon Lindqvist appear here.')).toBeOnTheScreen();
});

it('lists people with overdue tasks first', async () => {
  const lateMember = { ...TOTALS, userId: 'maya', displayName: 'Maya Okafor', overdueTaskCount: 2 };
  await openMore({
    routes: { 'GET /domains/*/team-stats': { ...STATS, members: [...STATS.members, lateMember] } },
  });

  await pressButton(/^Team/);

  expect(screen.getAllByText(/^(Jon|Maya) /)[0]).toHaveTextContent('Maya Okafor');
});
