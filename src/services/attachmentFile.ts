import type { Attachment } from '@paraphe/schema';
import { Buffer } from 'buffer';
import { toAppError, type AppError } from './appError';
import { REQUEST_TIMEOUT_MS, type HttpResult } from './httpClient';
import type { DownloadRequest, PlatformServices, PreviewMimeType } from './platformServices';

export function isPreviewable(mimeType: string): mimeType is PreviewMimeType {
  return ['application/pdf', 'image/png', 'image/jpeg'].includes(mimeType);
}

function parseErrorBody(base64: string): AppError {
  try {
    return toAppError(JSON.parse(Buffer.from(base64, 'base64').toString()));
  } catch {
    return { code: 'unexpected' };
  }
}

/** Returns the attachment's bytes in base64. */
export async function downloadAttachmentFile(
  { attachmentDownloader, backend }: PlatformServices,
  { id, orderId, sizeBytes }: Attachment,
  request: Pick<DownloadRequest, 'idToken' | 'signal' | 'onProgress'>,
): Promise<HttpResult<string>> {
  const response = await attachmentDownloader
    .downloadAttachment({
      ...request,
      url: `${backend.functionsUrl}/api/orders/${orderId}/attachments/${id}`,
      timeoutMs: REQUEST_TIMEOUT_MS,
    })
    .catch(() => null);
  if (!response) return { error: { code: 'network' } };
  if (response.httpStatus !== 200) return { error: parseErrorBody(response.base64) };
  // A truncated body or a proxy's page must offer a retry, not pass for a corrupt file.
  const isComplete = Buffer.byteLength(response.base64, 'base64') === sizeBytes;
  return isComplete ? { data: response.base64 } : { error: { code: 'unexpected' } };
}
