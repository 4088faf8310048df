import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { respondWithError } from '../../support/fake-api';
import { advanceTime, fillField, pressButton, renderApp } from '../../support/render-app';

const CREATE_ROUTE = 'POST /domains/*/tasks';

async function fillNewTask(title, options) {
  const app = await renderApp(options);
  await pressButton('New task');
  await fillField('Title', title);
  return app;
}

it.each([
  ['Give the task a title.', '  '],
  ['Use at most 120 characters.', 'a'.repeat(121)],
])('shows the title error "%s"', async (expectedMessage, title) => {
  await fillNewTask(title);

  await pressButton('Create task');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps a pasted title on one line', async () => {
  await fillNewTask('Order\r\nfilters');

  expect(screen.getByLabelText('Title')).toHaveProp('value', 'Order filters');
});

it('shows a prompt refusal in the form', async () => {
  await fillNewTask('Order filters', {
    routes: { [CREATE_ROUTE]: respondWithError(403, 'forbidden') },
  });

  await pressButton('Create task');

  expect(screen.getByRole('alert')).toHaveTextContent('You are not allowed to do this.');
  expect(screen.getByDisplayValue('Order filters')).toBeOnTheScreen();
});

it('closes with a pending mark after 1.5 seconds without a response', async () => {
  await fillNewTask('Order filters');

  await pressButton('Create task');
  await advanceTime(1500);

  expect(
    screen.getByRole('button', { name: /^Order filters.*Waiting to send$/ }),
  ).toBeOnTheScreen();
});

it('stays open when the write cannot be persisted', async () => {
  await fillNewTask('Order filters');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Create task');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved on your phone/);
});

it('creates one task for a double tap', async () => {
  const { api } = await fillNewTask('Order filters', { routes: { [CREATE_ROUTE]: null } });

  fireEvent.press(screen.getByRole('button', { name: 'Create task' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create task' }));
  await advanceTime();

  expect(api.getRequests(CREATE_ROUTE)).toHaveLength(1);
});

it('keeps the text when discarding is declined', async () => {
  const { services } = await fillNewTask('Order filters');
  services.showConfirmation.mockResolvedValue(false);

  await pressButton('Close');

  expect(screen.getByDisplayValue('Order filters')).toBeOnTheScreen();
});

it('offers a member no other assignee', async () => {
  await fillNewTask('Order filters', { role: 'member' });

  await pressButton(/^Assignee/);

  expect(screen.queryByText('Jon Lindqvist')).toBeNull();
});
