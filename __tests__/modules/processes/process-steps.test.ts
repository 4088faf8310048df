import '../../../src/i18n';
import { buildStepTimeline } from '../../../src/modules/processes/process-steps';
import { buildProcess } from '../../factories/processes';

const NOW = new Date(2027, 0, 6, 12);
const NAMES = { anna: 'Anna Berg', jon: 'Jon Lindqvist' };
const ENTRY = {
  step: 1,
  actorId: 'anna',
  comment: null,
  approverId: null,
  createdAt: NOW.toISOString(),
};

function buildTimeline(fields) {
  const directory = { getMemberName: (userId) => NAMES[userId], findMember: () => undefined };
  return buildStepTimeline(buildProcess(fields), { directory, userId: 'maya', now: NOW });
}

it('says how long the current step has waited', () => {
  const [entry] = buildTimeline({
    waitingSince: new Date(2027, 0, 4, 9).toISOString(),
    permissions: { canDecide: true },
  });

  expect(entry).toMatchObject({ state: 'current', caption: 'Waiting for you · 2 days' });
});

it('ends at a rejection, with its reason', () => {
  const history = [{ ...ENTRY, type: 'rejected', comment: 'Over budget' }];

  expect(buildTimeline({ status: 'rejected', waitingSince: null, history })).toMatchObject([
    { state: 'rejected', caption: 'Rejected by Anna Berg · 12:00', quote: 'Over budget' },
    { state: 'upcoming', caption: 'Not reached' },
  ]);
});

it('keeps a reassignment on its step after the decision', () => {
  const history = [
    { ...ENTRY, type: 'reassigned', approverId: 'jon' },
    { ...ENTRY, type: 'approved', actorId: 'jon' },
  ];

  const [entry] = buildTimeline({ currentStep: 2, history });

  expect(entry.caption).toBe(
    'Reassigned to Jon Lindqvist by Anna Berg · 12:00\nApproved by Jon Lindqvist · 12:00',
  );
});

it('names an admin once who reassigned a step to themselves', () => {
  const [entry] = buildTimeline({
    history: [{ ...ENTRY, type: 'reassigned', approverId: 'anna' }],
  });

  expect(entry.caption).toContain('Taken over by Anna Berg · 12:00');
});
