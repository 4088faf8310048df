import { test as baseTest, expect } from '@playwright/test';
import { createApiClient } from './api';
import { AppDriver } from './app-driver';

// Playwright serves the static preview itself, so that the app also starts while offline.
async function servePreview(context) {
  await context.route('**/preview.html*', (route) =>
    route.fulfill({ path: 'dev/public/preview.html' }),
  );
  await context.route('**/dev/index.bundle*', (route) =>
    route.fulfill({ path: '.preview/index.js' }),
  );
  await context.route('**/assets/**', (route) =>
    route.fulfill({
      path: `.preview${decodeURIComponent(new URL(route.request().url()).pathname)}`,
    }),
  );
}

const IGNORED_MESSAGE_PREFIXES = [
  // Chromium logs each refused or failed request, which tests cause on purpose.
  'Failed to load resource',
  // Only the web build of @gorhom/bottom-sheet logs this.
  'could not find scrollable ref!',
];

function isAppProblem(message) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !IGNORED_MESSAGE_PREFIXES.some((prefix) => message.text().startsWith(prefix))
  );
}

export const test = baseTest.extend({
  /** The app in the browser. The test fails if the app throws, or logs an error or a warning. */
  app: async ({ page }, provideFixture) => {
    const uncaughtErrors = [];
    const consoleMessages = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    page.on('console', (message) => consoleMessages.push(message));
    await servePreview(page.context());
    await provideFixture(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
    expect(consoleMessages.filter(isAppProblem).map((message) => message.text())).toEqual([]);
  },

  /** An empty domain with the accounts `admin`, `manager`, `member` and `nonMember`. */
  company: async ({ request }, provideFixture) => {
    const company = await (await request.post(`${process.env.E2E_FIXTURE_URL}/companies`)).json();
    await provideFixture({
      ...company,
      connectAs: (account) => createApiClient(account, company.domainId),
    });
  },
});

export { expect };
