import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../factories/events';
import { respondWithError } from '../../support/fake-api';
import { fillField, pressButton, setOnline } from '../../support/render-app';
import { openCalendar } from './open-calendar';

const UPDATE_ROUTE = 'PATCH /domains/*/events/*';

async function openEvent(fields) {
  const app = await openCalendar({ events: [buildEvent(fields)] });
  await pressButton(/^Supplier review/);
  return app;
}

async function openEditForm(fields) {
  const app = await openEvent(fields);
  await pressButton('More actions');
  await pressButton('Edit');
  return app;
}

async function saveLaterEnd({ services }) {
  services.datePicker.pickDate.mockResolvedValue(new Date('2027-01-14T14:00:00Z'));
  await pressButton(/^Ends/);
  await pressButton('Save');
}

it('shows an acceptance made offline', async () => {
  await openEvent();
  await setOnline(false);

  await pressButton('Accept');

  expect(screen.getByText('2 of 2 going')).toBeOnTheScreen();
});

it('offers no action to a team member who neither attends nor manages the event', async () => {
  await openEvent({ attendees: [], permissions: { canEdit: false, canDelete: false } });

  expect(screen.queryByRole('button', { name: /^(Accept|Decline|More actions)$/ })).toBeNull();
});

it('sends only the title when an all-day event from New York is renamed in Berlin', async () => {
  const { api } = await openEditForm({
    allDay: true,
    startAt: '2027-01-14T05:00:00.000Z',
    endAt: '2027-01-15T05:00:00.000Z',
    startDate: '2027-01-14',
    endDate: '2027-01-14',
  });

  await fillField('Title', 'Trade fair');
  await pressButton('Save');

  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ title: 'Trade fair' });
});

it('sends the whole period when the end changes', async () => {
  const app = await openEditForm();

  await saveLaterEnd(app);

  expect(app.api.getRequests(UPDATE_ROUTE)[0].body).toEqual({
    startAt: '2027-01-14T12:00:00.000Z',
    endAt: '2027-01-14T14:00:00.000Z',
    allDay: false,
    startDate: null,
    endDate: null,
  });
});

it('resets the responses when the time changes offline', async () => {
  const app = await openEditForm();
  await setOnline(false);

  await saveLaterEnd(app);

  expect(screen.getByText('0 of 2 going')).toBeOnTheScreen();
});

it('reopens a rejected event in its form', async () => {
  await openCalendar({
    routes: { 'POST /domains/*/events': respondWithError(422, 'member_unknown') },
  });
  await setOnline(false);
  await pressButton('New event');
  await fillField('Title', 'Site visit');
  await pressButton('Create event');
  await setOnline(true);

  await pressButton(/^Site visit.*Not sent$/);
  await pressButton('Review');
  await pressButton('Edit');

  expect(screen.getByDisplayValue('Site visit')).toBeOnTheScreen();
});
