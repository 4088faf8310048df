import { buildPage } from '../factories/accounts';
import { buildDocument } from '../factories/documents';
import { openTab, pressButton, renderApp } from './render-app';

export const DOCUMENTS_ROUTE = 'GET /domains/*/documents';

/** Renders the app at the top level of Documents. The user manages the team `field`. */
export async function renderDocuments({
  folders = [],
  documents = [buildDocument()],
  routes,
} = {}) {
  const app = await renderApp({
    routes: {
      'GET /domains/*/teams': buildPage([
        { id: 'field', name: 'Field team', managerIds: ['maya'], memberIds: [] },
      ]),
      'GET /domains/*/folders': buildPage(folders),
      [DOCUMENTS_ROUTE]: buildPage(documents),
      'POST /files': { storageKey: 'key-2' },
      ...routes,
    },
  });
  await openDocuments();
  return app;
}

export async function openDocuments() {
  await openTab('More');
  await pressButton(/^Documents/);
}

export async function runDocumentAction(label) {
  await pressButton('Actions for plan.pdf');
  await pressButton(label);
}
