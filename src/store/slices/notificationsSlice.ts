import type { PushMessage } from '@paraphe/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_TRACKED_ALERTS = 1000;

interface NotificationsState {
  presentedAlertIds: string[];
  tappedAlertIds: string[];
  /** The tapped notification whose order opens after authentication. */
  pendingTap: PushMessage | null;
}

const initialState: NotificationsState = {
  presentedAlertIds: [],
  tappedAlertIds: [],
  pendingTap: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationPresented: (state, { payload }: PayloadAction<string>) => {
      state.presentedAlertIds = [...state.presentedAlertIds, payload].slice(-MAX_TRACKED_ALERTS);
    },
    notificationTapped: (state, { payload }: PayloadAction<PushMessage>) => {
      state.tappedAlertIds = [...state.tappedAlertIds, payload.alertId].slice(-MAX_TRACKED_ALERTS);
      state.pendingTap = payload;
    },
    pendingTapHandled: state => {
      state.pendingTap = null;
    },
  },
  selectors: { selectPendingTap: state => state.pendingTap },
});

export const { notificationPresented, notificationTapped, pendingTapHandled } =
  notificationsSlice.actions;
export const { selectPendingTap } = notificationsSlice.selectors;
