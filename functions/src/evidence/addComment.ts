import type { CommentInput, OrderComment, User } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { requireDocument } from '../firestore/requireDocument';
import { ApiError } from '../http/ApiError';
import { getComments } from '../orders/orderCollections';
import type { OrderAccess } from '../orders/orderRecord';
import { updateOrder } from '../orders/orderTransaction';
import { requireVisibleOrder } from '../orders/rules/visibility';

const MAX_COMMENTS = 500;

/** Adds a comment in any status and resets nothing. A repeated `id` returns the stored comment. */
export async function addComment(
  context: RequestContext,
  access: OrderAccess,
  author: User,
  { id, body }: CommentInput,
): Promise<OrderComment> {
  const reference = getComments(context.firestore, access).doc(id);
  await updateOrder(context, access, ({ storedOrder, now, transaction }) => {
    const order = requireVisibleOrder(storedOrder, access);
    if (order.commentIds.includes(id)) return null;
    if (order.commentIds.length >= MAX_COMMENTS) {
      throw new ApiError('orderLocked', `order ${order.id} already has ${MAX_COMMENTS} comments`);
    }
    transaction.create(reference, {
      id,
      orderId: order.id,
      authorId: author.id,
      authorName: author.name,
      body,
      createdAt: now.toISOString(),
    });
    return {
      order: { ...order, commentIds: [...order.commentIds, id] },
      alerts: [],
      audit: {
        action: 'order.commented',
        userId: access.readerId,
        details: { commentId: id, authorId: author.id },
      },
    };
  });
  return requireDocument(await reference.get(), 'comment');
}
