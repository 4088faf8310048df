import { screen } from '@testing-library/react-native';
import { buildVisitTitle } from '../../../src/modules/tickets/linked-work';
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
  ['Create a task', 'Create task', /^Cold oven.*To do · Waiting to send$/],
  ['Schedule a visit', 'Create event', /^Visit Pine Bakery.*Scheduled · Waiting to send$/],
])(
  'lists the prefilled result of "%s" on the ticket while offline',
  async (actionName, submitName, expectedName) => {
    await createLinkedWorkOffline(actionName, submitName);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  },
);

it("keeps a visit's title within 120 characters", () => {
  expect(buildVisitTitle(buildTicket({ customerName: 'x'.repeat(120) }))).toHaveLength(120);
});

it('links the task back to its ticket', async () => {
  await createLinkedWorkOffline('Create a task', 'Create task');

  await pressButton('To do');

  expect(screen.getByRole('button', { name: 'Pine Bakery · Open' })).toBeOnTheScreen();
});
