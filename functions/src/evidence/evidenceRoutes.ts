import {
  adminCommentInputSchema,
  attachmentQuerySchema,
  attachmentSchema,
  commentInputSchema,
  commentSchema,
} from '@paraphe/schema';
import { defineApproverRoute } from '../auth/sessionRoute';
import { defineAdminRoute } from '../http/defineRoute';
import { EDIT_ERROR_CODES } from '../orders/adminOrderRoutes';
import { getApproverAccess, getBackOfficeAccess } from '../orders/orderAccess';
import { readMember } from '../organisations/readMember';
import { addComment } from './addComment';
import { saveAttachment } from './saveAttachment';
import { streamAttachment } from './streamAttachment';

export const evidenceRoutes = [
  defineApproverRoute({
    method: 'post',
    path: '/orders/:id/comments',
    summary: 'Add a comment to an order',
    body: commentInputSchema,
    response: commentSchema,
    errorCodes: ['orderLocked'],
    handle: ({ context, caller, params, body }) =>
      addComment(context, getApproverAccess(caller, params.id), caller.user, body),
  }),
  defineApproverRoute({
    method: 'get',
    path: '/orders/:id/attachments/:attachmentId',
    summary: "Download an attachment's bytes",
    response: 'file',
    handle: ({ context, caller, params }) =>
      streamAttachment(context, getApproverAccess(caller, params.id), params.attachmentId),
  }),
];

export const adminEvidenceRoutes = [
  defineAdminRoute({
    method: 'post',
    path: '/organisations/:orgId/orders/:id/comments',
    summary: "Add a comment to an order in a user's name",
    body: adminCommentInputSchema,
    response: commentSchema,
    errorCodes: ['orderLocked'],
    async handle({ context, params, body }) {
      const author = await readMember(context.firestore, params.orgId, body.authorId);
      return addComment(context, getBackOfficeAccess(params), author, body);
    },
  }),
  defineAdminRoute({
    method: 'put',
    path: '/organisations/:orgId/orders/:id/attachments/:attachmentId',
    summary: 'Attach a file to a draft or pending order, which supersedes its signatures',
    query: attachmentQuerySchema,
    fileContentType: '*/*',
    response: attachmentSchema,
    errorCodes: ['payloadTooLarge', ...EDIT_ERROR_CODES],
    handle: ({ context, params, query, file }) =>
      saveAttachment(context, getBackOfficeAccess(params), {
        id: params.attachmentId,
        ...query,
        ...file,
      }),
  }),
];
