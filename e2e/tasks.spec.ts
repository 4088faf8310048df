import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { expect, test } from './support/fixtures';

test('Acceptance 2: Overdue task', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  await app.openHome(company.member);

  await app.pressButton('New task');
  await app.getField('Title').fill('Send report');
  await app.pressButton(/^Due/);
  await app.pressButton('Pick a date and time');
  await app.pickDate(lightFormat(subDays(new Date(), 1), "yyyy-MM-dd'T'17:00"));
  await app.pressButton('Create task');
  await expect(app.getButton(/^Send report/)).toBeVisible();

  await app.selectOption('Overdue');
  await app.getByRole('checkbox', 'Complete Send report').click();

  await expect(app.getText('Nothing is overdue')).toBeVisible();
  await expect
    .poll(() => api.get('/tasks'))
    .toMatchObject({ items: [{ completedAt: expect.any(String) }] });
});

test('a task is taken, worked on, commented on and deleted', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  const task = await api.post('/tasks', { title: 'Inspect boiler' });
  await app.openHome(company.manager);
  await app.selectOption('Team');
  await app.pressButton(/^Inspect boiler/);

  await app.pressButton('Assign to me');
  await app.pressButton(/^Status/);
  await app.selectOption('In progress');
  await app.pressButton('Add an item');
  await app.getField('Item').fill('Test the valve');
  await app.pressButton('Done');
  await app.getByRole('checkbox', 'Test the valve').click();
  await app.getField('Add a comment').fill('Valve is fine');
  await app.pressButton('Send');
  await expect
    .poll(() => api.get(`/tasks/${task.id}`))
    .toMatchObject({
      assigneeId: company.manager.userId,
      status: 'in_progress',
      checklist: [{ done: true }],
      commentCount: 1,
    });

  await app.runMenuAction('Delete');
  await app.answerConfirmation('Delete');
  await expect.poll(() => api.get('/tasks')).toMatchObject({ items: [] });
});

test('a swipe completes a task', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  await api.post('/tasks', { title: 'Order filters', assigneeId: company.member.userId });
  await app.openHome(company.member);
  const { x, y } = await app.getText('Order filters').boundingBox();

  await app.page.mouse.move(x + 10, y + 5);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 200, y + 5, { steps: 12 });
  await app.page.mouse.up();

  await expect(app.getText('Nothing on your list')).toBeVisible();
});

test('scrolling loads the next page', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  await Promise.all(
    Array.from({ length: 55 }, (_, index) =>
      api.post('/tasks', { title: `Task ${index}`, assigneeId: company.member.userId }),
    ),
  );
  await app.openHome(company.member);
  await app.selectOption('Team, 50\\+');

  await expect(async () => {
    await app.page.mouse.move(195, 500);
    await app.page.mouse.wheel(0, 4000);
    await expect(app.getByRole('radio', 'Team, 55')).toBeVisible({ timeout: 1000 });
  }).toPass();
});
