import { listApproverIds, type Circuit } from '@paraphe/schema';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getCollection, getOrganisations, getUsers } from '../firestore/collections';
import type { UserRecord } from '../firestore/records';
import { requireMember } from '../organisations/readMember';

export const MAX_CIRCUITS = 200;

export function getCircuits(firestore: Firestore, orgId: string): CollectionReference<Circuit> {
  return getCollection(getOrganisations(firestore).doc(orgId), 'circuits');
}

export async function readCircuits(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string,
): Promise<Circuit[]> {
  const { docs } = await transaction.get(getCircuits(firestore, orgId).limit(MAX_CIRCUITS));
  return docs.map(document => document.data());
}

/** Throws notFound when the circuit lists someone who is not a user of its organisation. */
export async function readApprovers(
  firestore: Firestore,
  transaction: Transaction,
  circuit: Circuit,
): Promise<UserRecord[]> {
  const references = listApproverIds(circuit).map(userId => getUsers(firestore).doc(userId));
  const snapshots = await transaction.getAll(...references);
  return snapshots.map(snapshot => requireMember(snapshot, circuit.orgId));
}
