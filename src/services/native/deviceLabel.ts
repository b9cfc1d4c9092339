import { getDeviceName, getModel } from 'react-native-device-info';

/** iOS hides the name that the user gave the device, and Android may have none. */
const GENERIC_DEVICE_NAMES = ['iPhone', 'iPad', 'unknown', ''];

export async function getDeviceLabel(): Promise<string> {
  const deviceName = await getDeviceName();
  return GENERIC_DEVICE_NAMES.includes(deviceName) ? getModel() : deviceName;
}
