import { generateKeyPair, sign } from 'node:crypto';
import { promisify } from 'node:util';

/** An RSA key pair with the encodings of react-native-biometrics. */
export async function createTestKey() {
  const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
  });
  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    signPayload: (payload: string) =>
      sign('sha256', Buffer.from(payload), privateKey).toString('base64'),
  };
}
