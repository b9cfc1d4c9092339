import { emptyObjectSchema, sessionLimitsSchema } from '@paraphe/schema';
import { getExtendedSessionLimits } from './sessionLimits';
import { defineSessionRoute } from './sessionRoute';
import { endSession } from './sessions';

export const sessionLifetimeRoutes = [
  defineSessionRoute({
    method: 'post',
    path: '/session/extend',
    summary: 'Restart the idle timeout',
    response: sessionLimitsSchema,
    // sessionAuthenticator extends the session, as it does for every route other than a GET.
    handle: async ({ context, caller }) =>
      getExtendedSessionLimits(caller.session, context.clock.getCurrentTime()),
  }),
  defineSessionRoute({
    method: 'post',
    path: '/session/end',
    summary: 'Sign out',
    response: emptyObjectSchema,
    async handle({ context, caller }) {
      const batch = context.firestore.batch();
      endSession(context, batch, caller, 'signedOut');
      await batch.commit();
      return {};
    },
  }),
];
