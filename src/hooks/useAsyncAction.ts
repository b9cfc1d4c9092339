import { useRef, useState } from 'react';
import { isSessionError, toAppError, type AppError } from '../services/appError';
import { useAppSelector } from '../store/hooks';
import { selectIsSessionOpen } from '../store/slices/sessionSlice';

export interface ActionStatus {
  isPending: boolean;
  error: AppError | null;
}

interface AsyncAction extends ActionStatus {
  /** Does nothing while an earlier action is pending, so that a double tap runs once. */
  runAction(action: () => Promise<unknown>): void;
  clearError(): void;
}

export function useAsyncAction(): AsyncAction {
  const isSessionOpen = useAppSelector(selectIsSessionOpen);
  const [status, setStatus] = useState<ActionStatus>({ isPending: false, error: null });
  // State would still be stale for a second tap in the same frame.
  const isRunning = useRef(false);

  function finishAction(error: AppError | null): void {
    isRunning.current = false;
    // Sign-in shows why the session ended. Afterwards, the form only says that nothing was saved.
    const isInterrupted = isSessionOpen && error !== null && isSessionError(error);
    setStatus({ isPending: false, error: isInterrupted ? { code: 'interrupted' } : error });
  }

  return {
    ...status,
    runAction: action => {
      if (isRunning.current) return;
      isRunning.current = true;
      setStatus({ isPending: true, error: null });
      action().then(
        () => finishAction(null),
        error => finishAction(toAppError(error)),
      );
    },
    clearError: () => setStatus(current => ({ ...current, error: null })),
  };
}
