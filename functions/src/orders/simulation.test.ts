import fc from 'fast-check';
import { scenarioArbitrary } from './testing/simulation/commands';
import { Simulation } from './testing/simulation/Simulation';

const SEED = 20_931;
const SEQUENCE_COUNT = 10_000;
/** Guards against a generator that stops reaching a state, which would make the run vacuous. */
const MIN_SEQUENCES_PER_OUTCOME = 100;
const EXPECTED_OUTCOMES = [
  ...['draft', 'pending', 'approved', 'rejected', 'expired', 'sent'],
  ...['editedAfterSignature', 'approvedAfterEdit', 'approvedInSeveralSteps', 'retry'],
  ...['notFound', 'selfApproval', 'conflict', 'notEligible', 'warningNotAcknowledged'],
  ...['orderLocked', 'unsatisfiableCircuit', 'executionDatePassed'],
];

// Capturing Jest's 100 stack frames for each refusal would be the largest cost of the run.
Error.stackTraceLimit = 1;

test('10,000 random command sequences match the model, keep the invariants and reach every outcome', () => {
  const sequenceCounts = Object.fromEntries(EXPECTED_OUTCOMES.map(outcome => [outcome, 0]));

  fc.assert(
    fc.property(scenarioArbitrary, ({ circuits, commands }) => {
      const simulation = new Simulation(circuits);
      for (const command of commands) simulation.runCommand(command);
      for (const outcome of simulation.coverage) sequenceCounts[outcome] += 1;
    }),
    { seed: SEED, numRuns: SEQUENCE_COUNT },
  );

  const rareOutcomes = Object.entries(sequenceCounts).filter(
    ([, count]) => count < MIN_SEQUENCES_PER_OUTCOME,
  );
  expect(rareOutcomes).toEqual([]);
}, 180_000);
