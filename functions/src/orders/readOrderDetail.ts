import type { Account, AdminOrderDetail, OrderDetail } from '@paraphe/schema';
import type { DocumentReference } from 'firebase-admin/firestore';
import { presentAccount, presentMaskedAccount } from '../accounts/presentAccount';
import type { RequestContext } from '../context';
import { presentAttachment } from '../evidence/attachmentRecord';
import { getAccounts } from '../firestore/collections';
import { readDocuments } from '../firestore/readDocuments';
import type { AccountRecord } from '../firestore/records';
import { getAttachments, getComments, getSignatures } from './orderCollections';
import type { OrderRecord } from './orderRecord';
import { presentEligibility, presentOrder, presentSteps } from './presentOrder';

/** Reads by the ids on `order`, so the detail matches that version of it without a transaction. */
async function readDetail(
  { firestore }: RequestContext,
  order: OrderRecord,
  now: Date,
  presentDebitAccount: (account: AccountRecord) => Account,
): Promise<AdminOrderDetail> {
  const key = { orgId: order.orgId, orderId: order.id };
  const account = getAccounts(firestore, order.orgId).doc(order.debitAccountId);
  const signatures = order.signatureIds.map(id => getSignatures(firestore, key).doc(id));
  const comments = order.commentIds.map(id => getComments(firestore, key).doc(id));
  const attachments = order.attachmentIds.map(id => getAttachments(firestore, key).doc(id));

  const snapshots = await readDocuments<unknown[]>(
    firestore,
    account,
    ...signatures,
    ...comments,
    ...attachments,
  );
  const recordsByPath = new Map(snapshots.map(snapshot => [snapshot.ref.path, snapshot.data()]));
  // Records are never deleted, and each one commits with its id on the order.
  const getRecord = <Data>({ path }: DocumentReference<Data>): Data =>
    recordsByPath.get(path) as Data;

  return {
    ...presentOrder(order, now),
    debitAccount: presentDebitAccount(getRecord(account)),
    steps: presentSteps(order, now),
    signatures: signatures
      .map(getRecord)
      .map(signature => ({ ...signature, isSuperseded: signature.revision < order.revision })),
    comments: comments.map(getRecord),
    attachments: attachments.map(getRecord).map(presentAttachment),
  };
}

export function readAdminOrderDetail(
  context: RequestContext,
  order: OrderRecord,
): Promise<AdminOrderDetail> {
  return readDetail(context, order, context.clock.getCurrentTime(), presentAccount);
}

export async function readOrderDetail(
  context: RequestContext,
  order: OrderRecord,
  userId: string,
): Promise<OrderDetail> {
  const now = context.clock.getCurrentTime();
  const detail = await readDetail(context, order, now, presentMaskedAccount);
  return { ...detail, ...presentEligibility(order, userId, now) };
}
