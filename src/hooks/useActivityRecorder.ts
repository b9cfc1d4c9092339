import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { recordActivity } from '../store/thunks/session';

/** Returns the callback that keeps the session alive while the user interacts. */
export function useActivityRecorder(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(recordActivity()), [dispatch]);
}
