import { expect, test } from '../support/fixtures';
import { captureScreen, demoLogins } from './capture';

const LONG_TICKET = {
  customerName: 'The Worshipful Company of Plumbers and Heating Engineers of North Norfield',
  customerContact: 'facilities.management.office@worshipful-plumbers.example, +44 (0)20 7946 0000',
  subject:
    'The corroded expansion vessel and both isolation valves in the basement plant room are leaking again',
};

test('inbox and thread', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.openTab('Inbox');
  await captureScreen(app, 'tickets-open');

  await app.pressButton('Find a ticket');
  await app.page.getByRole('searchbox').fill('#14');
  await expect(app.getButton(/^Oak Court Hotel/)).toBeVisible();
  await captureScreen(app, 'tickets-search');

  await app.pressButton(/^Oak Court Hotel/);
  await app.waitForContent();
  await captureScreen(app, 'tickets-closed');

  await app.pressButton('Back');
  await app.pressButton(/^Pine Bakery/);
  await captureScreen(app, 'tickets-thread');

  await app.selectOption('Internal note');
  await app.getField('Write a note for the team').fill('Ask Priya for the price list.');
  await captureScreen(app, 'tickets-note');

  await app.pressButton(/^Status/);
  await captureScreen(app, 'tickets-status-sheet');

  await app.selectOption('Open');
  await app.pressButton('More actions');
  await captureScreen(app, 'tickets-menu');

  await app.pressButton('Edit details');
  await captureScreen(app, 'tickets-edit');
});

test('ticket form', async ({ app, company }) => {
  await app.openHome(company.member);
  await app.openTab('Inbox');
  await captureScreen(app, 'tickets-empty');

  await app.pressButton('New ticket');
  await app.pressButton('Create ticket');
  await captureScreen(app, 'tickets-form-invalid');

  await app.getField('Customer').fill('Pine Bakery');
  await app.getField('Subject').fill('Quote for oven extraction');
  await app.pressButton('Create ticket');
  await expect(app.getText(/^No messages yet/)).toBeVisible();
  await captureScreen(app, 'tickets-thread-empty');

  await app.pressButton(/^Assignee/);
  await captureScreen(app, 'tickets-assignee-sheet');
});

test('pending and rejected replies, with long names', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  const ticket = await api.post('/tickets', {
    ...LONG_TICKET,
    firstComment: { body: 'There is water on the floor.' },
  });
  await app.openHome(company.member);
  await app.openTab('Inbox');
  await app.pressButton(/^The Worshipful/);
  await app.waitForContent();
  await app.goOffline();
  await app.getField('Write a reply').fill('Please close the stopcock. We are on our way.');
  await app.pressButton('Send');
  await captureScreen(app, 'tickets-pending');

  await app.pressButton('Back');
  await captureScreen(app, 'tickets-offline');

  await api.patch(`/tickets/${ticket.id}`, { status: 'closed' });
  await app.pressButton(/^The Worshipful/);
  await app.goOnline();
  await expect(app.getButton('Review')).toBeVisible();
  await captureScreen(app, 'tickets-rejected');

  await app.pressButton('Review');
  await app.pressButton('Edit');
  await captureScreen(app, 'tickets-rejected-edit');
});

test('linked work', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  const ticket = await api.post('/tickets', LONG_TICKET);
  await api.post('/tasks', { title: 'Order the valves', ticketId: ticket.id });
  await app.openHome(company.manager);
  await app.openTab('Inbox');
  await app.pressButton(/^The Worshipful/);
  await expect(app.getButton(/^Order the valves/)).toBeVisible();
  await app.goOffline();
  await app.runMenuAction('Schedule a visit');
  await captureScreen(app, 'tickets-visit-form');

  await app.pressButton('Create event');
  await captureScreen(app, 'tickets-linked-work');

  await app.pressButton(/^Order the valves/);
  await captureScreen(app, 'tickets-linked-task');
});
