import type { DeviceCredentials, Organisation } from '@paraphe/schema';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { getDevices, getIdentifiers, getOrganisations, getUsers } from '../firestore/collections';
import { readDocuments } from '../firestore/readDocuments';
import type { AttemptCounter, DeviceRecord, UserRecord } from '../firestore/records';
import { hashToken } from './randomToken';

/** No document has this id, because ids are UUIDs. */
const ABSENT_ID = 'absent';

export interface SignInSubject {
  userSnapshot: DocumentSnapshot<UserRecord>;
  organisationSnapshot: DocumentSnapshot<Organisation>;
  counterSnapshot: DocumentSnapshot<AttemptCounter>;
  /** Null unless the credentials are those of an active user's enrolled, unrevoked device. */
  deviceSnapshot: DocumentSnapshot<DeviceRecord> | null;
}

export async function readSignInSubject(
  firestore: Firestore,
  { identifier, device: credentials }: { identifier: string; device?: DeviceCredentials },
): Promise<SignInSubject> {
  const identifierSnapshot = await getIdentifiers(firestore).doc(identifier).get();
  const owner = identifierSnapshot.data()?.owner;
  // An unknown identifier makes the same reads as a known one, so that it takes the same time.
  const { userId, orgId } = owner ?? { userId: ABSENT_ID, orgId: ABSENT_ID };
  const [userSnapshot, organisationSnapshot, deviceSnapshot] = await readDocuments(
    firestore,
    getUsers(firestore).doc(userId),
    getOrganisations(firestore).doc(orgId),
    getDevices(firestore, userId).doc(credentials?.id ?? ABSENT_ID),
  );

  const device = deviceSnapshot.data();
  const isEnrolled =
    credentials &&
    userSnapshot.data()?.isActive &&
    device?.tokenHash === hashToken(credentials.token) &&
    !device.revoked;
  return {
    userSnapshot,
    organisationSnapshot,
    counterSnapshot: owner ? userSnapshot : identifierSnapshot,
    deviceSnapshot: isEnrolled ? deviceSnapshot : null,
  };
}
