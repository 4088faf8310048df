import { Op } from 'sequelize';
import { CalendarEvent } from '../../src/database/models/calendar-event.js';
import { Task } from '../../src/database/models/task.js';
import { Ticket } from '../../src/database/models/ticket.js';
import type { DemoCompany } from './company.js';

const CUSTOMER_NAME = 'Pine Bakery';

export async function seedLinkedWork(company: DemoCompany): Promise<void> {
  const domainId = company.norfieldId;
  const { id: ticketId } = await Ticket.findOne({
    where: { domainId, customerName: CUSTOMER_NAME, status: 'open' },
    rejectOnEmpty: true,
  });
  const where = { domainId, title: { [Op.substring]: CUSTOMER_NAME } };
  await Task.update({ ticketId }, { where: { ...where, closedAt: null } });
  await CalendarEvent.update({ ticketId }, { where });
}
