import type { Firestore } from 'firebase-admin/firestore';
import { getDevices } from '../firestore/collections';
import type { DeviceRecord } from '../firestore/records';

const MAX_ACTIVE_DEVICES = 100;

export async function readActiveDevices(
  firestore: Firestore,
  userId: string,
): Promise<DeviceRecord[]> {
  const query = getDevices(firestore, userId).where('revoked', '==', false);
  const { docs } = await query.limit(MAX_ACTIVE_DEVICES).get();
  return docs.map(document => document.data());
}
