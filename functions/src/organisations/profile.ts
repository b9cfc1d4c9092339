import type { Profile, ProfileUpdate } from '@paraphe/schema';
import { readProfileCounts } from '../alerts/readProfileCounts';
import { getExtendedSessionLimits, getSessionLimits } from '../auth/sessionLimits';
import type { SessionCaller } from '../auth/sessionRoute';
import type { RequestContext } from '../context';
import { requireDocument } from '../firestore/requireDocument';
import { saveIfChanged } from '../firestore/saveIfChanged';
import { presentUser } from './presentUser';

export async function readProfile(
  context: RequestContext,
  caller: SessionCaller,
): Promise<Profile> {
  const now = context.clock.getCurrentTime();
  return {
    ...presentUser(caller.user, now),
    organisationName: caller.organisation.name,
    ...(await readProfileCounts(context, caller)),
    session: getSessionLimits(caller.session, now),
  };
}

export async function updateProfile(
  context: RequestContext,
  caller: SessionCaller,
  { locale }: ProfileUpdate,
): Promise<Profile> {
  const { id: userId, orgId } = caller.user;
  const [profile] = await Promise.all([
    readProfile(context, caller),
    context.firestore.runTransaction(async transaction => {
      const snapshot = await transaction.get(caller.userSnapshot.ref);
      const user = { ...requireDocument(snapshot, 'user'), locale };
      saveIfChanged(context, transaction, snapshot, user, { entityName: 'user', orgId, userId });
    }),
  ]);
  const session = getExtendedSessionLimits(caller.session, context.clock.getCurrentTime());
  return { ...profile, locale, session };
}
