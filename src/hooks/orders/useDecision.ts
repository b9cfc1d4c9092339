import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { isProofError, isSessionError, toAppError, type AppError } from '../../services/appError';
import { baseApi } from '../../store/api/baseApi';
import { useAppDispatch } from '../../store/hooks';

export interface DecisionFailure {
  error: AppError;
  requestId: string;
  orderIds: string[];
  /** Only data requested after this time can tell what the server did. */
  failedAt: number;
}

export interface Decision {
  /** Changes only after a success, so that the server recognises a retry. */
  requestId: string;
  failure: DecisionFailure | null;
  /**
   * Rejects when the proof or the session is refused, which the user can put right in the open
   * sheet. Any other failure is stored in `failure`.
   */
  sendDecision(orderIds: string[], sendRequest: () => Promise<void>): Promise<void>;
  clearFailure(): void;
}

export function useDecision(): Decision {
  const dispatch = useAppDispatch();
  const [requestId, setRequestId] = useState(() => createUuid());
  const [failure, setFailure] = useState<DecisionFailure | null>(null);
  return {
    requestId,
    failure,
    sendDecision: async (orderIds, sendRequest) => {
      try {
        await sendRequest();
        setFailure(null);
        setRequestId(createUuid());
      } catch (cause) {
        const error = toAppError(cause);
        if (isProofError(error) || isSessionError(error)) throw cause;
        setFailure({ error, requestId, orderIds, failedAt: Date.now() });
        dispatch(baseApi.util.invalidateTags(['Profile', 'OrderList', 'Order']));
      }
    },
    clearFailure: () => setFailure(null),
  };
}
