import { baseApi } from '../api/baseApi';
import { profileApi } from '../api/profileApi';
import { entryCached, selectCacheEntry } from '../slices/cacheSlice';
import { reachabilityChanged } from '../slices/connectivitySlice';
import { limitsMeasured } from '../slices/sessionSlice';
import { presentAlertsAfter } from '../thunks/notifications';
import type { StartListening } from '../types';

const { getProfile } = profileApi.endpoints;

/** Applies each `GET /me` response: session limits, badges, and a refresh of what changed. */
export function addProfileListeners(startListening: StartListening): void {
  startListening({
    matcher: getProfile.matchFulfilled,
    effect: async ({ payload: profile, meta }, { dispatch, getState }) => {
      const state = getState();
      const { requestId, startedTimeStamp: loadedAt = 0 } = getProfile.select()(state);
      // The user signed out while the request was in flight.
      if (requestId !== meta.requestId) return;

      dispatch(reachabilityChanged(true));
      dispatch(limitsMeasured({ ...profile.session, measuredAt: loadedAt }));
      dispatch(entryCached('profile', { data: profile, loadedAt }));

      const previous = selectCacheEntry(state, 'profile');
      const { phase, openedAt } = state.session;
      // Screens load their own data when a session opens.
      if (phase !== 'active' || !previous || previous.loadedAt < openedAt) return;

      const hasNewAlerts = profile.latestAlertAt !== previous.data.latestAlertAt;
      if (hasNewAlerts || profile.toSignCount !== previous.data.toSignCount) {
        dispatch(baseApi.util.invalidateTags(['OrderList', 'Order', 'Alerts']));
      }
      if (hasNewAlerts) await dispatch(presentAlertsAfter(previous.data.latestAlertAt));
    },
  });
}
