import {
  biometricKeyRequestSchema,
  createPageSchema,
  deviceSchema,
  deviceUpdateSchema,
  pageQuerySchema,
} from '@paraphe/schema';
import { defineSessionRoute } from '../auth/sessionRoute';
import { defineAdminRoute } from '../http/defineRoute';
import { readMember } from '../organisations/readMember';
import { revokeDevice, updateDevice } from './changeDevice';
import { listDevices } from './listDevices';
import { saveBiometricKey } from './saveBiometricKey';

const deviceListSchemas = { query: pageQuerySchema, response: createPageSchema(deviceSchema) };

export const deviceRoutes = [
  defineSessionRoute({
    method: 'get',
    path: '/devices',
    summary: "List the user's devices, newest first",
    ...deviceListSchemas,
    handle: ({ context, caller, query }) => listDevices(context, caller.user.id, query),
  }),
  defineSessionRoute({
    method: 'patch',
    path: '/devices/:id',
    summary: "Change a device's label, notification setting or push token",
    body: deviceUpdateSchema,
    response: deviceSchema,
    errorCodes: ['conflict'],
    handle: ({ context, caller, params, body }) =>
      updateDevice(context, { owner: caller.user, deviceId: params.id }, body),
  }),
  defineSessionRoute({
    method: 'post',
    path: '/devices/:id/revoke',
    summary: 'Revoke a device',
    ...deviceListSchemas,
    async handle({ context, caller, params, query }) {
      await revokeDevice(context, { owner: caller.user, deviceId: params.id });
      return listDevices(context, caller.user.id, query);
    },
  }),
  defineSessionRoute({
    method: 'put',
    path: '/devices/:id/biometric-key',
    summary: "Register or remove a device's biometric key",
    body: biometricKeyRequestSchema,
    response: deviceSchema,
    errorCodes: ['badCredentials', 'locked', 'conflict'],
    handle: ({ context, caller, params, body }) =>
      saveBiometricKey(context, caller, params.id, body),
  }),
];

export const adminDeviceRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/organisations/:orgId/users/:id/devices',
    summary: "List a user's devices, newest first",
    ...deviceListSchemas,
    async handle({ context, params, query }) {
      const [page] = await Promise.all([
        listDevices(context, params.id, query),
        readMember(context.firestore, params.orgId, params.id),
      ]);
      return page;
    },
  }),
  defineAdminRoute({
    method: 'post',
    path: '/organisations/:orgId/users/:id/devices/:deviceId/revoke',
    summary: "Revoke a user's device",
    ...deviceListSchemas,
    async handle({ context, params, query }) {
      const owner = await readMember(context.firestore, params.orgId, params.id);
      await revokeDevice(context, { owner, deviceId: params.deviceId, isBackOffice: true });
      return listDevices(context, owner.id, query);
    },
  }),
];
