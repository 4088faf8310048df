import { createDocument, openFolder, uploadToOpenFolder } from './support/documents';
import { buildPdfFile, downloadFile } from './support/files';
import { expect, test } from './support/fixtures';

test('Acceptance 4: Document versioning', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  const folder = await api.post('/folders', { name: 'Site plans' });
  await app.openHome(company.member);
  await app.openModule('Documents');
  await openFolder(app, 'Site plans');

  await uploadToOpenFolder(app, await buildPdfFile('plan.pdf', 'First draft'));
  await expect(app.getButton('Actions for plan.pdf')).toBeVisible();
  await uploadToOpenFolder(app, await buildPdfFile('plan.pdf', 'Second draft'));

  await expect(app.getText('v2')).toBeVisible();
  expect((await api.get(`/documents?folderId=${folder.id}`)).items).toMatchObject([
    { name: 'plan.pdf', currentVersion: 2 },
  ]);
  await app.runMenuAction('Details and versions', 'Actions for plan.pdf');
  await expect(app.getButton(/^Version \d/)).toHaveText([/Version 2/, /Version 1/]);
});

test('a saved copy opens offline after a restart', async ({ app, company }) => {
  await createDocument(await company.connectAs(company.manager), 'manual.pdf');
  await app.openHome(company.member);
  await app.openModule('Documents');
  await app.runMenuAction('Save offline', 'Actions for manual.pdf');
  await expect(app.getButton(/^manual\.pdf.*Saved offline/)).toBeVisible();

  await app.goOffline();
  await app.launchApp();
  await app.openModule('Documents');
  await app.pressButton('Offline downloads');
  await app.pressButton(/^manual\.pdf/);

  await expect(app.page.getByTitle('manual.pdf')).toBeVisible();
});

test('a file added to an offline folder arrives intact', async ({ app, company }) => {
  const api = await company.connectAs(company.manager);
  const file = await buildPdfFile('Übergabe 図面 #1 (100%).pdf');
  await app.openHome(company.member);
  await app.openModule('Documents');
  await expect(app.getText('No documents yet')).toBeVisible();
  await app.goOffline();
  await app.runMenuAction('New folder', 'Add files or a folder');
  await app.getField('Name').fill('Handover');
  await app.pressButton('Create folder');
  await openFolder(app, 'Handover');
  await uploadToOpenFolder(app, file);

  await app.goOnline();

  await expect(app.getButton(`Actions for ${file.name}`)).toBeVisible();
  const [folder] = (await api.get('/folders')).items;
  const [document] = (await api.get(`/documents?folderId=${folder.id}`)).items;
  expect(await downloadFile(api, document.storageKey)).toEqual(file.buffer);
});
