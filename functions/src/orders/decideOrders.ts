import {
  buildApprovalPayload,
  type ApprovalRequest,
  type BatchApprovalRequest,
  type BatchApprovalResult,
  type OrderDetail,
  type RejectionRequest,
} from '@paraphe/schema';
import { sendAlertPushes } from '../alerts/sendAlertPushes';
import type { SessionCaller } from '../auth/sessionRoute';
import { verifyAuthenticationProof } from '../auth/verifyAuthenticationProof';
import type { RequestContext } from '../context';
import { ApiError } from '../http/ApiError';
import { logFailure } from '../http/logFailure';
import { commitDecision, type DecisionRequest } from './commitDecision';
import { readOrderDetail } from './readOrderDetail';

async function verifyApproval(
  context: RequestContext,
  caller: SessionCaller,
  { requestId, orders, authenticationProof }: BatchApprovalRequest,
): Promise<Omit<DecisionRequest, 'snapshot'>> {
  const payload = buildApprovalPayload(caller.session.id, requestId, orders);
  const authenticationMethod = await verifyAuthenticationProof(
    context,
    caller,
    authenticationProof,
    payload,
  );
  return { requestId, decision: 'approve', reason: null, authenticationMethod };
}

async function decideOrder(
  context: RequestContext,
  caller: SessionCaller,
  request: DecisionRequest,
): Promise<OrderDetail> {
  const { order, alerts } = await commitDecision(context, caller, request);
  const [detail] = await Promise.all([
    readOrderDetail(context, order, caller.user.id),
    sendAlertPushes(context, alerts),
  ]);
  return detail;
}

export async function approveOrder(
  context: RequestContext,
  caller: SessionCaller,
  { order: snapshot, ...request }: ApprovalRequest,
): Promise<OrderDetail> {
  const approval = await verifyApproval(context, caller, { ...request, orders: [snapshot] });
  return decideOrder(context, caller, { ...approval, snapshot });
}

export function rejectOrder(
  context: RequestContext,
  caller: SessionCaller,
  { order: snapshot, requestId, reason }: RejectionRequest,
): Promise<OrderDetail> {
  return decideOrder(context, caller, {
    snapshot,
    requestId,
    reason,
    decision: 'reject',
    authenticationMethod: 'session',
  });
}

/** One proof covers the batch. Each order then succeeds or fails in its own transaction. */
export async function approveOrders(
  context: RequestContext,
  caller: SessionCaller,
  request: BatchApprovalRequest,
): Promise<BatchApprovalResult> {
  const approval = await verifyApproval(context, caller, request);
  const outcomes = await Promise.all(
    request.orders.map(async snapshot => {
      try {
        const { alerts } = await commitDecision(context, caller, { ...approval, snapshot });
        return { id: snapshot.id, alerts };
      } catch (error) {
        if (error instanceof ApiError) return { id: snapshot.id, code: error.code };
        logFailure('approval in a batch', error);
        return { id: snapshot.id, code: 'internal' as const };
      }
    }),
  );
  await sendAlertPushes(
    context,
    outcomes.flatMap(outcome => outcome.alerts ?? []),
  );
  return {
    approvedIds: outcomes.flatMap(({ id, code }) => (code ? [] : id)),
    failures: outcomes.flatMap(({ id, code }) => (code ? { id, code } : [])),
  };
}
