import { baseApi } from '../api/baseApi';
import { enrolmentReplaced, userDataErased } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Erases the screens, the offline cache and its key, and the displayed notifications. */
export function eraseUserData(): AppThunk {
  return async (dispatch, _getState, { notificationPresenter }) => {
    dispatch(userDataErased());
    dispatch(baseApi.util.resetApiState());
    await notificationPresenter.dismissNotifications();
  };
}

/** Erases the user's data, device token and biometric key. */
export function eraseEnrolment(): AppThunk {
  return async (dispatch, _getState, { biometricSigner }) => {
    dispatch(enrolmentReplaced(null));
    await Promise.all([dispatch(eraseUserData()), biometricSigner.deleteKey()]);
  };
}
