import { readFile } from 'node:fs/promises';
import { createClaim } from './support/claim-steps';
import { expect, test } from './support/fixtures';

test("a customer's call leads to a task, a visit, and a claim that is paid and exported", async ({
  app,
  company,
}) => {
  const adminApi = await company.connectAs(company.admin);
  await app.openHome(company.admin);

  await test.step('log the call', async () => {
    await app.openTab('Inbox');
    await app.pressButton('New ticket');
    await app.getField('Customer').fill('Café Müller');
    await app.getField('Subject').fill('No hot water');
    await app.pressButton('Create ticket');
  });

  await test.step('create a task and a visit', async () => {
    await app.runMenuAction('Create a task');
    await app.pressButton('Create task');
    await app.runMenuAction('Schedule a visit');
    await app.pressButton('Create event');
    await expect(app.getButton(/^Visit Café Müller.*Scheduled$/)).toBeVisible();
  });

  await test.step('complete the task', async () => {
    await createClaim(await company.connectAs(company.member), {
      description: 'Pump for Café Müller',
      isSubmitted: true,
    });
    await app.pressButton(/^No hot water.*To do$/);
    await app.runMenuAction('Complete');
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  await test.step("find the ticket by part of the customer's name", async () => {
    await app.pressButton('Search');
    await app.page.getByRole('searchbox').fill('mull');
    await app.pressButton(/^No hot water #1/);
    await expect(app.getText(/completed the task “No hot water”/)).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  await test.step('approve and pay the claim', async () => {
    await app.openModule('1 waiting for your approval');
    await app.pressButton('Approve');
    await app.pressButton('Approve claim');
    await app.pressButton('Back');
    await app.pressButton(/^Reimbursements/);
    await app.selectOption('To pay');
    await app.pressButton('Select all');
    await app.pressButton('Mark as paid');
    await app.answerConfirmation('Mark as paid');
    await expect.poll(() => adminApi.get('/claims')).toMatchObject({ items: [{ status: 'paid' }] });
  });

  await test.step('read it in the export', async () => {
    await app.pressButton('Export as CSV');
    await app.pressButton(/^From,/);
    await app.pickDate('2027-03-01');
    await app.pressButton(/^To,/);
    await app.pickDate('2027-03-31');
    const download = app.page.waitForEvent('download');
    await app.pressButton('Share CSV file');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '"Pump for Café Müller","42.80","EUR","paid"',
    );
  });
});
