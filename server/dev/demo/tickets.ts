import { format } from 'date-fns/format';
import { executeStatement } from '../../src/database/connection.js';
import { Comment } from '../../src/database/models/comment.js';
import { Ticket, type TicketRow } from '../../src/database/models/ticket.js';
import type { CommentFields } from '../../src/modules/comments/comments.service.js';
import { buildStatusFields } from '../../src/modules/tickets/ticket-status.js';
import { getThreadParent } from '../../src/modules/tickets/ticket-thread.js';
import type { DemoCompany, PersonKey } from './company.js';
import { getRelativeInstant, getWorkingInstant, WORKDAY_MINUTES } from './dates.js';

const HOUR_MINUTES = 60;
const SURVEY_WEEKDAY = format(getRelativeInstant(2, '14:00'), 'EEEE');

interface DemoTicket extends Pick<
  TicketRow,
  'number' | 'customerName' | 'subject' | 'channel' | 'status'
> {
  customerContact?: string;
  /** Counts working hours only. */
  ageMinutes: number;
  creator: PersonKey;
  assignee?: PersonKey;
  request: string;
  messages?: [author: PersonKey, kind: 'reply' | 'note' | 'customer', body: string][];
}

type DemoEntry = CommentFields & { authorId: string };

const NORFIELD_TICKETS: DemoTicket[] = [
  {
    number: 150,
    customerName: 'Elm Street Dental',
    customerContact: '020 7946 0321',
    subject: 'No hot water in surgery 2',
    channel: 'phone',
    status: 'new',
    ageMinutes: 12,
    creator: 'sofia',
    request: 'The tap in surgery 2 has run cold since they opened. The other rooms are fine.',
  },
  {
    number: 149,
    customerName: 'Harbour House',
    customerContact: 'caretaker@harbourhouse.example',
    subject: 'Radiators cold on third floor',
    channel: 'email',
    status: 'new',
    ageMinutes: 70,
    creator: 'liam',
    request: 'Three flats on the third floor have no heating. Could someone come this week?',
  },
  {
    number: 148,
    customerName: 'Pine Bakery',
    customerContact: '07700 900148',
    subject: 'Quote for oven extraction',
    channel: 'phone',
    status: 'open',
    ageMinutes: 3 * HOUR_MINUTES,
    creator: 'jon',
    assignee: 'maya',
    request:
      'They need a quote for a new extraction hood over two deck ovens, fitted within two months.',
    messages: [
      ['jon', 'note', 'The ceiling is only 2.4 m. Check the duct run before you price it.'],
      [
        'maya',
        'reply',
        `We can survey on ${SURVEY_WEEKDAY} at 14:00 and send the quote the next day.`,
      ],
    ],
  },
  {
    number: 147,
    customerName: 'Riverside School',
    customerContact: 'office@riverside.example, 07700 900147',
    subject: 'Thermostat keeps resetting',
    channel: 'email',
    status: 'waiting',
    ageMinutes: WORKDAY_MINUTES + 3 * HOUR_MINUTES,
    creator: 'sofia',
    assignee: 'jon',
    request: 'The hall thermostat goes back to 16 °C every night, so the mornings are cold.',
    messages: [
      ['jon', 'reply', 'Does its clock show the right time in the morning?'],
      ['sofia', 'customer', 'No, it flashes 00:00. The cleaners switch the hall off at the mains.'],
      ['maya', 'note', 'That sounds like the backup battery. It is still under warranty.'],
      [
        'jon',
        'reply',
        'Please send a photo of the label inside the cover, and I will bring the right battery.',
      ],
    ],
  },
  {
    number: 146,
    customerName: 'Alder Kitchens',
    customerContact: 'accounts@alder.example',
    subject: 'Invoice 2291 has the old address',
    channel: 'email',
    status: 'open',
    ageMinutes: 2 * WORKDAY_MINUTES,
    creator: 'liam',
    assignee: 'anna',
    request: 'We have moved to 14 Foundry Road. Please reissue the invoice so that we can pay it.',
    messages: [['anna', 'reply', 'Sorry about that. A corrected invoice will follow this week.']],
  },
  {
    number: 145,
    customerName: 'The Granary',
    customerContact: '07700 900145',
    subject: 'Move the service visit',
    channel: 'phone',
    status: 'waiting',
    ageMinutes: 4 * WORKDAY_MINUTES,
    creator: 'kenji',
    assignee: 'maya',
    request: 'They have a wedding on the day of the heat pump service and would like another date.',
    messages: [
      ['maya', 'reply', 'We could come on Tuesday or Thursday at 09:00. Which suits you?'],
    ],
  },
  {
    number: 144,
    customerName: 'Mill Lane Library',
    customerContact: '020 7946 0144',
    subject: 'Dripping valve in the reading room',
    channel: 'phone',
    status: 'resolved',
    ageMinutes: 6 * WORKDAY_MINUTES,
    creator: 'sofia',
    assignee: 'jon',
    request: 'A radiator valve is dripping next to the local history shelves.',
    messages: [
      ['jon', 'reply', 'I have replaced the valve and checked the others in the room.'],
      ['jon', 'customer', 'All dry this morning. Thank you for coming so quickly.'],
    ],
  },
  {
    number: 143,
    customerName: 'Oak Court Hotel',
    subject: 'Copy of the gas certificate',
    channel: 'walk_in',
    status: 'closed',
    ageMinutes: 12 * WORKDAY_MINUTES,
    creator: 'anna',
    assignee: 'anna',
    request: 'The manager came in for a copy of the gas certificate for their insurer.',
    messages: [['anna', 'note', 'Printed and handed over at the desk.']],
  },
];

const BRIGHTWELL_TICKETS: DemoTicket[] = [
  {
    number: 31,
    customerName: 'Corner Pantry',
    customerContact: '07700 900031',
    subject: 'One pallet missing from the delivery',
    channel: 'phone',
    status: 'open',
    ageMinutes: 5 * HOUR_MINUTES,
    creator: 'grace',
    assignee: 'omar',
    request: 'The delivery note lists four pallets, and three arrived.',
  },
];

function buildThread({ userIds }: DemoCompany, demoTicket: DemoTicket): DemoEntry[] {
  const { creator, assignee, status, request, messages = [] } = demoTicket;
  const entries: DemoEntry[] = [
    { authorId: userIds[creator], body: request, isFromCustomer: true },
  ];
  if (assignee) {
    const activity = { kind: 'assignee_changed', assigneeId: userIds[assignee] } as const;
    entries.push({ authorId: userIds[creator], body: '', activity });
  }
  for (const [author, kind, body] of messages) {
    entries.push({
      authorId: userIds[author],
      body,
      internal: kind === 'note',
      isFromCustomer: kind === 'customer',
    });
  }
  if (status !== 'new' && status !== 'open') {
    const activity = { kind: 'status_changed', status } as const;
    entries.push({ authorId: userIds[assignee ?? creator], body: '', activity });
  }
  return entries;
}

async function seedTicket(
  company: DemoCompany,
  domainId: string,
  demoTicket: DemoTicket,
): Promise<void> {
  const { number, customerName, customerContact, subject, channel, ageMinutes } = demoTicket;
  const entries = buildThread(company, demoTicket);
  // The entries are spread evenly over the ticket's age.
  const getEntryInstant = (index: number): Date =>
    getWorkingInstant(-ageMinutes * (1 - index / entries.length));

  const ticket = await Ticket.create({
    domainId,
    number,
    customerName,
    customerContact,
    subject,
    channel,
    ...buildStatusFields(demoTicket.status, getEntryInstant(entries.length - 1)),
    creatorId: company.userIds[demoTicket.creator],
    assigneeId: demoTicket.assignee && company.userIds[demoTicket.assignee],
    createdAt: getEntryInstant(0),
  });
  await Comment.bulkCreate(
    entries.map((entry, index) => ({
      ...entry,
      ...getThreadParent(ticket),
      domainId,
      createdAt: getEntryInstant(index),
    })),
  );
}

/** Makes new tickets continue after the highest number that was inserted directly. */
export function seedTicketCounter(domainId: string): Promise<void> {
  return executeStatement(
    `INSERT INTO ticket_counters (domain_id, last_number)
     SELECT domain_id, max(number) FROM tickets WHERE domain_id = $domainId GROUP BY domain_id`,
    { domainId },
  );
}

async function seedInbox(
  company: DemoCompany,
  domainId: string,
  demoTickets: DemoTicket[],
): Promise<void> {
  for (const demoTicket of demoTickets) {
    await seedTicket(company, domainId, demoTicket);
  }
  await seedTicketCounter(domainId);
}

export async function seedTickets(company: DemoCompany): Promise<void> {
  await seedInbox(company, company.norfieldId, NORFIELD_TICKETS);
  await seedInbox(company, company.brightwellId, BRIGHTWELL_TICKETS);
}
