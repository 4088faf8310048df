import { buildPage } from '../../factories/accounts';
import { openTab, renderApp } from '../../support/render-app';

export async function renderInbox({ tickets = [], comments = [], routes } = {}) {
  const app = await renderApp({
    routes: {
      'GET /domains/*/tickets': buildPage(tickets),
      'GET /domains/*/tickets/*/comments': buildPage(comments),
      ...routes,
    },
  });
  await openTab('Inbox');
  return app;
}
