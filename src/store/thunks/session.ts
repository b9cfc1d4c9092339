import { SESSION_IDLE_TIMEOUT_MS } from '@paraphe/schema';
import type { AppError } from '../../services/appError';
import { sendRequest } from '../../services/httpClient';
import { UNTRACKED } from '../api/authApi';
import { profileApi } from '../api/profileApi';
import { selectIsOffline } from '../selectors';
import {
  extensionRequested,
  limitsMeasured,
  selectDeadline,
  selectIsSessionOpen,
  sessionLocked,
} from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { eraseUserData } from './erasure';

const EXTENSION_INTERVAL_MS = 30_000;

export function refreshProfile(): AppThunk {
  return async (dispatch, getState) => {
    if (getState().session.phase !== 'active') return;
    await dispatch(
      profileApi.endpoints.getProfile.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  };
}

export function extendSession(): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    dispatch(extensionRequested(Date.now()));
    // Offline, the same limits apply on the device, so that reading the cache is not interrupted.
    const limits = selectIsOffline(state)
      ? {
          idleRemainingMs: SESSION_IDLE_TIMEOUT_MS,
          totalRemainingMs: state.session.totalDeadline - Date.now(),
        }
      : (await dispatch(profileApi.endpoints.extendSession.initiate(undefined, UNTRACKED))).data;
    if (limits && getState().session.idToken === state.session.idToken) {
      dispatch(limitsMeasured({ ...limits, measuredAt: Date.now() }));
    }
  };
}

/** Called on every touch, scroll and keystroke. */
export function recordActivity(): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const isDue = Date.now() - state.session.extendedAt >= EXTENSION_INTERVAL_MS;
    if (isDue && selectIsSessionOpen(state)) void dispatch(extendSession());
  };
}

/** Returns to Sign-in at once. If the server is not reached, its session expires when idle. */
export function endSession(reason: AppError | null): AppThunk<void> {
  return (dispatch, getState, { backend }) => {
    const { idToken } = getState().session;
    dispatch(sessionLocked(reason));
    if (!idToken) return;
    void sendRequest(backend.functionsUrl, idToken, {
      method: 'post',
      url: '/api/session/end',
      data: {},
    });
  };
}

export function endExpiredSession(): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    // Setting the device's clock back must not postpone the limits.
    const isClockSetBack = Date.now() < state.session.limitsMeasuredAt - EXTENSION_INTERVAL_MS;
    if (selectIsSessionOpen(state) && (Date.now() >= selectDeadline(state) || isClockSetBack)) {
      dispatch(endSession({ code: 'sessionExpired' }));
    }
  };
}

/** Ends the session and erases the cache. The device stays enrolled. */
export function signOut(): AppThunk {
  return async dispatch => {
    dispatch(endSession(null));
    await dispatch(eraseUserData());
  };
}
