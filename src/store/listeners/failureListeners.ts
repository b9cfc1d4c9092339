import { isConnectionError, isSessionError, toAppError } from '../../services/appError';
import { requestFailed } from '../api/baseApi';
import { profileApi } from '../api/profileApi';
import { reachabilityChanged } from '../slices/connectivitySlice';
import { sessionLocked } from '../slices/sessionSlice';
import { discardBiometricKey } from '../thunks/biometrics';
import { eraseEnrolment } from '../thunks/erasure';
import { refreshProfile } from '../thunks/session';
import type { StartListening } from '../types';

/** Decides, for every request, whether its failure ends the session or means offline. */
export function addFailureListeners(startListening: StartListening): void {
  startListening({
    actionCreator: requestFailed,
    effect: async ({ payload: { error, idToken } }, { dispatch, getState }) => {
      // A late answer to an earlier session says nothing about the current one.
      if (idToken !== getState().session.idToken) return;
      // One slow route does not make the app offline: the result of `GET /me` does.
      if (isConnectionError(error)) await dispatch(refreshProfile());
      if (idToken && isSessionError(error)) dispatch(sessionLocked(error));
      if (error.code === 'deviceRevoked') await dispatch(eraseEnrolment());
      if (error.code === 'invalidProof') await dispatch(discardBiometricKey());
    },
  });

  startListening({
    matcher: profileApi.endpoints.getProfile.matchRejected,
    effect: ({ payload }, { dispatch }) => {
      if (payload) dispatch(reachabilityChanged(!isConnectionError(toAppError(payload))));
    },
  });
}
