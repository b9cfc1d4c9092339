import { accountRoutes, adminAccountRoutes } from './accounts/accountRoutes';
import { adminAuditRoutes } from './audit/auditRoutes';
import { sessionLifetimeRoutes } from './auth/sessionLifetimeRoutes';
import { signInRoutes } from './auth/signInRoutes';
import { adminDeviceRoutes, deviceRoutes } from './devices/deviceRoutes';
import { enrolmentRoutes } from './devices/enrolmentRoutes';
import { adminOrganisationRoutes, profileRoutes } from './organisations/organisationRoutes';

/** The routes of each HTTPS function. */
export const routeTables = {
  signIn: signInRoutes,
  enrolDevice: enrolmentRoutes,
  api: [...profileRoutes, ...sessionLifetimeRoutes, ...accountRoutes, ...deviceRoutes],
  admin: [
    ...adminOrganisationRoutes,
    ...adminDeviceRoutes,
    ...adminAccountRoutes,
    ...adminAuditRoutes,
  ],
};

export type FunctionName = keyof typeof routeTables;
