import { nativeModules } from './testing/nativeModules';
import { biometricSigner } from './biometricSigner';

const biometrics = nativeModules.ReactNativeBiometrics;
const prompt = { title: 'Signer 3 ordres', cancelLabel: 'Annuler' };

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: true, biometryType: 'TouchID' }, 'touchId'],
  [{ available: true, biometryType: 'Biometrics' }, 'generic'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('maps sensor %j to %s', async (sensor, expectedType) => {
  biometrics.isSensorAvailable.mockResolvedValue(sensor);
  expect(await biometricSigner.getBiometryType()).toBe(expectedType);
});

test('creates a key that the device passcode cannot unlock', async () => {
  biometrics.createKeys.mockResolvedValue({ publicKey: 'MIIB' });

  expect(await biometricSigner.createKey()).toBe('MIIB');
  expect(biometrics.createKeys).toHaveBeenCalledWith({ allowDeviceCredentials: false });
});

test('resolves deleteKey when there is no key', async () => {
  await expect(biometricSigner.deleteKey()).resolves.toBeUndefined();
  expect(biometrics.deleteKeys).toHaveBeenCalledTimes(1);
});

test('signs the payload under the translated prompt', async () => {
  biometrics.createSignature.mockResolvedValue({ success: true, signature: 'c2ln' });

  expect(await biometricSigner.signPayload('approve:1', prompt)).toEqual({
    status: 'signed',
    signature: 'c2ln',
  });
  expect(biometrics.createSignature).toHaveBeenLastCalledWith({
    payload: 'approve:1',
    promptMessage: 'Signer 3 ordres',
    cancelButtonText: 'Annuler',
    allowDeviceCredentials: false,
  });
});

test('returns cancelled when the library resolves without a signature', async () => {
  biometrics.createSignature.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(await biometricSigner.signPayload('approve:1', prompt)).toEqual({ status: 'cancelled' });
});

const IOS_ERROR_PREFIX = 'Signature error: Error Domain=com.apple.LocalAuthentication';

test.each([
  ['cancelled', 'Key not found: -128', true],
  ['cancelled', `${IOS_ERROR_PREFIX} Code=-2 "Canceled by user."`, true],
  ['cancelled', `${IOS_ERROR_PREFIX} Code=-4 "Caller moved to background."`, true],
  ['failed', `${IOS_ERROR_PREFIX} Code=-8 "Biometry is locked out."`, true],
  ['failed', 'Key not found: error item authentication failed', true],
  ['failed', 'Trop de tentatives. Veuillez réessayer plus tard.', true],
  ['keyInvalidated', 'Key not found: error item not found', false],
  ['keyInvalidated', 'Error generating signature: Key must not be null', false],
  ['keyInvalidated', 'Error generating signature: Key permanently invalidated', true],
  [
    'keyInvalidated',
    'Error generating signature: User changed or deleted their auth credentials',
    true,
  ],
])('returns %s for the rejection "%s" when keysExist is %s', async (status, message, keysExist) => {
  biometrics.createSignature.mockRejectedValue(new Error(message));
  biometrics.biometricKeysExist.mockResolvedValue({ keysExist });

  expect(await biometricSigner.signPayload('approve:1', prompt)).toEqual({ status });
});
