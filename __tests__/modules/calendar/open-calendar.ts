import { buildPage } from '../../factories/accounts';
import { openTab, renderApp } from '../../support/render-app';

export async function openCalendar({ events = [], routes } = {}) {
  const app = await renderApp({
    routes: {
      'GET /domains/*/events': buildPage(events),
      'GET /domains/*/bookings': buildPage([]),
      ...routes,
    },
  });
  await openTab('Calendar');
  return app;
}
