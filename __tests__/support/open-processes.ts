import { buildPage } from '../factories/accounts';
import { buildTemplate } from '../factories/processes';
import { openTab, pressButton, pressControl, renderApp } from './render-app';

/** Renders the app at one list of the Processes screen. */
export async function openProcesses(
  listName,
  { processes = [], templates = [buildTemplate()], role } = {},
) {
  const app = await renderApp({
    role,
    routes: {
      'GET /domains/*/processes': buildPage(processes),
      'GET /domains/*/process-templates': buildPage(templates),
    },
  });
  await openTab('More');
  await pressButton(/^Processes/);
  await pressControl('radio', listName);
  return app;
}
