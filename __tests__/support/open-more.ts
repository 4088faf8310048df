import { openTab, renderApp } from './render-app';

export async function openMore(options) {
  const app = await renderApp(options);
  await openTab('More');
  return app;
}
