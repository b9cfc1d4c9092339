import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';
import { createLineSchema, createTextSchema } from './text';

export const MAX_COMMENT_LENGTH = 1000;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

export const commentInputSchema = z.object({
  id: idSchema,
  body: createTextSchema(MAX_COMMENT_LENGTH),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

export const adminCommentInputSchema = commentInputSchema.extend({ authorId: idSchema });

export const commentSchema = adminCommentInputSchema.extend({
  orderId: idSchema,
  authorName: z.string(),
  createdAt: instantSchema,
});
export type OrderComment = z.infer<typeof commentSchema>;

export const attachmentQuerySchema = z.object({ fileName: createLineSchema(255) });

export const attachmentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  fileName: z.string(),
  mimeType: z.string().describe('Lower case, without parameters.'),
  sizeBytes: z.int(),
  storageKey: z.string(),
  createdAt: instantSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;
