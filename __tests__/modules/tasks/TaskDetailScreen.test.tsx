import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildTask } from '../../factories/tasks';
import { respondWithError } from '../../support/fake-api';
import { fillField, pressButton, pressControl, renderApp } from '../../support/render-app';

async function openTask(fields, routes) {
  const app = await renderApp({
    routes: { 'GET /domains/*/tasks': buildPage([buildTask(fields)]), ...routes },
  });
  await pressButton(/^Inspect boiler/);
  return app;
}

it("opens from the list's copy without a response", async () => {
  await openTask({ description: 'Annual check' });

  expect(screen.getByText('Annual check')).toBeOnTheScreen();
});

it('says that a deleted task is no longer available', async () => {
  await openTask({}, { 'GET /domains/*/tasks/*': respondWithError(404, 'not_found') });

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

it('offers no edits without the permission', async () => {
  await openTask({ permissions: { canEdit: false, canDelete: false, canTake: false } });

  expect(screen.queryAllByRole('button', { name: /^(Status|More actions|Add an item)/ })).toEqual(
    [],
  );
});

it('writes only the ticked checklist item', async () => {
  const { api } = await openTask({
    checklist: [{ id: 'item-1', text: 'Test valve', done: false }],
  });

  await pressControl('checkbox', 'Test valve');

  expect(api.getRequests('PATCH /domains/norfield/tasks/task-1/checklist/item-1')[0].body).toEqual({
    done: true,
  });
});

it('adds several checklist items from one sheet', async () => {
  await openTask();
  await pressButton('Add an item');

  await fillField('Item', 'Drain the system');
  await pressButton('Add another');
  await fillField('Item', 'Refill it');
  await pressButton('Done');

  expect(screen.getAllByRole('checkbox', { name: /Drain the system|Refill it/ })).toHaveLength(2);
});

it("shows the server's value and the reason after a rejected edit", async () => {
  await openTask({}, { 'PATCH /domains/*/tasks/*': respondWithError(403, 'forbidden') });

  await pressButton('Priority, Normal');
  await pressControl('radio', /Urgent/);

  expect(screen.getByRole('button', { name: 'Priority, Normal' })).toBeOnTheScreen();
  expect(screen.getByText('Not sent. You are not allowed to do this.')).toBeOnTheScreen();
});

it('keeps the task when the delete confirmation is cancelled', async () => {
  const { api, services } = await openTask();
  services.showConfirmation.mockResolvedValue(false);

  await pressButton('More actions');
  await pressButton('Delete');

  expect(api.getRequests('DELETE /domains/*/tasks/*')).toEqual([]);
});

it('keeps an unsent comment after leaving the screen', async () => {
  await openTask();
  await fillField('Add a comment', 'Half typed');

  await pressButton('Back');
  await pressButton(/^Inspect boiler/);

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});
