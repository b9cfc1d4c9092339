import { deviceSchema, type Device } from '@paraphe/schema';
import type { DeviceRecord } from '../firestore/records';

/** Parsing removes every field that the wire schema does not list. */
export function presentDevice(device: DeviceRecord): Device {
  return deviceSchema.parse(device);
}
