import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricResult, BiometricSigner } from '../platformServices';

const BIOMETRY_TYPES = { FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'generic' } as const;

// The library passes on no error code of the platform, so only the message identifies a cause.
/** iOS: errSecUserCanceled, or LAError's userCancel, userFallback, systemCancel or appCancel. */
const CANCELLATION_PATTERN = /Key not found: -128$|LocalAuthentication Code=-[2349]\b/;
/** Android keeps the alias of a key that a new fingerprint or screen lock invalidated. */
const INVALIDATION_PATTERN = /permanently invalidated|changed or deleted their auth credentials/i;

// The device's passcode must not stand in for the signatory's face or fingerprint.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: false });

async function classifyFailure(errorMessage: string): Promise<BiometricResult> {
  if (CANCELLATION_PATTERN.test(errorMessage)) return { status: 'cancelled' };
  if (INVALIDATION_PATTERN.test(errorMessage)) return { status: 'keyInvalidated' };
  const { keysExist } = await biometrics.biometricKeysExist();
  return { status: keysExist ? 'failed' : 'keyInvalidated' };
}

export const biometricSigner: BiometricSigner = {
  async getBiometryType() {
    const { biometryType } = await biometrics.isSensorAvailable();
    return biometryType ? BIOMETRY_TYPES[biometryType] : null;
  },

  async createKey() {
    const { publicKey } = await biometrics.createKeys();
    return publicKey;
  },

  async deleteKey() {
    await biometrics.deleteKeys();
  },

  async signPayload(payload, { title, cancelLabel }) {
    try {
      const { signature } = await biometrics.createSignature({
        payload,
        promptMessage: title,
        cancelButtonText: cancelLabel,
      });
      return signature ? { status: 'signed', signature } : { status: 'cancelled' };
    } catch (error) {
      return classifyFailure(String(error));
    }
  },
};
