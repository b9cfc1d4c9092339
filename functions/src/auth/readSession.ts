import { idSchema, sessionClaimsSchema } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { getDevices, getOrganisations, getSessions, getUsers } from '../firestore/collections';
import { readDocuments } from '../firestore/readDocuments';
import type { DeviceRecord } from '../firestore/records';
import { ApiError } from '../http/ApiError';
import { assertMobileAccess } from './assertMobileAccess';
import { isSessionActive } from './sessionLimits';
import type { SessionCaller } from './sessionRoute';
import { verifyBearerToken } from './verifyBearerToken';

const claimsSchema = sessionClaimsSchema.partial({ deviceId: true }).extend({ uid: idSchema });

/**
 * Checks the token against the stored session, device, user and contract, so that a revocation
 * holds although the token is still valid. An enrolment session has no device.
 */
export async function readSession(
  { auth, firestore, clock }: RequestContext,
  authorization: string | undefined,
): Promise<Omit<SessionCaller, 'device'> & { device?: DeviceRecord }> {
  const claims = claimsSchema.safeParse(await verifyBearerToken(auth, authorization)).data;
  if (!claims) throw new ApiError('unauthenticated', 'expected an ID token issued by signIn');

  const { uid, orgId, sessionId, deviceId } = claims;
  const [userSnapshot, organisationSnapshot, sessionSnapshot, deviceSnapshot] = await readDocuments(
    firestore,
    getUsers(firestore).doc(uid),
    getOrganisations(firestore).doc(orgId),
    getSessions(firestore, uid).doc(sessionId),
    ...(deviceId ? [getDevices(firestore, uid).doc(deviceId)] : []),
  );
  const user = userSnapshot.data();
  const organisation = organisationSnapshot.data();
  const session = sessionSnapshot.data();
  const device = deviceSnapshot?.data();

  if (user?.orgId !== orgId || !organisation || session?.deviceId !== (device?.id ?? null)) {
    throw new ApiError('unauthenticated', `claims do not match a stored session ${sessionId}`);
  }
  // Checked before expiry, because the app erases its cache when it learns of a revocation.
  if (device?.revoked) throw new ApiError('deviceRevoked', `device ${device.id} is revoked`);
  if (!user.isActive) throw new ApiError('unauthenticated', `user ${uid} is inactive`);
  if (!isSessionActive(session, user.credentialVersion, clock.getCurrentTime())) {
    throw new ApiError('sessionExpired', `session ${sessionId} has ended`);
  }
  assertMobileAccess(organisation, user);
  return { user, userSnapshot, organisation, session, device };
}
