import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SessionStorage } from '../../src/api/session-storage';
import { App } from '../../src/App';
import { ScopedStorage } from '../../src/offline/scoped-storage';
import {
  buildAuthentication,
  buildDomain,
  buildMember,
  buildPage,
  buildUser,
  SERVER_URL,
} from '../factories/accounts';
import { createFakeApi } from './fake-api';
import { setNetworkConnected } from './fake-network';
import { createFakeServices } from './fake-services';

const STARTUP_ROUND_COUNT = 7;

/** Advances the fake clock, which also lets pending requests and renders finish. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each round lets one asynchronous step finish and render. */
async function flushUpdates(roundCount = 3) {
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    await advanceTime(20);
  }
}

async function storeSession(services) {
  await new SessionStorage(services.secureStore).writeSession({
    user: buildUser(),
    accountKey: 'maya',
    credential: { serverUrl: SERVER_URL, refreshToken: 'stored-token' },
  });
  await new ScopedStorage('accounts/maya/').writeValue('current-domain-id', 'norfield');
}

/** Renders the whole app as the user `maya` in the domain `norfield`, whose other member is `jon`. */
export async function renderApp({
  routes = {},
  role = 'manager',
  isSignedIn = true,
  services = createFakeServices(),
} = {}) {
  const api = createFakeApi();
  api.setRoutes({
    'POST /auth/refresh': () => buildAuthentication(),
    'GET /health': { service: 'worklane', status: 'ok' },
    'GET /domains': buildPage([buildDomain({ role })]),
    'GET /domains/*/members': buildPage([
      buildMember({ role }),
      buildMember({ userId: 'jon', displayName: 'Jon Lindqvist', email: 'jon@worklane.test' }),
    ]),
    'GET /domains/*/teams': buildPage([]),
    'GET /domains/*/tasks': buildPage([]),
  });
  api.setRoutes(routes);
  if (isSignedIn) {
    await storeSession(services);
  }

  async function launchApp() {
    render(<App services={services} defaultServerUrl={SERVER_URL} httpAdapter={api.adapter} />);
    await flushUpdates(STARTUP_ROUND_COUNT);
  }

  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { api, services, restartApp };
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d.*)?$`)));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function setOnline(isOnline) {
  act(() => setNetworkConnected(isOnline));
  await flushUpdates();
}
