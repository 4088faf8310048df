import { expect, test } from './support/fixtures';

async function createTaskOffline(app, title) {
  await app.goOffline();
  await app.pressButton('New task');
  await app.getField('Title').fill(title);
  await app.pressButton('Create task');
  await expect(app.getText('Waiting to send')).toBeVisible();
}

async function openAssignedTask(app, company) {
  const api = await company.connectAs(company.manager);
  const task = await api.post('/tasks', {
    title: 'Inspect boiler',
    assigneeId: company.member.userId,
  });
  await app.openHome(company.member);
  await app.pressButton(/^Inspect boiler/);
  return { api, taskPath: `/tasks/${task.id}` };
}

test('Acceptance 10: Offline create', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  await app.openHome(company.member);
  await createTaskOffline(app, 'Order filters');

  await app.goOnline();

  await expect(app.getText('Waiting to send')).toBeHidden();
  expect((await api.get('/tasks')).items).toMatchObject([{ title: 'Order filters' }]);
});

test('a task created offline survives a restart and syncs exactly once', async ({
  app,
  company,
}) => {
  const api = await company.connectAs(company.member);
  await app.openHome(company.member);
  await createTaskOffline(app, 'Order filters');

  await app.launchApp();
  await expect(app.getText('Waiting to send')).toBeVisible();
  await app.goOnline();

  await expect(app.getText('Waiting to send')).toBeHidden();
  expect((await api.get('/tasks')).items).toHaveLength(1);
});

test('a comment whose response is lost is stored once', async ({ app, company }) => {
  const { api, taskPath } = await openAssignedTask(app, company);
  await app.waitForContent();
  await app.dropNextResponse('**/comments');
  const replay = app.page.waitForResponse((response) => response.request().method() === 'POST');

  await app.getField('Add a comment').fill('On my way');
  await app.pressButton('Send');
  await replay;

  await expect(app.getText('On my way').and(app.page.locator('div'))).toBeVisible();
  await expect(app.getText('Waiting to send')).toBeHidden();
  expect((await api.get(`${taskPath}/comments`)).items).toHaveLength(1);
});

test("an offline title edit and a colleague's priority change both survive", async ({
  app,
  company,
}) => {
  const { api, taskPath } = await openAssignedTask(app, company);
  await app.goOffline();
  await app.runMenuAction('Edit');
  await app.getField('Title').fill('Replace boiler');
  await app.pressButton('Save');
  await api.patch(taskPath, { priority: 'urgent' });

  await app.goOnline();

  await expect
    .poll(() => api.get(taskPath))
    .toMatchObject({ title: 'Replace boiler', priority: 'urgent' });
});

test('a rejected create is corrected in its form and sent', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  await app.openHome(company.manager);
  await app.goOffline();
  await app.pressButton('New task');
  await app.getField('Title').fill('Order filters');
  await app.pressButton(/^Assignee/);
  await app.selectOption(company.member.displayName);
  await app.pressButton('Create task');
  await api.delete(`/members/${company.member.userId}`);
  await app.goOnline();

  await app.pressButton('One change needs your attention');
  await app.pressButton('Edit');
  await app.pressButton(/^Assignee/);
  await app.selectOption('Unassigned');
  await app.pressButton('Save');

  await expect(app.getText('Everything is sent')).toBeVisible();
  expect((await api.get('/tasks')).items).toMatchObject([
    { title: 'Order filters', assigneeId: null },
  ]);
});
