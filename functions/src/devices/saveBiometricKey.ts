import type { BiometricKeyRequest, Device } from '@paraphe/schema';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { isAcceptablePublicKey } from '../auth/biometricKey';
import type { SessionCaller } from '../auth/sessionRoute';
import { verifySessionCode } from '../auth/verifyAuthenticationProof';
import type { RequestContext } from '../context';
import { getDevices } from '../firestore/collections';
import type { DeviceRecord } from '../firestore/records';
import { requireDocument } from '../firestore/requireDocument';
import { ApiError } from '../http/ApiError';
import { createFieldError } from '../http/parseInput';
import { changeDevice, NO_BIOMETRIC_KEY } from './changeDevice';

/** Bounds the transaction in which a new personal code clears every key. */
const MAX_KEYS_PER_USER = 100;

export function getDevicesWithKey(firestore: Firestore, userId: string): Query<DeviceRecord> {
  return getDevices(firestore, userId)
    .where('biometricEnabled', '==', true)
    .limit(MAX_KEYS_PER_USER);
}

async function assertKeyAllowed(
  firestore: Firestore,
  transaction: Transaction,
  { user, userSnapshot }: SessionCaller,
): Promise<void> {
  const [currentUserSnapshot, countSnapshot] = await Promise.all([
    transaction.get(userSnapshot.ref),
    transaction.get(getDevicesWithKey(firestore, user.id).count()),
  ]);
  // A key that the previous code authorised must not survive a concurrent change of the code.
  if (currentUserSnapshot.data()?.credentialVersion !== user.credentialVersion) {
    throw new ApiError('sessionExpired', 'personalCode was replaced during the request');
  }
  if (countSnapshot.data().count >= MAX_KEYS_PER_USER) {
    throw new ApiError('conflict', `user has ${MAX_KEYS_PER_USER} biometric keys; revoke a device`);
  }
}

/** Registers the calling device's key, or removes the key of any of the user's devices. */
export async function saveBiometricKey(
  context: RequestContext,
  caller: SessionCaller,
  deviceId: string,
  request: BiometricKeyRequest,
): Promise<Device> {
  const { firestore } = context;
  const target = { owner: caller.user, deviceId };
  if (request.publicKey === null) {
    return changeDevice(context, target, { eventName: 'keyRemoved', fields: NO_BIOMETRIC_KEY });
  }

  if (deviceId !== caller.device.id) {
    requireDocument(await getDevices(firestore, caller.user.id).doc(deviceId).get(), 'device');
    throw new ApiError('conflict', `device ${deviceId} must register its key in its own session`);
  }
  if (!isAcceptablePublicKey(request.publicKey)) {
    throw createFieldError(
      'publicKey',
      'expected the SPKI DER of an RSA key with at least 2048 bits and an exponent of at least 65537',
    );
  }
  await verifySessionCode(context, caller, request.personalCode);
  return changeDevice(context, target, {
    eventName: 'keyRegistered',
    fields: { biometricEnabled: true, biometricPublicKey: request.publicKey },
    assertAllowed: transaction => assertKeyAllowed(firestore, transaction, caller),
  });
}
