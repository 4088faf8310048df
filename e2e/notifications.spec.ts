import { createApiClient } from './support/api';
import { expect, test } from './support/fixtures';

test('an assignment is listed under the bell, and opening it marks it read', async ({
  app,
  company,
}) => {
  const managerApi = await company.connectAs(company.manager);
  const memberApi = await company.connectAs(company.member);
  await managerApi.post('/tasks', { title: 'Replace pump', assigneeId: company.member.userId });
  await app.openHome(company.member);

  await app.pressButton('Notifications, 1 unread');
  await app.pressButton(/Max Keller assigned you this task/);

  await expect(app.getByRole('heading', 'Replace pump')).toBeVisible();
  await expect.poll(async () => (await memberApi.get('')).unreadCount).toBe(0);
});

test('a link opens its record in another domain from a cold start', async ({
  app,
  company,
  request,
}) => {
  const otherCompany = await (
    await request.post(`${process.env.E2E_FIXTURE_URL}/companies`)
  ).json();
  const api = await createApiClient(company.member, otherCompany.domainId);
  await request.post(`${process.env.E2E_API_URL}/domains/join`, {
    headers: { Authorization: `Bearer ${api.accessToken}` },
    data: { code: otherCompany.inviteCode },
  });
  const task = await api.post('/tasks', { title: 'Check heating' });
  await app.openHome(company.member);
  const previewUrl = app.page.url();

  await app.page.goto('about:blank');
  await app.page.goto(`${previewUrl}#worklane://domains/${task.domainId}/tasks/${task.id}`);

  await expect(app.getByRole('heading', 'Check heating')).toBeVisible();
});
