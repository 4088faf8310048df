import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

// Every request of a domain but those for its members and teams, which all screens need.
const MODULE_REQUESTS = /\/domains\/[\w-]+\/(?!members|teams)/;

const TAB_LISTS = { tasks: 'Tasks', calendar: 'Calendar', tickets: 'Inbox' };
const STACK_LISTS = {
  documents: /^Documents/,
  processes: /^Processes/,
  fleet: /^Fleet/,
  claims: /^Reimbursements/,
  team: /^Team/,
  notifications: /^Notifications/,
};
const RECORD_COLLECTIONS = [
  'tasks',
  'events',
  'tickets',
  'documents',
  'processes',
  'vehicles',
  'claims',
];

const STATES = [
  {
    name: 'loading',
    handleRoute: () => undefined,
    findIndicator: (app) => app.getByRole('progressbar', 'Loading'),
  },
  {
    name: 'error',
    handleRoute: (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Injected' } }),
    findIndicator: (app) => app.getText('Could not load this'),
  },
  {
    name: 'not-saved',
    isOffline: true,
    handleRoute: (route) => route.abort(),
    findIndicator: (app) => app.getText('Not saved on this phone yet'),
  },
];

async function openHomeInState(app, account, { handleRoute, isOffline = false }) {
  // Without its timeout, an unanswered request stays in the loading state for the whole test.
  await app.page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }),
  );
  await app.page.route(MODULE_REQUESTS, handleRoute);
  await app.signIn(account);
  await app.page.getByRole('radio').click();
  await expect(app.getByRole('heading', 'Tasks')).toBeVisible();
  await app.page.context().setOffline(isOffline);
}

async function captureState(app, state, screenName) {
  await expect(state.findIndicator(app).first()).toBeVisible();
  await captureScreen(app, `states-${state.name}-${screenName}`);
}

async function captureDetails(app, domainId, state) {
  for (const collection of RECORD_COLLECTIONS) {
    const link = `worklane://domains/${domainId}/${collection}/${randomUUID()}`;
    await app.page.evaluate((hash) => location.assign(hash), `#${link}`);
    await expect(app.getButton('Back')).toBeVisible();
    await captureState(app, state, `detail-${collection}`);
    await app.pressButton('Back');
  }
}

for (const state of STATES) {
  test(`lists: ${state.name}`, async ({ app, company }) => {
    await openHomeInState(app, company.admin, state);
    for (const [screenName, tabName] of Object.entries(TAB_LISTS)) {
      await app.openTab(tabName);
      await captureState(app, state, `list-${screenName}`);
    }

    await app.openTab('More');
    for (const [screenName, buttonName] of Object.entries(STACK_LISTS)) {
      await app.pressButton(buttonName);
      await captureState(app, state, `list-${screenName}`);
      await app.pressButton('Back');
    }
  });

  test(`details: ${state.name}`, async ({ app, company }) => {
    await openHomeInState(app, company.admin, state);
    await captureDetails(app, company.domainId, state);
  });
}

test('details: no longer available', async ({ app, company }) => {
  await app.openHome(company.admin);
  await captureDetails(app, company.domainId, {
    name: 'missing',
    findIndicator: () => app.getText('This is no longer available'),
  });
});

test('crash', async ({ app, company }) => {
  const malformedSummary = { claimTotals: { awaitingPayment: null } };
  await app.page.route('**/summary', (route) => route.fulfill({ json: malformedSummary }));
  await app.openHome(company.member);
  // React logs the error that this test causes.
  app.page.removeAllListeners('console');
  await app.openTab('More');
  await expect(app.getButton('Reload')).toBeVisible();
  await captureScreen(app, 'states-crash');
});
