import { createDocument, openFolder, uploadToOpenFolder } from '../support/documents';
import { buildPdfFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins, dismissSheet } from './capture';

const LONG_FOLDER_NAME = 'Riverside School refurbishment, phase two, mechanical and electrical';
const LONG_FILE_NAME =
  'Commissioning_certificate_for_the_plant_room_at_Riverside_School_signed.pdf';

async function openDemoDocuments(app) {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.openModule('Documents');
  await app.waitForContent();
}

test('folders and a document', async ({ app }) => {
  await openDemoDocuments(app);
  await captureScreen(app, 'documents-top-level');

  await openFolder(app, 'Operations');
  await openFolder(app, 'Site plans');
  await app.runMenuAction('Save offline', 'Actions for plan.pdf');
  await app.pressButton('Add files or a folder');
  await captureScreen(app, 'documents-add-sheet');
  await dismissSheet(app);
  await app.pressButton('Last updated');
  await captureScreen(app, 'documents-sort-sheet');
  await dismissSheet(app);
  await captureScreen(app, 'documents-folder');

  await app.pressButton('Actions for plan.pdf');
  await captureScreen(app, 'documents-menu');
  await app.pressButton('Details and versions');
  await expect(app.getButton(/^Version 1/)).toBeVisible();
  await captureScreen(app, 'documents-detail');

  await app.pressButton(/^Shared with/);
  await app.getByRole('checkbox', 'Office').click();
  await captureScreen(app, 'documents-share-sheet');
  await dismissSheet(app);

  await app.runMenuAction('Rename');
  await app.getField('Name').fill('Risk-assessment.pdf');
  await app.pressButton('Save');
  await captureScreen(app, 'documents-rename-invalid');
  await app.pressButton('Close');
  await app.answerConfirmation('Discard');

  await app.runMenuAction('Move');
  await captureScreen(app, 'documents-move');
});

test('search and shared files', async ({ app }) => {
  await openDemoDocuments(app);
  await app.pressButton('Search documents');
  await app.getByRole('searchbox', 'Search documents').fill('tender');
  await expect(app.getButton(/^Tenders/)).toBeVisible();
  await captureScreen(app, 'documents-search');

  await app.pressButton('Close search');
  await app.pressButton('Shared with my teams');
  await captureScreen(app, 'documents-shared');
  await app.runMenuAction('Details and versions', 'Actions for Price list.pdf');
  await captureScreen(app, 'documents-detail-shared');
});

test('empty states and the folder form', async ({ app, company }) => {
  await app.openHome(company.member);
  await app.openModule('Documents');
  await captureScreen(app, 'documents-empty');

  await app.pressButton('Offline downloads');
  await captureScreen(app, 'documents-downloads-empty');
  await app.pressButton('Browse documents');
  await app.runMenuAction('New folder', 'Add files or a folder');
  await app.pressButton('Create folder');
  await captureScreen(app, 'documents-folder-form-invalid');
});

test('long names, transfers and offline states', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  const folder = await api.post('/folders', { name: LONG_FOLDER_NAME });
  await createDocument(api, LONG_FILE_NAME, folder.id);
  await createDocument(api, 'manual.pdf', folder.id);
  await app.openHome(company.member);
  await app.openModule('Documents');
  await openFolder(app, LONG_FOLDER_NAME);
  await app.runMenuAction('Save offline', `Actions for ${LONG_FILE_NAME}`);
  await uploadToOpenFolder(app, await buildPdfFile(LONG_FILE_NAME));
  await expect(app.getText('Newer version available')).toBeVisible();

  await app.page.route('**/documents', (route) =>
    route.fulfill({ status: 422, json: { code: 'folder_unknown', message: 'Unknown folder' } }),
  );
  await uploadToOpenFolder(app, await buildPdfFile('quote.pdf'));
  await expect(app.getText('Not sent')).toBeVisible();
  await app.page.route(/\/files(\/|$)/, () => undefined);
  await uploadToOpenFolder(app, await buildPdfFile('survey.pdf'));
  await app.runMenuAction('Save offline', 'Actions for manual.pdf');
  await captureScreen(app, 'documents-transfers');

  await app.goOffline();
  await app.runMenuAction('Details and versions', `Actions for ${LONG_FILE_NAME}`);
  await app.pressButton('Upload new version');
  await app.pickFiles('Choose a file', [await buildPdfFile('scan.pdf')]);
  await captureScreen(app, 'documents-detail-offline');

  await app.pressButton('Back');
  await app.getByRole('link', 'Documents').click();
  await app.pressButton('Offline downloads');
  await captureScreen(app, 'documents-downloads');
});

test('managing a folder', async ({ app }) => {
  await openDemoDocuments(app);
  await openFolder(app, 'Policies');
  await app.pressButton('More actions');
  await captureScreen(app, 'documents-folder-menu');

  await app.pressButton('Move');
  await captureScreen(app, 'documents-folder-move');

  await app.pressButton('Close');
  await app.runMenuAction('Rename or change access');
  await app.pressButton(/^Open to/);
  await captureScreen(app, 'documents-folder-access-sheet');
});
