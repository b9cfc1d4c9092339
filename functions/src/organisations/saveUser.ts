import type { User, UserInput } from '@paraphe/schema';
import type { Transaction } from 'firebase-admin/firestore';
import { EMPTY_COUNTER } from '../auth/attemptCounter';
import { comparePersonalCode, hashPersonalCode } from '../auth/codeHash';
import type { RequestContext } from '../context';
import { NO_BIOMETRIC_KEY } from '../devices/changeDevice';
import { getDevicesWithKey } from '../devices/saveBiometricKey';
import { getIdentifiers, getOrganisations, getUsers } from '../firestore/collections';
import { readDocuments } from '../firestore/readDocuments';
import type { UserRecord } from '../firestore/records';
import { requireDocument } from '../firestore/requireDocument';
import { saveIfChanged } from '../firestore/saveIfChanged';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { syncApproverAvailability } from '../orders/syncApprovers';
import { mergeUser, type UserChange } from './mergeUser';
import { presentUser } from './presentUser';

async function hashNewCode(
  codeSecret: string,
  personalCode: string | undefined,
  storedHash: string | null | undefined,
): Promise<Pick<UserChange, 'codeHash'>> {
  if (!personalCode) return {};
  if (storedHash && (await comparePersonalCode(codeSecret, personalCode, storedHash))) return {};
  return { codeHash: await hashPersonalCode(codeSecret, personalCode) };
}

async function writeUser(
  context: RequestContext,
  transaction: Transaction,
  change: UserChange,
): Promise<UserRecord> {
  const { firestore } = context;
  const { id: userId, orgId, identifier } = change;
  const identifiers = getIdentifiers(firestore);
  const [[userSnapshot, identifierSnapshot], devicesToClear] = await Promise.all([
    readDocuments(transaction, getUsers(firestore).doc(userId), identifiers.doc(identifier)),
    change.codeHash ? transaction.get(getDevicesWithKey(firestore, userId)) : null,
  ]);

  const storedUser = userSnapshot.data();
  if (storedUser && storedUser.orgId !== orgId) throw createNotFoundError('user', userId);
  if (storedUser?.identifier !== identifier) {
    if (identifierSnapshot.data()?.owner) {
      throw new ApiError('conflict', `identifier ${identifier} belongs to another user`);
    }
    transaction.set(identifierSnapshot.ref, { owner: { userId, orgId }, ...EMPTY_COUNTER });
    if (storedUser) transaction.update(identifiers.doc(storedUser.identifier), { owner: null });
  }
  devicesToClear?.forEach(device => transaction.update(device.ref, NO_BIOMETRIC_KEY));

  const user = mergeUser(storedUser, change);
  saveIfChanged(context, transaction, userSnapshot, user, {
    entityName: 'user',
    orgId,
    userId: null,
    details: { role: user.role, isActive: user.isActive },
  });
  return user;
}

export async function saveUser(
  context: RequestContext,
  { orgId, id }: { orgId: string; id: string },
  { personalCode, ...input }: UserInput,
): Promise<User> {
  const { firestore, codeSecret, clock } = context;
  const [organisationSnapshot, userSnapshot] = await readDocuments(
    firestore,
    getOrganisations(firestore).doc(orgId),
    getUsers(firestore).doc(id),
  );
  requireDocument(organisationSnapshot, 'organisation');
  // bcrypt runs before the transaction, so that the user is not locked for its duration.
  const newCode = await hashNewCode(codeSecret, personalCode, userSnapshot.data()?.codeHash);

  const user = await firestore.runTransaction(transaction =>
    writeUser(context, transaction, { id, orgId, ...input, ...newCode }),
  );
  if (userSnapshot.exists) await syncApproverAvailability(context, user);
  return presentUser(user, clock.getCurrentTime());
}
