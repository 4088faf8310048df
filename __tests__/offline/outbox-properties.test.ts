import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { OutboxSimulation } from '../support/outbox-simulation';
import { FAULTS, SimulatedServer } from '../support/simulated-server';

const actions = constantFrom(
  'queueWrite',
  'queueWrite',
  'queueWrite',
  'restartApp',
  'signIn',
  'fireRetryTimeout',
);
const stepSequences = array(record({ action: actions, microtaskCount: nat(60) }), {
  minLength: 5,
  maxLength: 30,
});
const faultSequences = array(constantFrom(...FAULTS), { minLength: 3, maxLength: 20 });

function sortNumbers(numbers) {
  return [...numbers].sort((left, right) => left - right);
}

it('applies each write exactly once and in order, or flags it, in 1,000 fault sequences', async () => {
  const property = asyncProperty(stepSequences, faultSequences, async (steps, faults) => {
    const server = new SimulatedServer(faults);
    const simulation = new OutboxSimulation(server);

    await simulation.runSteps(steps);

    const { acknowledgedWrites, outbox } = simulation;
    const flaggedWrites = outbox.getItems().map((item) => item.payload.data.writeNumber);
    const handledWrites = [...server.appliedWrites, ...flaggedWrites].filter((write) =>
      acknowledgedWrites.includes(write),
    );
    expect(server.appliedWrites).toEqual(sortNumbers(new Set(server.appliedWrites)));
    expect(server.prematureWrites).toEqual([]);
    expect(sortNumbers(handledWrites)).toEqual(acknowledgedWrites);
  });

  await assert(property, { numRuns: 1000, seed: 20_270_109 });
});
