import { constants, createPublicKey, generateKeyPairSync, sign } from 'node:crypto';
import { base64Schema } from '@paraphe/schema';
import { isAcceptablePublicKey, isValidSignature } from './biometricKey';

const PAYLOAD = 'approve:first line\nsecond line';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pkcs1Key = publicKey.export({ format: 'der', type: 'pkcs1' });
const encodeKey = key => key.export({ format: 'der', type: 'spki' }).toString('base64');
const signPayload = (digest, padding) =>
  sign(digest, Buffer.from(PAYLOAD), { key: privateKey, padding }).toString('base64');
const signature = signPayload('sha256', constants.RSA_PKCS1_PADDING);

// On iOS react-native-biometrics exports PKCS #1, and addHeaderPublickey prepends these bytes.
const IOS_HEADER = Buffer.from('30820122' + '300d06092a864886f70d0101010500' + '0382010f00', 'hex');

test.each([
  ['Android', encodeKey(publicKey)],
  ['iOS', Buffer.concat([IOS_HEADER, pkcs1Key]).toString('base64')],
])('accepts the key and the PKCS #1 v1.5 signature as encoded on %s', (_platform, encodedKey) => {
  expect(isAcceptablePublicKey(base64Schema.parse(encodedKey))).toBe(true);
  expect(isValidSignature(encodedKey, PAYLOAD, base64Schema.parse(signature))).toBe(true);
});

test.each([
  ['a 1024-bit key', encodeKey(generateKeyPairSync('rsa', { modulusLength: 1024 }).publicKey)],
  [
    'exponent 3',
    encodeKey(
      createPublicKey({ format: 'jwk', key: { ...publicKey.export({ format: 'jwk' }), e: 'Aw' } }),
    ),
  ],
  ['an RSA-PSS key', encodeKey(generateKeyPairSync('rsa-pss', { modulusLength: 2048 }).publicKey)],
  ['an EC key', encodeKey(generateKeyPairSync('ec', { namedCurve: 'P-256' }).publicKey)],
  ['PKCS #1 without the SPKI header', pkcs1Key.toString('base64')],
  ['bytes that are no key', 'AAAA'],
])('refuses to register %s', (_title, encodedKey) => {
  expect(isAcceptablePublicKey(encodedKey)).toBe(false);
});

test.each([
  ['another payload', encodeKey(publicKey), `${PAYLOAD} `, signature],
  ['no registered key', null, PAYLOAD, signature],
  ['SHA-1', encodeKey(publicKey), PAYLOAD, signPayload('sha1', constants.RSA_PKCS1_PADDING)],
  [
    'PSS padding',
    encodeKey(publicKey),
    PAYLOAD,
    signPayload('sha256', constants.RSA_PKCS1_PSS_PADDING),
  ],
  ['3 bytes', encodeKey(publicKey), PAYLOAD, 'AAAA'],
])('refuses a signature with %s', (_title, encodedKey, payload, invalidSignature) => {
  expect(isValidSignature(encodedKey, payload, invalidSignature)).toBe(false);
});
