import { expect, test } from './support/fixtures';

// A 360×640 screen, less a 280 pt keyboard, which the browser doesn't show.
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 360 };

async function createTicket(company) {
  const api = await company.connectAs(company.manager);
  const ticket = await api.post('/tickets', { customerName: 'Pine Bakery', subject: 'Oven hood' });
  return { api, ticketPath: `/tickets/${ticket.id}` };
}

async function openTicket(app, company, filterLabel = 'Open') {
  await app.openHome(company.member);
  await app.openTab('Inbox');
  await app.selectOption(filterLabel);
  await app.pressButton(/^Pine Bakery/);
}

test('Acceptance 6: Ticket reopen', async ({ app, company }) => {
  const { api, ticketPath } = await createTicket(company);
  await api.patch(ticketPath, { status: 'resolved' });
  await openTicket(app, company, 'Resolved');

  await app.getField('Write a reply').fill('One more question');
  await app.pressButton('Send');

  await expect(app.getButton('Status, Open')).toBeVisible();
  await expect.poll(() => api.get(ticketPath)).toMatchObject({ status: 'open', resolvedAt: null });
});

test('a ticket is logged, answered and resolved offline', async ({ app, company }) => {
  const api = await company.connectAs(company.manager);
  await app.openHome(company.member);
  await app.openTab('Inbox');
  await app.goOffline();

  await app.pressButton('New ticket');
  await app.getField('Customer').fill('Pine Bakery');
  await app.getField('Subject').fill('Oven hood');
  await app.getField('Request').fill('They need a quote');
  await app.pressButton('Create ticket');
  await app.getField('Write a reply').fill('It costs 900');
  await app.pressButton('Send');
  await app.pressButton('Status, Open');
  await app.selectOption('Resolved');
  await app.goOnline();

  await expect(app.getText('#1 · Phone')).toBeVisible();
  await expect(app.getText(/^You changed the status to Resolved/)).toBeVisible();
  const [ticket] = (await api.get('/tickets')).items;
  expect((await api.get(`/tickets/${ticket.id}/comments`)).items).toMatchObject([
    { activity: { status: 'resolved' } },
    { body: 'It costs 900', isFromCustomer: false },
    { body: 'They need a quote', isFromCustomer: true },
  ]);
});

test('a long thread opens at its newest entry and pages back to its first', async ({
  app,
  company,
}) => {
  const { api, ticketPath } = await createTicket(company);
  for (let number = 1; number <= 60; number++) {
    await api.post(`${ticketPath}/comments`, { body: `Message ${number}` });
  }

  await openTicket(app, company);

  await expect(app.getText('Message 60')).toBeInViewport();
  await expect(async () => {
    await app.page.mouse.move(195, 400);
    await app.page.mouse.wheel(0, -4000);
    await expect(app.getText('Message 1')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a six-line reply and Send fit above the keyboard of a small phone', async ({
  app,
  company,
}) => {
  await createTicket(company);
  await openTicket(app, company);
  await app.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await app.getField('Write a reply').fill('1\n2\n3\n4\n5\n6');

  await expect(app.getField('Write a reply')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Send')).toBeInViewport({ ratio: 1 });
});
