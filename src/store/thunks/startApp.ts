import { toAppError } from '../../services/appError';
import { loadStoredSettings } from '../../services/storedSettings';
import { profileApi } from '../api/profileApi';
import { cacheRestored } from '../slices/cacheSlice';
import { selectPendingTap } from '../slices/notificationsSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import { credentialsRestored, sessionLocked, sessionOpened } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { refreshCapabilities } from './capabilities';
import { endSession } from './session';

/** Restores what the device stores, and resumes the session if the server says that it is live. */
export function startApp(): AppThunk {
  return async (dispatch, getState, services) => {
    try {
      const { preferences, enrolment, idToken } = await loadStoredSettings(services);
      dispatch(preferencesChanged(preferences));
      dispatch(credentialsRestored({ enrolment, idToken }));
      dispatch(cacheRestored(await services.offlineCache.loadEntries()));
      await dispatch(refreshCapabilities());
      const canResume = enrolment !== null && idToken !== null;
      if (canResume) {
        const { getProfile } = profileApi.endpoints;
        await dispatch(getProfile.initiate(undefined, { subscribe: false })).unwrap();
      }
      // A notification tap always needs the code or biometrics.
      if (canResume && !selectPendingTap(getState())) dispatch(sessionOpened('active', idToken));
      else dispatch(endSession(null));
    } catch (error) {
      dispatch(sessionLocked(toAppError(error)));
    }
    await services.attachmentDownloader.removeTemporaryFiles();
  };
}
