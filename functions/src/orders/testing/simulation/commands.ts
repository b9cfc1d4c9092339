import fc from 'fast-check';
import { A, B, C, D, FRENCH_IBAN, GERMAN_IBAN, PREPARER, type StepSpec } from '../ruleFixtures';

const USER_IDS = [PREPARER, A, B, C, D];
/** The first two fall in the first circuit's band, and the third in the second's. */
const AMOUNTS = ['10.00', '1000.00', '1000.01'];
const ORDER_IDS = ['order0', 'order1'];

/** The editable values of an order. `executionDay` counts days from the simulation's start. */
export interface OrderTerms {
  preparerId: string;
  amount: string;
  beneficiaryIban: string;
  reference: string;
  executionDay: number;
  isDraft: boolean;
  hasCriticalWarning: boolean;
}

/** Yields true in one case out of `denominator`. */
const createRareFlag = (denominator: number) => fc.nat(denominator - 1).map(value => value === 1);

const userId = fc.constantFrom(...USER_IDS);
const orderId = fc.constantFrom(...ORDER_IDS);

const steps = fc.array(
  fc
    .tuple(createRareFlag(3), fc.subarray(USER_IDS, { minLength: 2 }))
    .map(([isJoint, approverIds]): StepSpec => [isJoint ? 2 : 1, ...approverIds]),
  { minLength: 1, maxLength: 3 },
);

const terms = fc.record<OrderTerms>({
  preparerId: userId,
  amount: fc.constantFrom(...AMOUNTS),
  beneficiaryIban: fc.constantFrom(FRENCH_IBAN, GERMAN_IBAN),
  reference: fc.constantFrom('F-1', 'F-2', 'F-3'),
  executionDay: fc.nat(3),
  isDraft: createRareFlag(6),
  hasCriticalWarning: createRareFlag(3),
});

const termName = fc.constantFrom<keyof OrderTerms>(
  'reference',
  'isDraft',
  'executionDay',
  'amount',
  'beneficiaryIban',
  'preparerId',
  'hasCriticalWarning',
);

const defineCommand = <Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({ weight, arbitrary: fc.record(fields).map(values => ({ type, ...values })) });

const command = fc.oneof(
  defineCommand(12, 'decide', {
    // One order is a single decision, and two are a batch under one requestId.
    orderIds: fc.subarray(ORDER_IDS, { minLength: 1 }),
    userId,
    isRejection: createRareFlag(8),
    usesDisplayedSnapshot: createRareFlag(4),
    alteredField: fc.oneof(
      { weight: 11, arbitrary: fc.constant(null) },
      fc.constantFrom('amount', 'currency', 'beneficiaryIban'),
    ),
    omitsAcknowledgement: createRareFlag(4),
  }),
  defineCommand(2, 'retry', { requestIndex: fc.nat(20), isDecisionInverted: createRareFlag(4) }),
  // An existing order takes only `editedTerms` from `terms`: with none, the PUT is identical.
  defineCommand(5, 'put', { orderId, terms, editedTerms: fc.array(termName, { maxLength: 2 }) }),
  defineCommand(1, 'attach', { orderId }),
  defineCommand(1, 'display', { orderId }),
  defineCommand(2, 'markSent', { orderId }),
  defineCommand(2, 'advanceClock', { hourCount: fc.constantFrom(1, 12, 23, 24) }),
  defineCommand(2, 'runJob', {}),
  defineCommand(1, 'saveCircuit', { circuitIndex: fc.nat(1), steps }),
  defineCommand(1, 'toggleUser', { userId }),
);

export const scenarioArbitrary = fc.record({
  circuits: fc.tuple(steps, steps),
  commands: fc
    .tuple(terms, terms, fc.array(command, { maxLength: 40, size: 'max' }))
    .map(([firstTerms, secondTerms, commands]): Command[] => [
      { type: 'put', orderId: 'order0', terms: firstTerms, editedTerms: [] },
      { type: 'put', orderId: 'order1', terms: secondTerms, editedTerms: [] },
      ...commands,
    ]),
});

export type Command = typeof command extends fc.Arbitrary<infer Value> ? Value : never;
