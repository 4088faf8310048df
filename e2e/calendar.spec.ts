import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York' });

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-05-10T09:41:00-04:00'));

test('Acceptance 3: Invalid event times', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  await app.openHome(company.member);
  await app.openTab('Calendar');

  await app.pressButton('New event');
  await app.getField('Title').fill('Supplier review');
  await app.pressButton(/^Ends/);
  await app.pickDate('2027-05-10T08:00');
  await app.pressButton('Create event');

  await expect(app.getText('The end must be after the start.')).toBeVisible();
  await expect(app.getField('Title')).toHaveValue('Supplier review');
  expect(await api.get('/events')).toMatchObject({ items: [] });
});

test('an event is created offline from a free hour, accepted and deleted', async ({
  app,
  company,
}) => {
  const attendeeApi = await company.connectAs(company.member);
  await app.openHome(company.manager);
  await app.openTab('Calendar');
  await app.selectOption('Day');
  await app.goOffline();

  await app.pressButton('New event at 11:00');
  await app.getField('Title').fill('Site visit');
  await app.pressButton(/^Attendees/);
  await app.getByRole('checkbox', new RegExp(company.member.displayName)).click();
  await app.pressButton('Done');
  await app.pressButton('Create event');
  await expect(app.getButton(/^Site visit.*Waiting to send$/)).toBeVisible();
  await app.goOnline();
  await expect
    .poll(() => attendeeApi.get('/events'))
    .toMatchObject({ items: [{ startAt: '2027-05-10T15:00:00.000Z' }] });

  const { items } = await attendeeApi.get('/events');
  await attendeeApi.put(`/events/${items[0].id}/response`, { response: 'accepted' });
  await app.pressButton(/^Site visit.*Going$/);
  await app.pressButton('Decline');
  await expect(app.getText('1 of 2 going')).toBeVisible();
  await expect(app.getText('No reply')).toBeHidden();

  await app.runMenuAction('Delete');
  await app.answerConfirmation('Delete');
  await expect.poll(() => attendeeApi.get('/events')).toMatchObject({ items: [] });
});

test('an all-day event from Berlin keeps its days when it is renamed in New York', async ({
  app,
  company,
}) => {
  const api = await company.connectAs(company.member);
  const berlinTimes = {
    allDay: true,
    startAt: '2027-05-09T22:00:00.000Z',
    endAt: '2027-05-12T22:00:00.000Z',
    startDate: '2027-05-10',
    endDate: '2027-05-12',
  };
  const event = await api.post('/events', { title: 'Fair', ...berlinTimes });
  await app.openHome(company.member);
  await app.openTab('Calendar');
  await expect(app.getByRole('radio', /1 event$/)).toHaveText(['10', '11', '12']);

  await app.pressButton(/^Fair/);
  await app.runMenuAction('Edit');
  await app.getField('Title').fill('Trade fair');
  await app.pressButton('Save');

  await expect
    .poll(() => api.get(`/events/${event.id}`))
    .toMatchObject({ title: 'Trade fair', ...berlinTimes });
});

test('a swipe shows the next month', async ({ app, company }) => {
  await app.openHome(company.member);
  await app.openTab('Calendar');

  await app.getByRole('radio', /15 May/).dragTo(app.getByRole('radio', /11 May/), { steps: 12 });

  await expect(app.getByRole('heading', 'June 2027')).toBeVisible();
});
