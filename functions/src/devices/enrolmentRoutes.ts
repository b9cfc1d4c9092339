import {
  enrolmentRequestSchema,
  enrolmentResponseSchema,
  sendCodeResponseSchema,
} from '@paraphe/schema';
import type { UserSession } from '../auth/sessions';
import { createRouteFactory } from '../http/defineRoute';
import { confirmEnrolment } from './confirmEnrolment';
import { sendOneTimeCode } from './sendOneTimeCode';

const defineEnrolmentRoute = createRouteFactory<UserSession>();

export const enrolmentRoutes = [
  defineEnrolmentRoute({
    method: 'post',
    path: '/send-code',
    summary: 'E-mail a one-time code to the user',
    response: sendCodeResponseSchema,
    errorCodes: ['rateLimited', 'locked'],
    handle: ({ context, caller }) => sendOneTimeCode(context, caller),
  }),
  defineEnrolmentRoute({
    method: 'post',
    path: '/confirm',
    summary: 'Enrol the device with the one-time code',
    body: enrolmentRequestSchema,
    response: enrolmentResponseSchema,
    errorCodes: ['badCredentials', 'locked'],
    handle: ({ context, caller, body }) => confirmEnrolment(context, caller, body),
  }),
];
