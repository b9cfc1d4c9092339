import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createFunctions, REGION } from '../../functions/src/createFunctions';
import { createApp } from '../../functions/src/http/createApp';
import { LOOPBACK_ORIGIN } from '../addresses';
import { createDevAdapters } from './devAdapters';
import { createDevRoutes } from './devRoutes';

const { hourlyJob, ...httpFunctions } = createFunctions({
  corsOrigin: LOOPBACK_ORIGIN,
  createAdapters: createDevAdapters,
});

// The emulator never fires onSchedule.
const devRoutes = createDevRoutes(() => hourlyJob.run({ scheduleTime: new Date().toISOString() }));
const devApp = createApp(
  devRoutes,
  { authenticate: () => Promise.resolve() },
  {
    corsOrigin: LOOPBACK_ORIGIN,
    createDependencies: async () => ({
      ...createDevAdapters(),
      auth: getAuth(),
      firestore: getFirestore(),
    }),
  },
);

export const { signIn, enrolDevice, api, admin } = httpFunctions;
// Without `cors: false` the emulator lets any web site read the responses.
export const dev = onRequest({ region: REGION, cors: false, timeoutSeconds: 540 }, devApp);
