import { listCriticalKinds, type OrderSnapshot } from '@paraphe/schema';
import { ApiError } from '../../http/ApiError';
import type { OrderRecord } from '../orderRecord';
import { listEligibleSigners } from './eligibility';
import { assertStatus } from './orderStatus';

const SNAPSHOT_FIELDS = [
  'revision',
  'currentStep',
  'amount',
  'currency',
  'beneficiaryIban',
] as const;

/** The maker-checker guard of approvals and rejections. Clients rely on the order of its checks. */
export function assertCanDecide(
  order: OrderRecord,
  userId: string,
  snapshot: OrderSnapshot,
  now: Date,
): void {
  if (userId === order.preparerId) {
    throw new ApiError('selfApproval', `user ${userId} is the preparer of order ${order.id}`);
  }
  assertStatus(order, ['pending'], now);
  const staleField = SNAPSHOT_FIELDS.find(field => snapshot[field] !== order[field]);
  if (staleField) {
    throw new ApiError(
      'conflict',
      `${staleField} ${snapshot[staleField]} differs from ${order[staleField]} on order ${order.id}`,
    );
  }
  if (!listEligibleSigners(order).includes(userId)) {
    throw new ApiError(
      'notEligible',
      `user ${userId} is not eligible at step ${order.currentStep} of order ${order.id}`,
    );
  }
}

export function assertWarningsAcknowledged(order: OrderRecord, snapshot: OrderSnapshot): void {
  const missingKinds = listCriticalKinds(order.warnings).filter(
    kind => !snapshot.acknowledgedWarnings?.includes(kind),
  );
  if (missingKinds.length > 0) {
    throw new ApiError(
      'warningNotAcknowledged',
      `acknowledgedWarnings of order ${order.id} lacks ${missingKinds.join(', ')}`,
    );
  }
}
