import {
  SESSION_IDLE_TIMEOUT_MS,
  SESSION_TOTAL_TIMEOUT_MS,
  type SessionLimits,
} from '@paraphe/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppError } from '../../services/appError';
import type { Enrolment } from '../../services/storedSettings';

/**
 * `enrolling` holds a token that only `enrolDevice` accepts. `onboarding` is a live session that
 * offers biometrics and notifications. `readOnly` shows the offline cache and has no token.
 */
type OpenPhase = 'enrolling' | 'onboarding' | 'active' | 'readOnly';

/** Times are epoch milliseconds on the device's clock. */
interface SessionState {
  phase: 'starting' | 'locked' | OpenPhase;
  enrolment: Enrolment | null;
  idToken: string | null;
  lockError: AppError | null;
  /** The user's screens stay mounted while locked, so that signing in again returns to them. */
  hasWorkspace: boolean;
  openedAt: number;
  extendedAt: number;
  limitsMeasuredAt: number;
  idleDeadline: number;
  totalDeadline: number;
}

const initialState: SessionState = {
  phase: 'starting',
  enrolment: null,
  idToken: null,
  lockError: null,
  hasWorkspace: false,
  openedAt: 0,
  extendedAt: 0,
  limitsMeasuredAt: 0,
  idleDeadline: 0,
  totalDeadline: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: create => ({
    credentialsRestored: create.reducer(
      (state, { payload }: PayloadAction<Pick<SessionState, 'enrolment' | 'idToken'>>) => {
        Object.assign(state, payload);
      },
    ),
    sessionOpened: create.preparedReducer(
      (phase: OpenPhase, idToken: string | null) => ({
        payload: { phase, idToken, openedAt: Date.now() },
      }),
      (state, { payload }) => ({
        ...state,
        ...payload,
        lockError: null,
        hasWorkspace: state.hasWorkspace || ['active', 'readOnly'].includes(payload.phase),
        extendedAt: payload.openedAt,
        limitsMeasuredAt: payload.openedAt,
        idleDeadline: payload.openedAt + SESSION_IDLE_TIMEOUT_MS,
        totalDeadline: payload.openedAt + SESSION_TOTAL_TIMEOUT_MS,
      }),
    ),
    onboardingCompleted: create.reducer(state => {
      if (state.phase !== 'onboarding') return;
      state.phase = 'active';
      state.hasWorkspace = true;
    }),
    extensionRequested: create.reducer((state, { payload }: PayloadAction<number>) => {
      state.extendedAt = payload;
    }),
    limitsMeasured: create.reducer(
      (state, { payload }: PayloadAction<SessionLimits & { measuredAt: number }>) => {
        if (payload.measuredAt < state.limitsMeasuredAt) return;
        state.limitsMeasuredAt = payload.measuredAt;
        state.idleDeadline = payload.measuredAt + payload.idleRemainingMs;
        state.totalDeadline = payload.measuredAt + payload.totalRemainingMs;
      },
    ),
    sessionLocked: create.reducer((state, { payload }: PayloadAction<AppError | null>) => {
      state.phase = 'locked';
      state.idToken = null;
      state.lockError = payload;
    }),
    enrolmentReplaced: create.reducer((state, { payload }: PayloadAction<Enrolment | null>) => {
      state.enrolment = payload;
    }),
    enrolmentUpdated: create.reducer((state, { payload }: PayloadAction<Partial<Enrolment>>) => {
      if (state.enrolment) Object.assign(state.enrolment, payload);
    }),
    userDataErased: create.reducer(state => {
      state.hasWorkspace = false;
    }),
  }),
  selectors: {
    selectPhase: state => state.phase,
    selectEnrolment: state => state.enrolment,
    selectDeadline: state => Math.min(state.idleDeadline, state.totalDeadline),
    selectIsUnlocked: state => state.phase === 'active' || state.phase === 'readOnly',
    selectIsSessionOpen: state => ['onboarding', 'active', 'readOnly'].includes(state.phase),
  },
});

export const {
  credentialsRestored,
  sessionOpened,
  onboardingCompleted,
  extensionRequested,
  limitsMeasured,
  sessionLocked,
  enrolmentReplaced,
  enrolmentUpdated,
  userDataErased,
} = sessionSlice.actions;

export const {
  selectPhase,
  selectEnrolment,
  selectDeadline,
  selectIsUnlocked,
  selectIsSessionOpen,
} = sessionSlice.selectors;
