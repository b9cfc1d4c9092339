import type { Attachment } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { ApiError } from '../http/ApiError';
import { getAttachments, getOrderReference } from '../orders/orderCollections';
import type { OrderAccess, OrderChange } from '../orders/orderRecord';
import { updateOrder, type OrderAttempt } from '../orders/orderTransaction';
import { readSubmissionFacts } from '../orders/readSubmissionFacts';
import { applyEdit, getOrderInput } from '../orders/rules/applyEdit';
import { requireVisibleOrder } from '../orders/rules/visibility';
import { writeChunks } from './attachmentChunks';
import {
  createAttachmentRecord,
  presentAttachment,
  type AttachmentRecord,
  type AttachmentUpload,
} from './attachmentRecord';

const MAX_ATTACHMENTS = 100;

/** A new or renamed attachment is an edit: it changes the evidence that the signers relied on. */
async function computeAttachmentEdit(
  context: RequestContext,
  access: OrderAccess,
  attachment: AttachmentRecord,
  { storedOrder, now, transaction }: OrderAttempt,
): Promise<{ record: AttachmentRecord; change: OrderChange | null }> {
  const { id, fileName, mimeType, sizeBytes, sha256 } = attachment;
  const order = requireVisibleOrder(storedOrder, access);
  const stored = (await transaction.get(getAttachments(context.firestore, access).doc(id))).data();
  if (stored && stored.sha256 !== sha256) {
    throw new ApiError('conflict', `attachment ${id} already exists with other bytes`);
  }
  if (stored?.fileName === fileName && stored.mimeType === mimeType) {
    return { record: stored, change: null };
  }
  const attachmentIds = [...new Set([...order.attachmentIds, id])];
  if (attachmentIds.length > MAX_ATTACHMENTS) {
    throw new ApiError(
      'orderLocked',
      `order ${order.id} already has ${MAX_ATTACHMENTS} attachments`,
    );
  }
  const input = getOrderInput(order);
  const facts = await readSubmissionFacts(context, transaction, access, input);
  const edit = applyEdit({ ...order, attachmentIds }, input, facts, now);
  const details = { ...edit.audit.details, attachmentId: id, fileName, mimeType, sizeBytes };
  return {
    record: { ...attachment, createdAt: (stored ?? attachment).createdAt },
    change: { ...edit, audit: { action: 'order.attachmentSaved', details } },
  };
}

export async function saveAttachment(
  context: RequestContext,
  access: OrderAccess,
  upload: AttachmentUpload,
): Promise<Attachment> {
  const { firestore, clock } = context;
  const now = clock.getCurrentTime();
  const attachment = createAttachmentRecord(access.orderId, upload, now);

  // A dry run comes first, so that a refused or repeated upload writes no chunk.
  const dryRun = await firestore.runTransaction(
    async transaction => {
      const storedOrder = (await transaction.get(getOrderReference(firestore, access))).data();
      return computeAttachmentEdit(context, access, attachment, { storedOrder, now, transaction });
    },
    { readOnly: true },
  );
  if (dryRun.change) {
    await writeChunks(firestore, access.orgId, attachment, upload.bytes);
    await updateOrder(context, access, async attempt => {
      const { record, change } = await computeAttachmentEdit(context, access, attachment, attempt);
      if (change) attempt.transaction.set(getAttachments(firestore, access).doc(record.id), record);
      return change;
    });
  }
  return presentAttachment(dryRun.record);
}
