import { accountRoutes, adminAccountRoutes } from './accounts/accountRoutes';
import { adminAlertRoutes, alertRoutes } from './alerts/alertRoutes';
import { adminAuditRoutes } from './audit/auditRoutes';
import { sessionLifetimeRoutes } from './auth/sessionLifetimeRoutes';
import { signInRoutes } from './auth/signInRoutes';
import { adminCircuitRoutes } from './circuits/circuitRoutes';
import { adminDeviceRoutes, deviceRoutes } from './devices/deviceRoutes';
import { enrolmentRoutes } from './devices/enrolmentRoutes';
import { adminEvidenceRoutes, evidenceRoutes } from './evidence/evidenceRoutes';
import { importRoutes } from './imports/importRoutes';
import { adminOrderRoutes } from './orders/adminOrderRoutes';
import { orderRoutes } from './orders/orderRoutes';
import { adminOrganisationRoutes, profileRoutes } from './organisations/organisationRoutes';

/** The routes of each HTTPS function. */
export const routeTables = {
  signIn: signInRoutes,
  enrolDevice: enrolmentRoutes,
  api: [
    ...profileRoutes,
    ...sessionLifetimeRoutes,
    ...accountRoutes,
    ...deviceRoutes,
    ...orderRoutes,
    ...evidenceRoutes,
    ...alertRoutes,
  ],
  admin: [
    ...adminOrganisationRoutes,
    ...adminDeviceRoutes,
    ...adminAccountRoutes,
    ...adminCircuitRoutes,
    ...adminOrderRoutes,
    ...adminEvidenceRoutes,
    ...adminAlertRoutes,
    ...adminAuditRoutes,
    ...importRoutes,
  ],
};

export type FunctionName = keyof typeof routeTables;
