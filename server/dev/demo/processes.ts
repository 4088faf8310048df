import { minutesInHour } from 'date-fns/constants';
import { Comment } from '../../src/database/models/comment.js';
import type { HistoryEntry, ProcessData } from '../../src/database/models/process-instance.js';
import type { ProcessTemplate } from '../../src/database/models/process-template.js';
import { parseAnswers } from '../../src/modules/processes/process-answers.js';
import {
  applyTransition,
  insertInstance,
} from '../../src/modules/processes/process-transitions.js';
import type { DemoCompany, PersonKey } from './company.js';
import { formatRelativeDate, getRelativeInstant, getWorkingInstant } from './dates.js';
import { insertDemoTemplates, type TemplateKey } from './process-templates.js';

interface DemoProcess {
  template: TemplateKey;
  starter: PersonKey;
  startDayOffset: number;
  data: ProcessData;
  /** One transition a day, from the day after the start. */
  transitions?: [type: HistoryEntry['type'], actor: PersonKey, comment?: string][];
  comments?: [author: PersonKey, body: string][];
}

const DEMO_PROCESSES: DemoProcess[] = [
  {
    template: 'purchase',
    starter: 'jon',
    startDayOffset: -3,
    data: { item: 'Flue gas analyser', cost: '1240.00', neededBy: formatRelativeDate(18) },
    transitions: [['approved', 'priya', 'The old one failed calibration.']],
  },
  {
    template: 'leave',
    starter: 'tomas',
    startDayOffset: -1,
    data: {
      type: 'Holiday',
      firstDay: formatRelativeDate(30),
      lastDay: formatRelativeDate(34),
      note: 'My sister is getting married in Porto. I will finish the Granary job before I go.',
    },
    comments: [
      ['maya', 'Who covers your on-call days that week?'],
      ['tomas', 'Ewa has agreed to swap with me.'],
    ],
  },
  {
    template: 'trip',
    starter: 'maya',
    startDayOffset: -2,
    data: {
      destination: 'Heating trade fair, Frankfurt',
      departure: formatRelativeDate(45),
      budget: '860',
      needsHotel: true,
      purpose: 'Compare heat pump suppliers before we renew the framework contract.',
    },
    transitions: [['approved', 'priya']],
    comments: [['anna', 'Is the fair ticket included in the estimate?']],
  },
  {
    template: 'access',
    starter: 'sofia',
    startDayOffset: -2,
    data: { system: 'Boiler monitoring portal', level: 'Read only' },
    transitions: [['approved', 'priya', 'She needs it to answer customer calls.']],
  },
  {
    template: 'purchase',
    starter: 'ewa',
    startDayOffset: -5,
    data: { item: 'Pipe press tool', cost: '689.90', reason: 'We hire one twice a month.' },
    transitions: [
      ['approved', 'priya'],
      ['approved', 'maya', 'It pays for itself by the summer.'],
    ],
  },
  {
    template: 'leave',
    starter: 'jon',
    startDayOffset: -12,
    data: { type: 'Holiday', firstDay: formatRelativeDate(58), lastDay: formatRelativeDate(62) },
    transitions: [
      ['approved', 'maya', 'Enjoy the snow.'],
      ['approved', 'anna'],
    ],
  },
  {
    template: 'purchase',
    starter: 'jon',
    startDayOffset: -20,
    data: { item: 'Thermal imaging camera', cost: '2150.00' },
    transitions: [
      ['approved', 'priya'],
      ['rejected', 'maya', 'The depot has one that you can book.'],
    ],
  },
  {
    template: 'access',
    starter: 'maya',
    startDayOffset: -16,
    data: { system: 'Supplier ordering portal', level: 'Edit' },
    transitions: [
      ['approved', 'anna'],
      ['approved', 'jon', 'Your invitation is in your mailbox.'],
    ],
  },
  {
    template: 'leave',
    starter: 'anna',
    startDayOffset: -9,
    data: { type: 'Unpaid', firstDay: formatRelativeDate(10), lastDay: formatRelativeDate(11) },
    transitions: [['cancelled', 'anna']],
  },
  {
    template: 'shiftSwap',
    starter: 'maya',
    startDayOffset: -1,
    data: { shift: 'Early shift', day: formatRelativeDate(6) },
  },
];

async function seedProcess(
  { userIds }: DemoCompany,
  template: ProcessTemplate,
  { starter, startDayOffset, data, transitions = [], comments = [] }: DemoProcess,
): Promise<void> {
  const instance = await insertInstance(template, {
    startedBy: userIds[starter],
    data: parseAnswers(template.fields, data),
    createdAt: getRelativeInstant(startDayOffset, '14:20'),
  });
  for (const [index, [type, actor, comment = null]] of transitions.entries()) {
    const createdAt = getRelativeInstant(startDayOffset + index + 1, '09:14').toISOString();
    await applyTransition(instance, { type, actorId: userIds[actor], comment, createdAt });
  }
  for (const [index, [author, body]] of comments.entries()) {
    await Comment.create({
      domainId: instance.domainId,
      parentType: 'process',
      parentId: instance.id,
      authorId: userIds[author],
      body,
      createdAt: getWorkingInstant((index - comments.length) * minutesInHour),
    });
  }
  await instance.update({ commentCount: comments.length });
}

export async function seedProcesses(company: DemoCompany): Promise<void> {
  const templates = await insertDemoTemplates(company);
  for (const demoProcess of DEMO_PROCESSES) {
    await seedProcess(company, templates[demoProcess.template], demoProcess);
  }
}
