import { expect, test } from './support/fixtures';

async function signOutFromPicker(app) {
  await app.pressButton('Sign out');
  await app.answerConfirmation('Sign out');
  await expect(app.getField('Work e-mail')).toBeVisible();
}

test("signing out deletes the account's data from the phone", async ({ app, company }) => {
  await app.signIn(company.member);
  await expect(app.getText(company.name)).toBeVisible();

  await signOutFromPicker(app);

  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    company.member.userId,
  );
});

test('a sign-out made offline reaches the server on reconnect', async ({ app, company }) => {
  await app.signIn(company.member);
  await expect(app.getText(company.name)).toBeVisible();
  await app.goOffline();
  await signOutFromPicker(app);

  const response = app.page.waitForResponse('**/auth/logout');
  await app.goOnline();

  expect((await response).status()).toBe(204);
});

test("an expired session's write waits for its own user", async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  await app.openHome(company.member);
  await app.goOffline();
  await app.pressButton('New task');
  await app.getField('Title').fill('Queued by the member');
  await app.pressButton('Create task');
  await app.revokeSession();
  await app.goOnline();

  await app.submitSignIn(company.manager);
  await signOutFromPicker(app);
  expect((await api.get('/tasks')).items).toEqual([]);

  await app.submitSignIn(company.member);
  await expect
    .poll(() => api.get('/tasks'))
    .toMatchObject({ items: [{ creatorId: company.member.userId }] });
});
