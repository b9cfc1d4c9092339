import {
  organisationInputSchema,
  organisationSchema,
  profileSchema,
  profileUpdateSchema,
  userInputSchema,
  userSchema,
} from '@paraphe/schema';
import { defineSessionRoute } from '../auth/sessionRoute';
import { defineAdminRoute } from '../http/defineRoute';
import { readProfile, updateProfile } from './profile';
import { saveOrganisation } from './saveOrganisation';
import { saveUser } from './saveUser';

export const profileRoutes = [
  defineSessionRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the user, the badge counts and the session limits',
    response: profileSchema,
    handle: ({ context, caller }) => readProfile(context, caller),
  }),
  defineSessionRoute({
    method: 'patch',
    path: '/me',
    summary: "Change the user's language",
    body: profileUpdateSchema,
    response: profileSchema,
    handle: ({ context, caller, body }) => updateProfile(context, caller, body),
  }),
];

export const adminOrganisationRoutes = [
  defineAdminRoute({
    method: 'put',
    path: '/organisations/:orgId',
    summary: 'Create or update an organisation and its contract options',
    body: organisationInputSchema,
    response: organisationSchema,
    handle: ({ context, params, body }) => saveOrganisation(context, params.orgId, body),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/organisations/:orgId/users/:id',
    summary: 'Create or update a user',
    body: userInputSchema,
    response: userSchema,
    errorCodes: ['conflict'],
    handle: ({ context, params, body }) => saveUser(context, params, body),
  }),
];
