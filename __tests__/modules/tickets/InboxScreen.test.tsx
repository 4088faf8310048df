import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildTicket } from '../../factories/tickets';
import { respondWithError, respondWithTimeout } from '../../support/fake-api';
import { advanceTime, fillField, pressButton, setOnline } from '../../support/render-app';
import { renderInbox } from './render-inbox';

async function createTicketOffline() {
  await setOnline(false);
  await pressButton('New ticket');
  await fillField('Customer', 'Pine Bakery');
  await fillField('Subject', 'Oven hood');
  await fillField('Request', 'They need a quote');
  await pressButton('Create ticket');
}

it.each([
  ['No open tickets', buildPage([])],
  ['Could not load this', respondWithError(500, 'internal_error')],
  ['Not saved on this phone yet', respondWithTimeout],
])('shows the state "%s"', async (expectedTitle, handler) => {
  await renderInbox({ routes: { 'GET /domains/*/tickets': handler } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('finds a resolved ticket by its number while offline', async () => {
  await renderInbox({
    tickets: [
      buildTicket({ status: 'resolved' }),
      buildTicket({ id: 'ticket-2', number: 149, subject: 'Oven door' }),
    ],
  });
  await setOnline(false);
  await pressButton('Find a ticket');

  await fillField('Find a ticket', '#148');
  await advanceTime(500);

  expect(screen.getByText(/^Oven/)).toHaveTextContent('Oven hood');
});

it('requires a customer and a subject', async () => {
  await renderInbox();
  await pressButton('New ticket');

  await pressButton('Create ticket');

  expect(screen.getByText('Enter the customer’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Give the ticket a subject.')).toBeOnTheScreen();
});

it('shows the first message of a ticket created offline', async () => {
  await renderInbox();

  await createTicketOffline();

  expect(screen.getByText('They need a quote')).toBeOnTheScreen();
});

it('reopens a rejected ticket in its form, with its first message', async () => {
  await renderInbox({
    routes: { 'POST /domains/*/tickets': respondWithError(422, 'member_unknown') },
  });
  await createTicketOffline();
  await setOnline(true);

  await pressButton('Review');
  await pressButton('Edit');

  expect(screen.getByDisplayValue('They need a quote')).toBeOnTheScreen();
});
