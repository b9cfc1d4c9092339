import type { Circuit, CircuitInput } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { saveIfChanged } from '../firestore/saveIfChanged';
import { ApiError } from '../http/ApiError';
import { removeUnlistedApprovers } from '../orders/syncApprovers';
import { readOrganisation } from '../organisations/readOrganisation';
import { findOverlappingCircuit } from './amountBands';
import { getCircuits, MAX_CIRCUITS, readApprovers, readCircuits } from './circuitStore';

function assertNoOverlap(circuits: Circuit[], circuit: Circuit): void {
  const other = findOverlappingCircuit(circuits, circuit);
  if (!other) return;
  const describeBand = ({ amountMin, amountMax }: Circuit): string =>
    `amountMin ${amountMin} to amountMax ${amountMax}`;
  throw new ApiError(
    'circuitOverlap',
    `${describeBand(circuit)} overlaps ${describeBand(other)} of circuit ${other.id}`,
  );
}

export async function saveCircuit(
  context: RequestContext,
  { orgId, id }: Pick<Circuit, 'orgId' | 'id'>,
  { currency, ...input }: CircuitInput,
): Promise<Circuit> {
  const { firestore } = context;
  await readOrganisation(firestore, orgId);
  const steps = input.steps
    .map(step => ({ ...step, approverIds: [...new Set(step.approverIds)] }))
    .sort((left, right) => left.order - right.order);

  const savedCircuit = await firestore.runTransaction(async transaction => {
    const [snapshot, circuits] = await Promise.all([
      transaction.get(getCircuits(firestore, orgId).doc(id)),
      readCircuits(firestore, transaction, orgId),
    ]);
    if (!snapshot.exists && circuits.length >= MAX_CIRCUITS) {
      throw new ApiError('conflict', `organisation ${orgId} already has ${MAX_CIRCUITS} circuits`);
    }
    const circuit: Circuit = {
      ...input,
      id,
      orgId,
      steps,
      currency: currency === undefined ? (snapshot.data()?.currency ?? null) : currency,
    };
    await readApprovers(firestore, transaction, circuit);
    assertNoOverlap(circuits, circuit);
    saveIfChanged(context, transaction, snapshot, circuit, {
      entityName: 'circuit',
      orgId,
      userId: null,
      details: circuit,
    });
    return circuit;
  });
  // Runs for an unchanged circuit too, so that repeating an interrupted request completes it.
  await removeUnlistedApprovers(context, savedCircuit);
  return savedCircuit;
}
