import type { Organisation } from '@paraphe/schema';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { DeviceRecord, SessionRecord, UserRecord } from '../firestore/records';
import { ApiError } from '../http/ApiError';
import { createRouteFactory } from '../http/defineRoute';

/** The caller of an `api` route, as stored when the request arrived. */
export interface SessionCaller {
  user: UserRecord;
  device: DeviceRecord;
  organisation: Organisation;
  session: SessionRecord;
  /** Lets a personal code attempt be reserved without reading the user again. */
  userSnapshot: DocumentSnapshot<UserRecord>;
}

/** Defines an `api` route for approvers and viewers. */
export const defineSessionRoute = createRouteFactory<SessionCaller>();

/** Defines an `api` route for approvers only. */
export const defineApproverRoute = createRouteFactory<SessionCaller>(({ user }) => {
  if (user.role !== 'approver') {
    throw new ApiError('role', `role ${user.role} may not use this route; expected approver`);
  }
});
