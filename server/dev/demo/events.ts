import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { CalendarEvent, type EventRow } from '../../src/database/models/calendar-event.js';
import {
  ATTENDEE_RESPONSES,
  EventAttendee,
  type AttendeeResponse,
} from '../../src/database/models/event-attendee.js';
import type { DemoCompany, PersonKey } from './company.js';
import { getRelativeInstant } from './dates.js';

type DemoTimes = Pick<EventRow, 'startAt' | 'endAt'> & Partial<EventRow>;

interface DemoEvent extends Partial<Record<AttendeeResponse, PersonKey[]>> {
  title: string;
  times: DemoTimes;
  creator: PersonKey;
  location?: string;
  team?: keyof DemoCompany['teamIds'];
  reminderMin?: number;
}

const STAND_UP_DAY_OFFSETS = [-15, -10, -5, 0, 5, 10, 15, 20, 25];

/** An `endTime` before `startTime` is on the next day. */
function buildTimes(dayOffset: number, startTime: string, endTime: string): DemoTimes {
  const endAt = getRelativeInstant(dayOffset, endTime);
  return {
    startAt: getRelativeInstant(dayOffset, startTime),
    endAt: endTime < startTime ? addDays(endAt, 1) : endAt,
  };
}

function buildAllDayTimes(firstDayOffset: number, lastDayOffset = firstDayOffset): DemoTimes {
  const startAt = getRelativeInstant(firstDayOffset, '00:00');
  const lastDay = getRelativeInstant(lastDayOffset, '00:00');
  return {
    allDay: true,
    startAt,
    endAt: addDays(lastDay, 1),
    startDate: lightFormat(startAt, 'yyyy-MM-dd'),
    endDate: lightFormat(lastDay, 'yyyy-MM-dd'),
  };
}

const NORFIELD_EVENTS: DemoEvent[] = [
  ...STAND_UP_DAY_OFFSETS.map((dayOffset): DemoEvent => ({
    title: 'Field team stand-up',
    times: buildTimes(dayOffset, '08:30', '08:45'),
    creator: 'maya',
    location: 'Depot',
    team: 'field',
    accepted: ['maya', 'jon', 'priya', 'tomas', 'ewa', 'anna'],
  })),
  {
    title: 'Supplier review',
    times: buildTimes(0, '13:00', '14:00'),
    creator: 'anna',
    location: 'Meeting room 2',
    reminderMin: 15,
    accepted: ['anna', 'priya'],
    pending: ['maya', 'liam'],
    declined: ['sofia'],
  },
  {
    title: 'Parts delivery',
    times: buildTimes(0, '13:30', '15:00'),
    creator: 'jon',
    location: 'Depot',
    team: 'field',
    accepted: ['jon'],
  },
  {
    title: 'First-aid refresher',
    times: buildTimes(0, '16:30', '17:30'),
    creator: 'priya',
    location: 'Training room',
    team: 'field',
  },
  { title: 'Ewa on leave', times: buildAllDayTimes(-1, 1), creator: 'ewa', team: 'field' },
  {
    title: 'Quarterly planning',
    times: buildTimes(-4, '10:00', '12:00'),
    creator: 'anna',
    location: 'Boardroom',
    accepted: ['anna', 'maya', 'priya'],
  },
  {
    title: 'Survey at Pine Bakery',
    times: buildTimes(2, '14:00', '15:30'),
    creator: 'maya',
    location: '12 Mill Lane',
    reminderMin: 60,
    accepted: ['maya'],
    pending: ['jon'],
  },
  {
    title: 'Budget sign-off',
    times: buildTimes(3, '09:30', '10:30'),
    creator: 'priya',
    team: 'office',
    accepted: ['priya'],
    pending: ['anna'],
    declined: ['maya'],
  },
  {
    title: 'Overnight shutdown at Harbour House',
    times: buildTimes(5, '22:00', '02:00'),
    creator: 'jon',
    location: 'Harbour House plant room',
    team: 'field',
    reminderMin: 60,
    accepted: ['jon', 'tomas'],
  },
  {
    title: 'Heating trade fair',
    times: buildAllDayTimes(10, 12),
    creator: 'anna',
    location: 'Exhibition Centre, hall 4',
    reminderMin: 1440,
    accepted: ['anna', 'maya'],
    pending: ['jon'],
  },
  {
    title: 'Company update',
    times: buildTimes(18, '15:00', '16:00'),
    creator: 'anna',
    location: 'Canteen',
    accepted: ['anna', 'priya', 'kenji', 'liam'],
    pending: ['maya', 'jon', 'tomas', 'ewa', 'sofia'],
  },
];

const BRIGHTWELL_EVENT: DemoEvent = {
  title: 'Route planning',
  times: buildTimes(1, '10:00', '11:00'),
  creator: 'omar',
  location: 'Dispatch office',
  team: 'dispatch',
  accepted: ['omar', 'grace'],
  pending: ['maya'],
};

async function insertEvent(
  { userIds, teamIds }: DemoCompany,
  domainId: string,
  demoEvent: DemoEvent,
): Promise<void> {
  const { title, times, creator, location, team, reminderMin } = demoEvent;
  const { id: eventId } = await CalendarEvent.create({
    ...times,
    domainId,
    title,
    location,
    reminderMin,
    creatorId: userIds[creator],
    teamId: team && teamIds[team],
  });
  await EventAttendee.bulkCreate(
    ATTENDEE_RESPONSES.flatMap((response) =>
      (demoEvent[response] ?? []).map((person) => ({ eventId, userId: userIds[person], response })),
    ),
  );
}

export async function seedEvents(company: DemoCompany): Promise<void> {
  for (const demoEvent of NORFIELD_EVENTS) {
    await insertEvent(company, company.norfieldId, demoEvent);
  }
  await insertEvent(company, company.brightwellId, BRIGHTWELL_EVENT);
}
