import { capabilitiesChanged } from '../slices/capabilitiesSlice';
import type { AppThunk } from '../types';

export function refreshCapabilities(): AppThunk {
  return async (dispatch, _getState, { biometricSigner, notificationPresenter }) => {
    const [biometryType, notificationPermission] = await Promise.all([
      biometricSigner.getBiometryType(),
      notificationPresenter.getPermission(),
    ]);
    dispatch(capabilitiesChanged({ biometryType, notificationPermission }));
  };
}

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { notificationPresenter }) => {
    const notificationPermission = await notificationPresenter.requestPermission();
    dispatch(capabilitiesChanged({ notificationPermission }));
  };
}
