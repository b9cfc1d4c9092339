import { createPublicKey, verify, type KeyObject } from 'node:crypto';

const MIN_MODULUS_BITS = 2048;
const MIN_PUBLIC_EXPONENT = 65537n;

function importPublicKey(publicKey: string): KeyObject {
  return createPublicKey({ key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki' });
}

/** Whether `publicKey` is the base64 SPKI DER of an RSA key that is strong enough to register. */
export function isAcceptablePublicKey(publicKey: string): boolean {
  try {
    const { asymmetricKeyType, asymmetricKeyDetails = {} } = importPublicKey(publicKey);
    const { modulusLength = 0, publicExponent = 0n } = asymmetricKeyDetails;
    return (
      asymmetricKeyType === 'rsa' &&
      modulusLength >= MIN_MODULUS_BITS &&
      publicExponent >= MIN_PUBLIC_EXPONENT
    );
  } catch {
    return false;
  }
}

/** Checks a base64 RSASSA-PKCS1-v1_5 SHA-256 signature of the UTF-8 `payload`. */
export function isValidSignature(
  publicKey: string | null,
  payload: string,
  signature: string,
): boolean {
  return (
    publicKey !== null &&
    verify(
      'sha256',
      Buffer.from(payload),
      importPublicKey(publicKey),
      Buffer.from(signature, 'base64'),
    )
  );
}
