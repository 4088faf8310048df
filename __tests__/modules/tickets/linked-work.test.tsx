import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildTicket } from '../../factories/tickets';
import { openTab, pressButton, renderApp, setOnline } from '../../support/render-app';

async function createLinkedWorkOffline(actionName, submitName) {
  const ticket = buildTicket({ customerName: 'Pine Bakery', subject: 'Cold oven' });
  await renderApp({ routes: { 'GET /domains/*/tickets': buildPage([ticket]) } });
  await setOnline(false);
  await openTab('Inbox');
  await pressButton(/^Pine Bakery/);
  await pressButton('More actions');
  await pressButton(actionName);
  await pressButton(submitName);
}

it.each([
  ['Create a task', 'Create task', /Cold oven.*To do$/],
  ['Schedule a visit', 'Create event', /Visit Pine Bakery.*Scheduled$/],
])(
  'lists the prefilled result of "%s" on the ticket while offline',
  async (actionName, submitName, expectedRow) => {
    await createLinkedWorkOffline(actionName, submitName);

    expect(screen.getByRole('button', { name: /^(To do|Scheduled)$/ })).toHaveTextContent(
      expectedRow,
    );
  },
);

it('links the task back to its ticket', async () => {
  await createLinkedWorkOffline('Create a task', 'Create task');

  await pressButton('To do');

  expect(screen.getByRole('button', { name: 'Pine Bakery · Open' })).toBeOnTheScreen();
});
