import { buildPhotoFile } from './support/files';
import { expect, test } from './support/fixtures';

test('a profile edited offline reaches colleagues after a restart', async ({ app, company }) => {
  const colleagueApi = await company.connectAs(company.manager);
  await app.openHome(company.member);
  await app.openModule('Settings');
  await app.goOffline();

  await app.pressButton(/^Name/);
  await app.getField('Name').fill('Mia Nováková');
  await app.pressButton('Save');
  await app.pressButton(/^Presence/);
  await app.selectOption('Away');
  await app.pressButton('Change profile photo');
  await app.pickFiles('Choose from photos', [await buildPhotoFile()]);
  await expect(app.getText('3 unsent')).toBeVisible();
  await app.launchApp();
  await app.goOnline();

  await expect
    .poll(() => colleagueApi.get(`/members/${company.member.userId}`))
    .toMatchObject({ displayName: 'Mia Nováková', presence: 'away', photoKey: expect.any(String) });
});
