import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSessionOpen } from '../../store/slices/sessionSlice';
import { endExpiredSession } from '../../store/thunks/session';

const CHECK_INTERVAL_MS = 1000;

/** Locks the app at the idle or total limit, without waiting for the server to refuse a call. */
export function useSessionExpiry(): void {
  const dispatch = useAppDispatch();
  const isSessionOpen = useAppSelector(selectIsSessionOpen);
  useEffect(() => {
    if (!isSessionOpen) return;
    const timer = setInterval(() => dispatch(endExpiredSession()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isSessionOpen]);
}
