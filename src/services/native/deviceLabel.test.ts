import { nativeModules } from './testing/nativeModules';
import { getDeviceLabel } from './deviceLabel';

test.each([
  ['Pixel de Claire', 'Pixel de Claire'],
  ['iPhone', 'iPhone 17'],
  ['unknown', 'iPhone 17'],
])('labels the device named "%s" as "%s"', async (deviceName, expectedLabel) => {
  nativeModules.RNDeviceInfo.getDeviceName.mockResolvedValue(deviceName);
  expect(await getDeviceLabel()).toBe(expectedLabel);
});
