import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { ServerAdapters, ServerDependencies } from './context';
import { createApps } from './createApps';
import type { AppOptions } from './http/createApp';
import { logFailure } from './http/logFailure';
import { runHourlyJob } from './jobs/runHourlyJob';
import type { FunctionName } from './routeTables';

export const REGION = 'europe-west1';
const LONG_TIMEOUT_SECONDS = 540;

interface FunctionsOptions extends Pick<HttpsOptions, 'secrets'>, Pick<AppOptions, 'corsOrigin'> {
  /** Called once per request, because a secret has no value while the module loads. */
  createAdapters(): ServerAdapters | Promise<ServerAdapters>;
}

type Functions = Record<FunctionName, HttpsFunction> & { hourlyJob: ScheduleFunction };

export function createFunctions({
  secrets = [],
  corsOrigin,
  createAdapters,
}: FunctionsOptions): Functions {
  const firebaseApp = initializeApp();
  const createDependencies = async (): Promise<ServerDependencies> => ({
    ...(await createAdapters()),
    auth: getAuth(firebaseApp),
    firestore: getFirestore(firebaseApp),
  });
  const apps = createApps({ corsOrigin, createDependencies });

  const options = { region: REGION, memory: '512MiB', secrets } as const;
  // The apps answer preflight requests and verify tokens themselves.
  const httpsOptions = { ...options, cors: false, invoker: 'public' } as const;
  return {
    // bcrypt comparisons share one thread: the default of 80 would queue for about 10 s.
    signIn: onRequest({ ...httpsOptions, concurrency: 10 }, apps.signIn),
    enrolDevice: onRequest(httpsOptions, apps.enrolDevice),
    api: onRequest(httpsOptions, apps.api),
    // Each concurrent request can hold a 30 MB file in memory.
    admin: onRequest(
      { ...httpsOptions, memory: '2GiB', concurrency: 8, timeoutSeconds: LONG_TIMEOUT_SECONDS },
      apps.admin,
    ),
    hourlyJob: onSchedule(
      { ...options, schedule: '0 * * * *', timeoutSeconds: LONG_TIMEOUT_SECONDS },
      async () => {
        await runHourlyJob({ ...(await createDependencies()), ip: null }).catch(error => {
          logFailure('hourlyJob', error);
          // The platform logs the message of the error that it receives.
          throw new Error('hourlyJob failed');
        });
      },
    ),
  };
}
