import { buildSignInPayload, type EnrolmentRequest } from '@paraphe/schema';
import { isConnectionError, toAppError } from '../../services/appError';
import { exchangeCustomToken, readClaims } from '../../services/idToken';
import { authApi, UNTRACKED } from '../api/authApi';
import { requireEnrolment, selectProfile } from '../selectors';
import { enrolmentReplaced, sessionLocked, sessionOpened } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { signWithBiometrics } from './biometrics';
import { eraseEnrolment } from './erasure';

const { signIn, requestChallenge, answerChallenge, confirmEnrolment } = authApi.endpoints;

/** No server accepts this text. Signing it proves that the Keychain released the key. */
const OFFLINE_UNLOCK_PAYLOAD = 'unlockCache';

export function signInWithCode(identifier: string, personalCode: string): AppThunk {
  return async (dispatch, getState, { backend }) => {
    const { enrolment } = getState().session;
    const device = enrolment?.identifier === identifier ? enrolment.device : undefined;
    const { customToken, enrolmentRequired } = await dispatch(
      signIn.initiate({ identifier, personalCode, device }, UNTRACKED),
    ).unwrap();
    // The server no longer accepts this device's token: it was revoked.
    if (enrolmentRequired && device) await dispatch(eraseEnrolment());
    const idToken = await exchangeCustomToken(backend.auth, customToken);
    dispatch(sessionOpened(enrolmentRequired ? 'enrolling' : 'active', idToken));
  };
}

/** Opens a session, or the offline cache when the server cannot be reached. */
export function signInWithBiometrics(promptTitle: string): AppThunk {
  return async (dispatch, getState, { backend }) => {
    const { identifier, device } = requireEnrolment(getState());
    const response = await dispatch(requestChallenge.initiate({ identifier, device }, UNTRACKED));
    if (!response.data) {
      const error = toAppError(response.error);
      if (!isConnectionError(error) || !selectProfile(getState())) throw error;
      const signature = await dispatch(signWithBiometrics(OFFLINE_UNLOCK_PAYLOAD, promptTitle));
      if (signature) dispatch(sessionOpened('readOnly', null));
      return;
    }

    const { challenge } = response.data;
    const payload = buildSignInPayload(challenge);
    const signature = await dispatch(signWithBiometrics(payload, promptTitle));
    if (!signature) return;
    const { customToken } = await dispatch(
      answerChallenge.initiate({ identifier, device, challenge, signature }, UNTRACKED),
    ).unwrap();
    dispatch(sessionOpened('active', await exchangeCustomToken(backend.auth, customToken)));
  };
}

export function enrolDevice(identifier: string, request: EnrolmentRequest): AppThunk {
  return async (dispatch, getState, { backend }) => {
    const userId = readClaims(getState().session.idToken ?? '').sub;
    const { customToken, device } = await dispatch(
      confirmEnrolment.initiate(request, UNTRACKED),
    ).unwrap();
    await dispatch(eraseEnrolment());
    dispatch(
      enrolmentReplaced({
        userId,
        identifier,
        device,
        isBiometricEnabled: false,
        areNotificationsEnabled: true,
        pushToken: null,
      }),
    );
    try {
      dispatch(sessionOpened('onboarding', await exchangeCustomToken(backend.auth, customToken)));
    } catch (error) {
      // The one-time code is spent and the device is enrolled, so the way on is Sign-in.
      dispatch(sessionLocked(toAppError(error)));
    }
  };
}
