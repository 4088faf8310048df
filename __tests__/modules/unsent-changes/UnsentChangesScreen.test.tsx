import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildTask } from '../../factories/tasks';
import { respondWithError } from '../../support/fake-api';
import { fillField, pressButton, renderApp } from '../../support/render-app';

const COMMENT_ROUTE = 'POST /domains/*/tasks/*/comments';

async function openRejectedComment() {
  const app = await renderApp({
    routes: {
      'GET /domains/*/tasks': buildPage([buildTask()]),
      [COMMENT_ROUTE]: respondWithError(422, 'validation_failed'),
    },
  });
  await pressButton(/^Inspect boiler/);
  await fillField('Add a comment', 'First wording');
  await pressButton('Send');
  await pressButton('Review');
  return app;
}

it('sends a rejected comment again with its edited text', async () => {
  const { api } = await openRejectedComment();

  await pressButton('Edit');
  await fillField('Text', 'Second wording');
  await pressButton('Send again');

  expect(api.getRequests(COMMENT_ROUTE).map((request) => request.body.body)).toEqual([
    'First wording',
    'Second wording',
  ]);
});

it('says that everything is sent after the last change is discarded', async () => {
  await openRejectedComment();

  await pressButton('Discard');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});
