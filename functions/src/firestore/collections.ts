import type { AuditEvent, Bank, Organisation } from '@paraphe/schema';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type {
  AccountRecord,
  DeviceRecord,
  IdentifierRecord,
  OneTimeCodeRecord,
  SessionRecord,
  TransactionRecord,
  UserRecord,
} from './records';

/** Only the functions write to Firestore, so a record is not validated when it is read. */
export function getCollection<Data>(
  parent: Pick<Firestore | DocumentReference, 'collection'>,
  name: string,
): CollectionReference<Data> {
  return parent.collection(name) as CollectionReference<Data>;
}

export function getAuditEvents(firestore: Firestore): CollectionReference<AuditEvent> {
  return getCollection(firestore, 'auditEvents');
}

export function getBanks(firestore: Firestore): CollectionReference<Bank> {
  return getCollection(firestore, 'banks');
}

export function getOrganisations(firestore: Firestore): CollectionReference<Organisation> {
  return getCollection(firestore, 'organisations');
}

export function getAccounts(
  firestore: Firestore,
  orgId: string,
): CollectionReference<AccountRecord> {
  return getCollection(getOrganisations(firestore).doc(orgId), 'accounts');
}

export function getTransactions(
  firestore: Firestore,
  orgId: string,
  accountId: string,
): CollectionReference<TransactionRecord> {
  return getCollection(getAccounts(firestore, orgId).doc(accountId), 'transactions');
}

export function getIdentifiers(firestore: Firestore): CollectionReference<IdentifierRecord> {
  return getCollection(firestore, 'identifiers');
}

export function getUsers(firestore: Firestore): CollectionReference<UserRecord> {
  return getCollection(firestore, 'users');
}

export function getDevices(
  firestore: Firestore,
  userId: string,
): CollectionReference<DeviceRecord> {
  return getCollection(getUsers(firestore).doc(userId), 'devices');
}

export function getSessions(
  firestore: Firestore,
  userId: string,
): CollectionReference<SessionRecord> {
  return getCollection(getUsers(firestore).doc(userId), 'sessions');
}

/** Keyed by user id. */
export function getOneTimeCodes(firestore: Firestore): CollectionReference<OneTimeCodeRecord> {
  return getCollection(firestore, 'oneTimeCodes');
}
