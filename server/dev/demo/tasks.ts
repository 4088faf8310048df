import { randomUUID } from 'node:crypto';
import { minutesInHour } from 'date-fns/constants';
import { Comment } from '../../src/database/models/comment.js';
import { Task, type TaskPriority, type TaskStatus } from '../../src/database/models/task.js';
import { buildStatusFields } from '../../src/modules/tasks/task-status.js';
import { renderPdf } from '../render-files.js';
import type { DemoCompany, PersonKey } from './company.js';
import { getRelativeInstant, getWorkingInstant } from './dates.js';
import { seedFile } from './files.js';

interface DemoTask {
  title: string;
  assignee?: PersonKey;
  due?: [dayOffset: number, time: string];
  priority?: TaskPriority;
  status?: TaskStatus;
  description?: string;
  checklist?: [text: string, done: boolean][];
  comments?: [author: PersonKey, body: string][];
}

const NORFIELD_TASKS: DemoTask[] = [
  {
    title: 'Send quarterly service report',
    assignee: 'maya',
    due: [-1, '17:00'],
    priority: 'urgent',
  },
  {
    title: 'Inspect boiler at Harbour House',
    assignee: 'maya',
    due: [0, '11:00'],
    priority: 'high',
    status: 'in_progress',
    description: 'Annual check. The caretaker has the plant room key.',
    checklist: [
      ['Test the safety valve', true],
      ['Measure flue gases', true],
      ['Photograph the data plate', false],
    ],
    comments: [
      ['jon', 'The pressure gauge read low last year, so check it first.'],
      ['maya', 'Thanks. I have a spare in the van.'],
      ['priya', 'The customer wants the certificate by Friday.'],
    ],
  },
  { title: 'Order replacement filters', assignee: 'maya', due: [0, '15:30'] },
  { title: 'Call back Elm Street Dental', assignee: 'maya', due: [0, '16:00'] },
  { title: 'Renew van insurance', assignee: 'maya', due: [4, '12:00'], priority: 'high' },
  { title: "Plan next month's on-call rota", assignee: 'maya', due: [8, '17:00'], priority: 'low' },
  { title: 'Update safety handbook', assignee: 'maya', priority: 'low' },
  {
    title: 'Replace pump at Riverside School',
    assignee: 'jon',
    due: [-2, '14:00'],
    priority: 'high',
  },
  { title: 'Return hired scaffold tower', assignee: 'jon', due: [-1, '10:00'] },
  { title: 'Bleed radiators at Harbour House', assignee: 'jon', due: [0, '14:00'] },
  { title: 'Service heat pump at The Granary', assignee: 'jon', due: [2, '09:00'] },
  { title: 'Calibrate the flue gas analyser', assignee: 'tomas', due: [1, '09:30'] },
  { title: 'Restock van NF-318-LM', assignee: 'ewa', due: [3, '08:00'], priority: 'low' },
  {
    title: 'Prepare the Pine Bakery quote',
    assignee: 'priya',
    due: [1, '12:00'],
    priority: 'high',
  },
  { title: 'Chase invoice 2291', assignee: 'liam', due: [2, '11:00'] },
  { title: 'Book first-aid refresher', assignee: 'sofia', due: [5, '16:00'] },
  { title: 'Sign off the annual budget', assignee: 'anna', due: [1, '17:00'], priority: 'urgent' },
  { title: 'Interview apprentice candidates', assignee: 'anna', due: [6, '10:00'] },
  { title: 'Tidy the parts store', priority: 'low' },
  {
    title: 'Survey the old dairy site',
    assignee: 'tomas',
    due: [-3, '10:00'],
    status: 'cancelled',
  },
];

const BRIGHTWELL_TASKS: DemoTask[] = [
  { title: 'Check warehouse heating controls', assignee: 'maya', due: [2, '10:00'] },
  { title: 'Review the maintenance contract', assignee: 'anna', due: [7, '15:00'] },
  {
    title: 'Confirm weekend delivery slots',
    assignee: 'omar',
    due: [0, '13:00'],
    priority: 'high',
  },
];

const COMPLETED_JOBS: [assignee: PersonKey, job: string][] = [
  ['jon', 'Service boiler'],
  ['priya', 'Renew service contract'],
  ['maya', 'Review site safety'],
  ['tomas', 'Clean ventilation ducts'],
];
const CUSTOMER_SITES = [
  'Elm Street Dental',
  'Pine Bakery',
  'Riverside School',
  'Alder Kitchens',
  'The Granary',
  'Mill Lane Library',
  'Oak Court Hotel',
];

/** Spreads completed work over the past four weeks. */
function buildCompletedTasks(): DemoTask[] {
  return COMPLETED_JOBS.flatMap(([assignee, job], jobIndex) =>
    CUSTOMER_SITES.map((site, siteIndex): DemoTask => ({
      title: `${job} at ${site}`,
      assignee,
      due: [-1 - siteIndex * Math.min(jobIndex + 1, 3), '15:00'],
      status: 'done',
    })),
  );
}

async function seedTask(
  { userIds }: DemoCompany,
  domainId: string,
  creator: PersonKey,
  demoTask: DemoTask,
): Promise<void> {
  const {
    title,
    description,
    assignee,
    due,
    priority = 'normal',
    status = 'todo',
    checklist = [],
    comments = [],
  } = demoTask;
  const dueAt = due ? getRelativeInstant(...due) : null;
  const task = await Task.create({
    domainId,
    title,
    description,
    priority,
    dueAt,
    ...buildStatusFields(status, dueAt ?? new Date()),
    assigneeId: assignee ? userIds[assignee] : null,
    creatorId: userIds[creator],
    checklist: checklist.map(([text, done]) => ({ id: randomUUID(), text, done })),
    commentCount: comments.length,
    createdAt: getRelativeInstant(Math.min(due?.[0] ?? 0, 0) - 3, '09:00'),
  });
  await Comment.bulkCreate(
    comments.map(([author, body], index) => ({
      domainId,
      parentType: 'task' as const,
      parentId: task.id,
      authorId: userIds[author],
      body,
      createdAt: getWorkingInstant((index - comments.length) * minutesInHour),
    })),
  );
}

async function seedCertificate(company: DemoCompany): Promise<void> {
  const task = await Task.findOne({
    where: { title: 'Inspect boiler at Harbour House' },
    rejectOnEmpty: true,
  });
  const content = await renderPdf('Boiler safety certificate', [
    'Site: Harbour House, basement plant room',
    'Engineer: Jon Lindqvist',
    'Safety valve: passed',
    'Flue gases: within limits',
    'Pressure gauge: reads 0.2 bar low',
  ]);
  const file = await seedFile(
    company,
    { recordType: 'task', recordId: task.id },
    { name: 'certificate-last-year.pdf', content, uploader: 'jon' },
  );
  await task.update({
    attachments: [{ ...file, id: randomUUID(), uploadedBy: company.userIds.jon }],
  });
}

export async function seedTasks(company: DemoCompany): Promise<void> {
  for (const task of [...NORFIELD_TASKS, ...buildCompletedTasks()]) {
    await seedTask(company, company.norfieldId, 'anna', task);
  }
  for (const task of BRIGHTWELL_TASKS) {
    await seedTask(company, company.brightwellId, 'omar', task);
  }
  await seedCertificate(company);
}
