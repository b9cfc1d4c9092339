import type { SessionCaller } from '../auth/sessionRoute';
import type { RequestContext } from '../context';
import { getApproverAccess } from './orderAccess';
import { getSignatures } from './orderCollections';
import { runOrderTransaction, type CommittedOrder } from './orderTransaction';
import { applyDecision, getSignatureId, type Decision } from './rules/applyDecision';
import { requireVisibleOrder } from './rules/visibility';

export type DecisionRequest = Omit<Decision, 'userId' | 'userName' | 'deviceId'>;

/** Records one decision of `caller`, whose proof, if it needs one, has been verified. */
export function commitDecision(
  context: RequestContext,
  caller: SessionCaller,
  request: DecisionRequest,
): Promise<CommittedOrder> {
  const { user, device } = caller;
  const decision = { ...request, userId: user.id, userName: user.name, deviceId: device.id };
  const access = getApproverAccess(caller, request.snapshot.id);
  const signatureReference = getSignatures(context.firestore, access).doc(getSignatureId(decision));

  return runOrderTransaction(context, access, async ({ storedOrder, now, transaction }) => {
    const order = requireVisibleOrder(storedOrder, access);
    const storedSignature = order.signatureIds.includes(signatureReference.id)
      ? (await transaction.get(signatureReference)).data()
      : undefined;
    return applyDecision(order, decision, storedSignature, now);
  });
}
