import type { Device, DeviceUpdate } from '@paraphe/schema';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { getDevices } from '../firestore/collections';
import type { DeviceRecord, UserRecord } from '../firestore/records';
import { requireDocument } from '../firestore/requireDocument';
import { saveIfChanged } from '../firestore/saveIfChanged';
import { ApiError } from '../http/ApiError';
import { presentDevice } from './presentDevice';

export const NO_BIOMETRIC_KEY = {
  biometricEnabled: false,
  biometricPublicKey: null,
  challenge: null,
};

interface DeviceTarget {
  owner: UserRecord;
  deviceId: string;
  isBackOffice?: boolean;
}

interface DeviceChange {
  eventName: string;
  fields: Partial<DeviceRecord>;
  /** Runs in the transaction and throws to refuse the change. */
  assertAllowed?(transaction: Transaction): Promise<void>;
}

export function changeDevice(
  context: RequestContext,
  { owner, deviceId, isBackOffice }: DeviceTarget,
  { eventName, fields, assertAllowed }: DeviceChange,
): Promise<Device> {
  return context.firestore.runTransaction(async transaction => {
    const [snapshot] = await Promise.all([
      transaction.get(getDevices(context.firestore, owner.id).doc(deviceId)),
      assertAllowed?.(transaction),
    ]);
    const storedDevice = requireDocument(snapshot, 'device');
    if (storedDevice.revoked && !fields.revoked) {
      throw new ApiError('conflict', `device ${deviceId} is revoked`);
    }

    const device = { ...storedDevice, ...fields };
    saveIfChanged(context, transaction, snapshot, device, {
      entityName: 'device',
      eventName,
      orgId: owner.orgId,
      userId: isBackOffice ? null : owner.id,
    });
    return presentDevice(device);
  });
}

export function updateDevice(
  context: RequestContext,
  target: DeviceTarget,
  fields: DeviceUpdate,
): Promise<Device> {
  return changeDevice(context, target, { eventName: 'updated', fields });
}

/** The device's sessions end with it, because every request reads the device. */
export function revokeDevice(context: RequestContext, target: DeviceTarget): Promise<Device> {
  const fields = { revoked: true, pushToken: null, ...NO_BIOMETRIC_KEY };
  return changeDevice(context, target, { eventName: 'revoked', fields });
}
