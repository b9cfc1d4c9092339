import type { Locale } from '@paraphe/schema';
import { UNTRACKED } from '../api/authApi';
import { devicesApi } from '../api/devicesApi';
import { profileApi } from '../api/profileApi';
import { requireEnrolment, selectProfile } from '../selectors';
import { enrolmentUpdated, sessionLocked } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { eraseEnrolment } from './erasure';

const { updateDevice } = devicesApi.endpoints;

export function synchroniseLocale(locale: Locale): AppThunk {
  return async (dispatch, getState) => {
    if (selectProfile(getState())?.locale === locale) return;
    await dispatch(profileApi.endpoints.updateProfile.initiate({ locale }, UNTRACKED));
  };
}

export function setNotificationsEnabled(notificationsEnabled: boolean): AppThunk {
  return async (dispatch, getState) => {
    const deviceId = requireEnrolment(getState()).device.id;
    await dispatch(updateDevice.initiate({ deviceId, notificationsEnabled }, UNTRACKED)).unwrap();
    dispatch(enrolmentUpdated({ areNotificationsEnabled: notificationsEnabled }));
  };
}

/** A device that may not show notifications has no push token, so its user gets the digest. */
export function synchronisePushToken(isPermissionGranted: boolean): AppThunk {
  return async (dispatch, getState, { pushGateway }) => {
    const enrolment = requireEnrolment(getState());
    const pushToken = isPermissionGranted ? await pushGateway.register() : null;
    if (pushToken === enrolment.pushToken) return;
    const deviceId = enrolment.device.id;
    const { data } = await dispatch(updateDevice.initiate({ deviceId, pushToken }, UNTRACKED));
    if (data) dispatch(enrolmentUpdated({ pushToken }));
  };
}

export function revokeDevice(deviceId: string): AppThunk {
  return async (dispatch, getState) => {
    const isCurrentDevice = deviceId === requireEnrolment(getState()).device.id;
    await dispatch(devicesApi.endpoints.revokeDevice.initiate(deviceId, UNTRACKED)).unwrap();
    if (!isCurrentDevice) return;
    dispatch(sessionLocked({ code: 'deviceRevoked' }));
    await dispatch(eraseEnrolment());
  };
}
