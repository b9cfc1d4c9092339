import type { PushMessage } from '@paraphe/schema';
import { v4 as createUuid } from 'uuid';

export function createPushMessage(): PushMessage {
  return { alertId: createUuid(), orderId: createUuid(), kind: 'to_sign' };
}
