import { createHash } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES, type Attachment } from '@paraphe/schema';
import { v5 as createNameBasedUuid } from 'uuid';
import { ApiError } from '../http/ApiError';
import type { FileContent } from '../http/defineRoute';
import { createFieldError } from '../http/parseInput';

const STORAGE_KEY_NAMESPACE = 'b3a7e6f4-52c1-4d08-8f69-0e1d9c47a2b5';
/** A type and a subtype of RFC 6838, section 4.2. */
const MIME_TYPE = /^[a-z\d][\w!#$&^.+-]{0,126}\/[a-z\d][\w!#$&^.+-]{0,126}$/;

export interface AttachmentRecord extends Attachment {
  sha256: string;
}

export interface AttachmentUpload extends FileContent {
  id: string;
  fileName: string;
}

function parseMimeType(contentType: string): string {
  const mimeType = contentType.replace(/;.*/, '').trim().toLowerCase();
  if (MIME_TYPE.test(mimeType)) return mimeType;
  throw createFieldError(
    'Content-Type',
    'expected a media type such as application/pdf',
    contentType,
  );
}

export function createAttachmentRecord(
  orderId: string,
  { id, fileName, bytes, contentType }: AttachmentUpload,
  now: Date,
): AttachmentRecord {
  if (bytes.length > MAX_ATTACHMENT_BYTES) {
    throw new ApiError(
      'payloadTooLarge',
      `attachment of ${bytes.length} bytes exceeds ${MAX_ATTACHMENT_BYTES}`,
    );
  }
  if (bytes.length === 0)
    throw createFieldError('body', 'expected the bytes of the file, got none');
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return {
    id,
    orderId,
    fileName,
    mimeType: parseMimeType(contentType),
    sizeBytes: bytes.length,
    // Derived from the content, so concurrent uploads under one id cannot mix their chunks.
    storageKey: createNameBasedUuid(`${orderId}:${id}:${sha256}`, STORAGE_KEY_NAMESPACE),
    createdAt: now.toISOString(),
    sha256,
  };
}

export function presentAttachment({ sha256, ...attachment }: AttachmentRecord): Attachment {
  return attachment;
}
