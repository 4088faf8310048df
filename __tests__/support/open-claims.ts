import { buildPage } from '../factories/accounts';
import { openTab, pressButton, renderApp } from './render-app';

/** Opens Reimbursements. Every list receives all of `claims`, which the app filters itself. */
export async function openClaims(claims, { routes, role } = {}) {
  const app = await renderApp({
    role,
    routes: {
      'GET /domains/*/claims': buildPage(claims),
      'POST /files': { storageKey: 'uploaded-key' },
      ...routes,
    },
  });
  await openTab('More');
  await pressButton(/^Reimbursements/);
  return app;
}
