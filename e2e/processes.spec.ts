import { expect, test } from './support/fixtures';
import { startPurchaseRequest } from './support/processes';

test('Acceptance 5: Process rejection', async ({ app, company }) => {
  const { adminApi, processPath } = await startPurchaseRequest(company);
  await app.openHome(company.manager);
  await app.openModule('Processes');
  await app.pressButton(/^Purchase request/);

  await app.pressButton('Reject');
  await app.pressButton('Reject request');
  await expect(app.getText('Say why you are rejecting this.')).toBeVisible();
  expect(await adminApi.get(processPath)).toMatchObject({ status: 'running' });

  await app.getField('Reason').fill('The depot has one.');
  await app.pressButton('Reject request');
  await expect(app.getText('Rejected')).toBeVisible();
  await expect
    .poll(() => adminApi.get(processPath))
    .toMatchObject({ status: 'rejected', history: [{ comment: 'The depot has one.' }] });
});

test('a template is built and a process started from it while offline', async ({
  app,
  company,
}) => {
  const api = await company.connectAs(company.admin);
  await app.openHome(company.admin);
  await app.openModule('Processes');
  await app.selectOption('Templates');
  await expect(app.getText('No templates yet')).toBeVisible();
  await app.goOffline();

  await app.pressButton('New template');
  await app.selectOption('Purchase request');
  await app.runMenuAction('Move up', 'Actions for Finance');
  await app.pressButton('Create template');
  await app.pressButton(/^Purchase request/);
  await app.getField('Item').fill('Ladder');
  await app.getField('Cost').fill('1,240.50');
  await app.pressButton(/^Needed by/);
  await app.pickDate('2030-02-01');
  await app.pressButton('Submit for approval');
  await expect(app.getText('Step 1 of 2')).toBeVisible();
  await app.goOnline();

  await expect
    .poll(() => api.get('/processes'))
    .toMatchObject({
      items: [
        {
          data: { item: 'Ladder', cost: '1240.5', neededBy: '2030-02-01', reason: null },
          steps: [{ name: 'Finance' }, { name: 'Manager' }],
        },
      ],
    });
});

test('an admin takes over the step of an approver who was removed', async ({ app, company }) => {
  const { adminApi, processPath } = await startPurchaseRequest(company, {
    secondApprover: company.manager,
  });
  await adminApi.post(`${processPath}/approve`, { expectedStep: 1 });
  await adminApi.delete(`/members/${company.manager.userId}`);
  await app.openHome(company.admin);
  await app.openModule('Processes');
  await app.selectOption('All');
  await app.pressButton(/Approver has left$/);

  await app.pressButton('Reassign');
  await app.selectOption(company.admin.displayName);
  await app.pressButton('Approve');
  await app.pressButton('Approve step');

  await expect
    .poll(() => adminApi.get(processPath))
    .toMatchObject({
      status: 'approved',
      history: [{ type: 'approved' }, { type: 'reassigned' }, { type: 'approved' }],
    });
});
