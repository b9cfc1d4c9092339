import { nativeModules } from './testing/nativeModules';
import { credentialStore } from './credentialStore';

const keychain = nativeModules.RNKeychainManager;

beforeEach(() => {
  const entries = new Map();
  keychain.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) =>
      entries.set(service, { service, username, password }),
  );
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(async ({ service }) =>
    entries.delete(service),
  );
});

test('stores and removes each key independently', async () => {
  await credentialStore.setItem('session', 'id-token');
  await credentialStore.setItem('cacheKey', 'key');
  await credentialStore.removeItem('cacheKey');

  expect(await credentialStore.getItem('session')).toBe('id-token');
  expect(await credentialStore.getItem('cacheKey')).toBeNull();
});

test('stores an entry for this device only, with authenticated encryption on Android', async () => {
  await credentialStore.setItem('enrolment', 'device-token');

  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('cloudSync');
});

test('returns null when the Keystore can no longer decrypt the entry', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Decryption failed: Authentication tag verification failed. This usually indicates'),
  );
  expect(await credentialStore.getItem('enrolment')).toBeNull();
});

test('rejects when the Keychain is only locked', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('User interaction is not allowed.'),
  );
  await expect(credentialStore.getItem('enrolment')).rejects.toThrow('not allowed');
});
