import { screen } from '@testing-library/react-native';
import { buildAuthentication, buildPage, buildUser } from '../../factories/accounts';
import { buildTask } from '../../factories/tasks';
import { respondWithError, respondWithTimeout } from '../../support/fake-api';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/render-app';

async function submitSignIn() {
  await fillField('Work e-mail', 'user@worklane.test');
  await fillField('Password', 'password');
  await pressButton('Sign in');
}

async function expireSessionWhileTyping(nextUser) {
  const { api } = await renderApp({
    routes: { 'POST /auth/login': buildAuthentication(nextUser) },
  });
  await pressButton('New task');
  await fillField('Title', 'Half typed');
  api.setRoutes({ 'POST /auth/refresh': respondWithError(401, 'invalid_refresh_token') });
  jest.setSystemTime(Date.now() + 900_000);
  await advanceTime(30_000);
}

async function enterCompanyServer() {
  await pressButton('Use a company server');
  await fillField('Server address', 'work.acme.test');
  await pressButton('Connect');
}

it('says that an unknown account must exist on the web platform', async () => {
  await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/login': respondWithError(404, 'account_unknown') },
  });

  await submitSignIn();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /must first exist on your company’s web platform/,
  );
});

it('returns the same user to the typed text after the session expired', async () => {
  await expireSessionWhileTyping(buildUser());

  await submitSignIn();

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});

it("shows another user none of an expired session's text", async () => {
  await expireSessionWhileTyping(buildUser({ id: 'jon' }));

  await submitSignIn();

  expect(screen.queryByDisplayValue('Half typed', { includeHiddenElements: true })).toBeNull();
});

it('stays signed in with cached lists, the banner and the outbox when the launch refresh times out', async () => {
  const { api, restartApp } = await renderApp({
    routes: {
      'GET /domains/*/tasks': buildPage([
        buildTask(),
        buildTask({ id: 'task-2', title: 'Order filters' }),
      ]),
    },
  });
  await pressControl('checkbox', 'Complete Order filters');
  api.setRoutes({ 'POST /auth/refresh': respondWithTimeout });

  await restartApp();

  expect(screen.getByText('Inspect boiler')).toBeOnTheScreen();
  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('1 unsent')).toBeOnTheScreen();
});

it('signs in at the remembered company server after a restart', async () => {
  const { api, restartApp } = await renderApp({ isSignedIn: false });
  await enterCompanyServer();
  await restartApp();

  await submitSignIn();

  expect(api.getRequests('POST /auth/login')[0].config.baseURL).toBe('https://work.acme.test');
});

it('refuses a company server that is not Worklane', async () => {
  await renderApp({ isSignedIn: false, routes: { 'GET /health': { status: 'ok' } } });

  await enterCompanyServer();

  expect(screen.getByText(/No Worklane server answered/)).toBeOnTheScreen();
});
