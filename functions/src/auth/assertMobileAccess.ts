import type { Organisation, User } from '@paraphe/schema';
import { ApiError } from '../http/ApiError';

export function assertMobileAccess(organisation: Organisation, { role }: User): void {
  for (const option of ['mobileOption', 'protocolContractActive'] as const) {
    if (!organisation[option]) throw new ApiError('contract', `organisation ${option} is false`);
  }
  if (role !== 'approver' && role !== 'viewer') {
    throw new ApiError('role', `role ${role} has no mobile access; expected approver or viewer`);
  }
}
