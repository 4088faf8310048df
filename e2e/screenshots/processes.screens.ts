import { expect, test } from '../support/fixtures';
import { createPurchaseTemplate, startPurchaseRequest } from '../support/processes';
import { captureScreen, demoLogins } from './capture';

const LONG_NAME =
  'Request for capital expenditure on plant, vehicles and specialist measuring equipment';
const LONG_FIELDS = [
  {
    key: 'centre',
    label: 'Which cost centre should carry this purchase in the current financial year?',
    type: 'choice',
    required: true,
    options: ['Field service and maintenance, northern region', 'Head office'],
  },
  { key: 'isBudgeted', label: 'Is it in this year’s budget?', type: 'boolean', required: true },
];

async function openProcesses(app, account, domainName) {
  await app.openHome(account, domainName);
  await app.openModule('Processes');
  await app.waitForContent();
}

test('process lists and decisions', async ({ app }) => {
  await openProcesses(app, demoLogins.manager, 'Norfield');
  await captureScreen(app, 'processes-waiting');

  await app.selectOption('All');
  await captureScreen(app, 'processes-all');

  await app.pressButton(/Thermal imaging camera/);
  await captureScreen(app, 'processes-detail-ended');

  await app.pressButton('Back');
  await app.pressButton(/^Leave request.*Tomás/);
  await expect(app.getText('Ewa has agreed to swap with me.')).toBeVisible();
  await app.getField('Add a comment').scrollIntoViewIfNeeded();
  await captureScreen(app, 'processes-detail-comments');

  await app.pressButton('Back');
  await app.pressButton('Search processes');
  await app.page.getByRole('searchbox').fill('analyser');
  await captureScreen(app, 'processes-search');

  await app.pressButton(/Flue gas analyser/);
  await captureScreen(app, 'processes-detail');

  await app.pressButton('Reject');
  await app.pressButton('Reject request');
  await captureScreen(app, 'processes-reject-invalid');
});

test('starting a process', async ({ app }) => {
  await openProcesses(app, demoLogins.member, 'Norfield');
  await app.pressButton('Start a process');
  await captureScreen(app, 'processes-start-sheet');

  await app.selectOption('Leave request');
  await captureScreen(app, 'processes-form');

  await app.pressButton('Close');
  await app.selectOption('Templates');
  await app.pressButton(/^Business trip/);
  await app.getField('Estimated cost').fill('about 900');
  await app.pressButton('Submit for approval');
  await captureScreen(app, 'processes-form-invalid');
});

test('editing a template', async ({ app }) => {
  await openProcesses(app, demoLogins.admin, 'Norfield');
  await app.selectOption('Templates');
  await captureScreen(app, 'processes-templates');

  await app.pressButton('Actions for IT access');
  await captureScreen(app, 'processes-template-menu');

  await app.pressButton('Edit');
  await captureScreen(app, 'processes-template-form');

  await app.pressButton(/^Access level/);
  await captureScreen(app, 'processes-template-field');

  await app.pressButton('Done');
  await app.pressButton(/^IT set-up/);
  await captureScreen(app, 'processes-template-step');

  await app.pressButton(/^Approver/);
  await captureScreen(app, 'processes-template-approver');
});

test('a domain without templates', async ({ app, company }) => {
  await openProcesses(app, company.admin);
  await app.selectOption('Mine');
  await captureScreen(app, 'processes-empty');

  await app.pressButton('Start a process');
  await captureScreen(app, 'processes-templates-empty');

  await app.pressButton('New template');
  await captureScreen(app, 'processes-template-presets');

  await app.selectOption('Blank template');
  await app.pressButton('Create template');
  await captureScreen(app, 'processes-template-invalid');
});

test('an approver who has left', async ({ app, company }) => {
  const { adminApi, processPath } = await startPurchaseRequest(company, {
    secondApprover: company.manager,
  });
  await adminApi.delete(`/members/${company.manager.userId}`);
  await adminApi.post(`${processPath}/approve`, { expectedStep: 1, comment: 'We need it.' });
  await openProcesses(app, company.admin);
  await app.selectOption('All');
  await app.pressButton(/^Purchase request/);
  await captureScreen(app, 'processes-approver-left');

  await app.pressButton('More actions');
  await captureScreen(app, 'processes-menu');

  await app.pressButton('Reassign this step');
  await captureScreen(app, 'processes-reassign-sheet');

  await app.selectOption(company.admin.displayName);
  await app.pressButton('Approve');
  await captureScreen(app, 'processes-approve-sheet');
});

test('offline, pending and rejected processes', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  const template = await createPurchaseTemplate(api, { name: LONG_NAME, fields: LONG_FIELDS });
  await openProcesses(app, company.member);
  await app.selectOption('Templates');
  await app.pressButton(/^Request for capital/);
  await app.goOffline();
  await app.pressButton(/^Which cost centre/);
  await captureScreen(app, 'processes-choice-sheet');

  await app.selectOption('Field service');
  await app.selectOption('Yes');
  await captureScreen(app, 'processes-form-long-names');

  await app.pressButton('Submit for approval');
  await captureScreen(app, 'processes-offline');

  await api.patch(`/process-templates/${template.id}`, { isArchived: true });
  await app.goOnline();
  await expect(app.getButton('Review')).toBeVisible();
  await captureScreen(app, 'processes-detail-rejected');

  await app.pressButton('Back');
  await app.selectOption('Mine');
  await expect(app.getButton(/Not sent$/)).toBeVisible();
  await captureScreen(app, 'processes-rejected');
});
