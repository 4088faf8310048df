import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { buildTicket, buildTicketComment } from '../../factories/tickets';
import { respondWithError, withholdResponse } from '../../support/fake-api';
import { fillField, pressButton, pressControl, setOnline } from '../../support/render-app';
import { renderInbox } from './render-inbox';

const UPDATE_ROUTE = 'PATCH /domains/*/tickets/*';
const COMMENT_ROUTE = 'POST /domains/*/tickets/*/comments';

async function openTicket({ filterLabel = /^Open/, comments, routes, ...fields } = {}) {
  const app = await renderInbox({ tickets: [buildTicket(fields)], comments, routes });
  await pressControl('radio', filterLabel);
  await pressButton(/^Pine Bakery/);
  return app;
}

function openResolvedTicket(routes) {
  return openTicket({ status: 'resolved', filterLabel: 'Resolved', routes });
}

async function sendReply() {
  await fillField('Write a reply', 'One more question');
  await pressButton('Send');
}

async function typeNote() {
  await pressControl('radio', 'Internal note');
  await fillField('Write a note for the team', 'They pay late');
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selectState) => selectState({ isVisible }));
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  setKeyboardVisible(false);
});

describe('a reply to a resolved ticket', () => {
  it('moves it to the Open list while offline', async () => {
    await openResolvedTicket();
    await setOnline(false);

    await sendReply();
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Open, 1' })).toBeOnTheScreen();
  });

  it('keeps it open between the response and the next refetch', async () => {
    const { api } = await openResolvedTicket();
    api.setRoutes({
      'GET /domains/*/tickets/*/comments': withholdResponse,
      [COMMENT_ROUTE]: ({ body }) => buildTicketComment({ ...body, ticket: buildTicket() }),
    });

    await sendReply();

    expect(screen.queryByText('Waiting to send')).toBeNull();
    expect(screen.getByRole('button', { name: 'Status, Open' })).toBeOnTheScreen();
  });

  it('leaves it resolved, with the reason, when the reply is rejected', async () => {
    await openResolvedTicket({ [COMMENT_ROUTE]: respondWithError(409, 'ticket_closed') });

    await sendReply();

    expect(screen.getByRole('button', { name: 'Status, Resolved' })).toBeOnTheScreen();
    expect(screen.getByText(/^Not sent\. This ticket is closed/)).toBeOnTheScreen();
  });
});

describe('an internal note', () => {
  it('leaves a resolved ticket resolved', async () => {
    await openResolvedTicket();

    await typeNote();
    await pressButton('Send');

    expect(screen.getByRole('button', { name: 'Status, Resolved' })).toBeOnTheScreen();
  });

  it('is still a note when its draft is sent after leaving the screen', async () => {
    const { api } = await openTicket();
    await typeNote();
    await pressButton('Back');
    await pressButton(/^Pine Bakery/);

    await pressButton('Send');

    expect(api.getRequests(COMMENT_ROUTE)[0].body).toMatchObject({
      body: 'They pay late',
      internal: true,
    });
  });

  it('does not carry its draft into the reply field', async () => {
    await openTicket();
    await typeNote();

    await pressControl('radio', 'Reply');

    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
  });

  it('cannot be handed to the mail composer', async () => {
    await openTicket({
      customerContact: 'pine@worklane.test',
      comments: [buildTicketComment({ internal: true })],
    });

    expect(screen.getByText('We can come on Monday')).toBeOnTheScreen();
    expect(screen.queryByText('Send by e-mail')).toBeNull();
  });
});

it.each([
  ['Call Pine Bakery', 'tel:07700900148'],
  ['Send by e-mail', 'mailto:pine@worklane.test?subject=Oven%20hood%20(%23148)&body=A%26bcc%3DB'],
  ['Send by SMS', 'sms:07700900148&body=A%26bcc%3DB'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  await openTicket({
    customerContact: 'pine@worklane.test, 07700 900148',
    comments: [buildTicketComment({ body: 'A&bcc=B' })],
  });

  await pressButton(buttonName);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows a thread offline that was never opened', async () => {
  const activity = { kind: 'assignee_changed', assigneeId: 'maya' };
  await renderInbox({
    tickets: [buildTicket()],
    comments: [buildTicketComment({ authorId: 'jon', body: '', activity })],
  });
  await setOnline(false);

  await pressButton(/^Pine Bakery/);

  expect(screen.getByText(/^Jon assigned this to you/)).toBeOnTheScreen();
});

it('shows a new ticket as open as soon as it is assigned', async () => {
  await openTicket({ status: 'new' });

  await pressButton('More actions');
  await pressButton('Assign to me');

  expect(screen.getByRole('button', { name: 'Status, Open' })).toBeOnTheScreen();
});

it('restores the previous status on Undo', async () => {
  await openTicket({ status: 'waiting' });
  await pressButton('More actions');
  await pressButton('Resolve');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Status, Waiting' })).toBeOnTheScreen();
});

it('sends nothing when closing is not confirmed', async () => {
  const { api, services } = await openTicket();
  services.showConfirmation.mockResolvedValue(false);

  await pressButton('Status, Open');
  await pressControl('radio', /^Closed/);

  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it('offers no writes on a closed ticket', async () => {
  await openTicket({ status: 'closed', filterLabel: 'Resolved' });

  expect(screen.getByText(/^This ticket is closed/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Send|Status|Assignee|More actions)/ })).toEqual(
    [],
  );
});

it('sends only the edited details', async () => {
  const { api } = await openTicket();
  await pressButton('More actions');
  await pressButton('Edit details');

  await fillField('Phone or e-mail', '07700 900148');
  await pressButton('Save');

  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ customerContact: '07700 900148' });
});

it('hides the summary while the keyboard is open', async () => {
  setKeyboardVisible(true);

  await openTicket();

  expect(screen.getByText('#148 · Phone', { includeHiddenElements: true })).not.toBeVisible();
});
