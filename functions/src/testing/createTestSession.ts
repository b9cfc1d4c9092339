import { buildSignInPayload, type DeviceCredentials, type SignInRequest } from '@paraphe/schema';
import { requireSuccess } from './createTestClient';
import { createTestKey } from './createTestKey';
import { exchangeCustomToken } from './emulators';
import type { TestUser } from './factories';
import type { TestServer } from './startTestServer';

export type TestSession = Awaited<ReturnType<typeof createTestSession>>;

export function decodeClaims(idToken: string) {
  return JSON.parse(Buffer.from(idToken.split('.')[1] ?? '', 'base64url').toString());
}

async function openSession(server: TestServer, customToken: string) {
  const idToken = await exchangeCustomToken(customToken);
  const sessionId: string = decodeClaims(idToken).sessionId;
  return { idToken, sessionId, api: server.createClient('api', idToken) };
}

/** Sends POST signIn with the user's identifier and code, unless `overrides` replaces them. */
export function sendSignIn(
  server: TestServer,
  { identifier, personalCode }: Pick<TestUser, 'identifier' | 'personalCode'>,
  overrides: Partial<SignInRequest> = {},
) {
  return server.createClient('signIn').post('', { identifier, personalCode, ...overrides });
}

/** Signs in without a device, and returns the enrolment token with its client. */
export async function startTestEnrolment(server: TestServer, user: TestUser) {
  const { customToken } = await requireSuccess(sendSignIn(server, user));
  const idToken = await exchangeCustomToken(customToken);
  return { idToken, enrolDevice: server.createClient('enrolDevice', idToken) };
}

export function getLatestOneTimeCode(server: TestServer, user: TestUser) {
  const emails = server.mailer.emails.filter(email => email.recipient === user.email);
  return emails.at(-1)?.text.match(/\d{6}/)?.[0];
}

/** Enrols a new device, without a biometric key. */
export async function enrolTestDevice(server: TestServer, user: TestUser, label = 'Test phone') {
  const { enrolDevice } = await startTestEnrolment(server, user);
  await requireSuccess(enrolDevice.post('/send-code'));
  const oneTimeCode = getLatestOneTimeCode(server, user);
  const response = await requireSuccess(enrolDevice.post('/confirm', { label, oneTimeCode }));
  const device: DeviceCredentials = response.device;
  return { user, device, ...(await openSession(server, response.customToken)) };
}

/** Enrols a new device and registers a biometric key for it. */
export async function createTestSession(server: TestServer, user: TestUser) {
  const [session, key] = await Promise.all([enrolTestDevice(server, user), createTestKey()]);
  await requireSuccess(
    session.api.put(`/devices/${session.device.id}/biometric-key`, {
      publicKey: key.publicKey,
      personalCode: user.personalCode,
    }),
  );
  return { ...session, ...key };
}

/** Returns the body of a valid POST signIn/biometric. */
export async function signChallenge(
  server: TestServer,
  { user, device, signPayload }: TestSession,
) {
  const request = { identifier: user.identifier, device };
  const { challenge } = await requireSuccess(
    server.createClient('signIn').post('/challenge', request),
  );
  return { ...request, challenge, signature: signPayload(buildSignInPayload(challenge)) };
}

/** Opens another session on the same device. */
export async function renewTestSession(
  server: TestServer,
  session: TestSession,
): Promise<TestSession> {
  const request = await signChallenge(server, session);
  const { customToken } = await requireSuccess(
    server.createClient('signIn').post('/biometric', request),
  );
  return { ...session, ...(await openSession(server, customToken)) };
}
