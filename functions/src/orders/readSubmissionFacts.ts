import type { OrderInput, Organisation } from '@paraphe/schema';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { selectCircuit } from '../circuits/amountBands';
import { readApprovers, readCircuits } from '../circuits/circuitStore';
import type { RequestContext } from '../context';
import { getAccounts, getOrganisations, getUsers } from '../firestore/collections';
import { readDocuments } from '../firestore/readDocuments';
import { requireDocument } from '../firestore/requireDocument';
import { requireMember } from '../organisations/readMember';
import { readPaymentHistory } from '../warnings/readPaymentHistory';
import type { OrderKey } from './orderRecord';
import type { SubmissionFacts } from './rules/applyEdit';
import type { SigningPolicy } from './rules/routeOrder';

/**
 * Circuits and approvers are read in `transaction`, so a concurrent change to them either is seen
 * here or commits afterwards and finds the order among the pending ones.
 */
export async function readSigningPolicy(
  firestore: Firestore,
  transaction: Transaction,
  { id: orgId, timeZone }: Organisation,
  inputs: readonly OrderInput[],
): Promise<SigningPolicy> {
  const circuits = await readCircuits(firestore, transaction, orgId);
  const selectedCircuits = new Set(inputs.flatMap(input => selectCircuit(circuits, input) ?? []));
  const approvers = await Promise.all(
    [...selectedCircuits].map(circuit => readApprovers(firestore, transaction, circuit)),
  );
  return { timeZone, circuits, approvers: approvers.flat() };
}

export async function readSubmissionFacts(
  context: RequestContext,
  transaction: Transaction,
  key: OrderKey,
  input: OrderInput,
): Promise<SubmissionFacts> {
  const { firestore } = context;
  const [organisationSnapshot, preparerSnapshot, accountSnapshot] = await readDocuments(
    firestore,
    getOrganisations(firestore).doc(key.orgId),
    getUsers(firestore).doc(input.preparerId),
    getAccounts(firestore, key.orgId).doc(input.debitAccountId),
  );
  const organisation = requireDocument(organisationSnapshot, 'organisation');
  const preparer = requireMember(preparerSnapshot, key.orgId);
  const account = requireDocument(accountSnapshot, 'debitAccountId');
  const [policy, history] = await Promise.all([
    readSigningPolicy(firestore, transaction, organisation, [input]),
    readPaymentHistory(context, key, input),
  ]);
  const labels = {
    preparerName: preparer.name,
    debitAccountLabel: account.label,
    debitAccountMaskedNumber: account.maskedNumber,
  };
  return { key, labels, policy, history };
}
