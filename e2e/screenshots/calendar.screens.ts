import { set } from 'date-fns/set';
import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

const LONG_TITLE =
  'Annual review of the maintenance contract with the facilities committee of Harbour House';
const LONG_LOCATION = 'Harbour House, third floor, the large meeting room behind the reception';

test.beforeEach(({ page }) =>
  page.clock.setSystemTime(set(new Date(), { hours: 10, minutes: 41 })),
);

test('calendar views', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.openTab('Calendar');
  await app.waitForContent();
  await captureScreen(app, 'calendar-month');

  await app.selectOption('Day');
  await captureScreen(app, 'calendar-day');

  await app.pressButton(/^Supplier review/);
  await captureScreen(app, 'calendar-detail');

  await app.pressButton('More actions');
  await captureScreen(app, 'calendar-menu');

  await app.pressButton('Edit');
  await captureScreen(app, 'calendar-form-edit');

  await app.pressButton(/^Attendees/);
  await captureScreen(app, 'calendar-attendees-sheet');
  await app.pressButton('Done');

  await app.pressButton(/^Team/);
  await captureScreen(app, 'calendar-team-sheet');
  await app.selectOption('Field team');

  await app.getByRole('switch', 'All day').click();
  await app.pressButton(/^Reminder/);
  await captureScreen(app, 'calendar-reminder-sheet');
});

test('calendar states', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  const team = await api.post('/teams', { name: 'Installers' });
  await app.openHome(company.manager);
  await app.openTab('Calendar');
  await expect(app.getText('Nothing planned')).toBeVisible();
  await captureScreen(app, 'calendar-empty');

  await app.goOffline();
  await app.pressButton('Previous month');
  await captureScreen(app, 'calendar-not-saved');

  await app.pressButton('Today');
  await app.pressButton('New event');
  await app.pressButton(/^Ends/);
  await captureScreen(app, 'calendar-date-sheet');

  await app.pickDate(`${new Date().toLocaleDateString('en-CA')}T08:00`);
  await app.pressButton('Create event');
  await captureScreen(app, 'calendar-form-invalid');

  await app.getField('Title').fill(LONG_TITLE);
  await app.getField('Location').fill(LONG_LOCATION);
  await app.getByRole('switch', 'All day').click();
  await app.pressButton(/^Team/);
  await app.selectOption('Installers');
  await app.pressButton('Create event');
  await captureScreen(app, 'calendar-pending');

  await api.delete(`/teams/${team.id}`);
  await app.goOnline();
  await app.pressButton(/Not sent$/);
  await captureScreen(app, 'calendar-rejected');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('calendar views', async ({ app }) => {
    await app.openHome(demoLogins.member, 'Norfield');
    await app.openTab('Calendar');
    await app.waitForContent();
    await captureScreen(app, 'calendar-month-12-hour');

    await app.selectOption('Day');
    await captureScreen(app, 'calendar-day-12-hour');
  });
});
