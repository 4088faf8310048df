import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';
import { OutboxSimulation } from '../support/outbox-simulation';

const actions = constantFrom(
  'queueWrite',
  'queueWrite',
  'queueWrite',
  'launchApp',
  'signIn',
  'fireRetryTimeout',
);
const stepSequences = array(tuple(actions, nat(40)), { minLength: 5, maxLength: 30 });
const faultSequences = array(
  constantFrom('none', 'lostRequest', 'lostResponse', 'serverError', 'refusal', 'expiry'),
  { minLength: 3, maxLength: 20 },
);

function sortNumbers(numbers) {
  return [...numbers].sort((left, right) => left - right);
}

it('applies each write exactly once and in order, or flags it, in 1,000 fault sequences', async () => {
  const property = asyncProperty(stepSequences, faultSequences, async (steps, faults) => {
    const simulation = new OutboxSimulation(faults);

    await simulation.runSteps(steps);

    const { acknowledgedWrites, appliedWrites, outbox } = simulation;
    const flaggedWrites = outbox.getItems().map((item) => item.payload.data);
    const handledWrites = [...appliedWrites, ...flaggedWrites].filter((write) =>
      acknowledgedWrites.includes(write),
    );
    expect(appliedWrites).toEqual(sortNumbers(new Set(appliedWrites)));
    expect(sortNumbers(handledWrites)).toEqual(acknowledgedWrites);
  });

  await assert(property, { numRuns: 1000, seed: 20_270_109 });
});
