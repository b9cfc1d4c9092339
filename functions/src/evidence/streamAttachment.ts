import type { RequestContext } from '../context';
import { readDocuments } from '../firestore/readDocuments';
import { requireDocument } from '../firestore/requireDocument';
import type { FileStream } from '../http/defineRoute';
import { getAttachments, getOrderReference } from '../orders/orderCollections';
import type { OrderAccess } from '../orders/orderRecord';
import { requireVisibleOrder } from '../orders/rules/visibility';
import { readChunks } from './attachmentChunks';

export async function streamAttachment(
  { firestore }: RequestContext,
  access: OrderAccess,
  attachmentId: string,
): Promise<FileStream> {
  const [orderSnapshot, attachmentSnapshot] = await readDocuments(
    firestore,
    getOrderReference(firestore, access),
    getAttachments(firestore, access).doc(attachmentId),
  );
  requireVisibleOrder(orderSnapshot.data(), access);
  const attachment = requireDocument(attachmentSnapshot, 'attachment');
  return {
    chunks: readChunks(firestore, access.orgId, attachment),
    contentType: attachment.mimeType,
    sizeBytes: attachment.sizeBytes,
  };
}
