import { deviceCredentialsSchema, localeSchema } from '@paraphe/schema';
import { z } from 'zod';
import type { CredentialKey, DeviceServices } from './platformServices';

const PREFERENCES_KEY = 'preferences';
const CREDENTIAL_KEYS: CredentialKey[] = ['enrolment', 'session', 'cacheKey'];

const preferencesSchema = z.object({
  /** The language chosen on this device. Null follows the user's profile. */
  locale: localeSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { locale: null };

const enrolmentSchema = z.object({
  userId: z.string(),
  identifier: z.string(),
  device: deviceCredentialsSchema,
  isBiometricEnabled: z.boolean(),
  areNotificationsEnabled: z.boolean().default(true),
  pushToken: z.string().nullable().default(null),
});
/** Binds this device to one user. */
export type Enrolment = z.infer<typeof enrolmentSchema>;

export async function savePreferences(
  { storage }: DeviceServices,
  preferences: Preferences,
): Promise<void> {
  await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}

export async function saveCredential(
  { credentialStore }: DeviceServices,
  key: CredentialKey,
  value: string | null,
): Promise<void> {
  await (value === null ? credentialStore.removeItem(key) : credentialStore.setItem(key, value));
}

interface StoredSettings {
  preferences: Preferences;
  enrolment: Enrolment | null;
  idToken: string | null;
}

export async function loadStoredSettings(services: DeviceServices): Promise<StoredSettings> {
  const { storage, credentialStore, biometricSigner } = services;
  const preferencesJson = await storage.getItem(PREFERENCES_KEY);
  if (preferencesJson === null) {
    // First launch. The iOS Keychain outlives an uninstall, whereas AsyncStorage does not.
    await Promise.all(CREDENTIAL_KEYS.map(key => credentialStore.removeItem(key)));
    await biometricSigner.deleteKey();
    await savePreferences(services, DEFAULT_PREFERENCES);
    return { preferences: DEFAULT_PREFERENCES, enrolment: null, idToken: null };
  }
  const enrolmentJson = await credentialStore.getItem('enrolment');
  return {
    preferences: preferencesSchema.parse(JSON.parse(preferencesJson)),
    enrolment: enrolmentJson === null ? null : enrolmentSchema.parse(JSON.parse(enrolmentJson)),
    idToken: await credentialStore.getItem('session'),
  };
}
