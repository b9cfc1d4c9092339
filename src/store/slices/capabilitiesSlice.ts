import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BiometryType, NotificationPermission } from '../../services/platformServices';

/** What the operating system allows. The user can change it while the app is in the background. */
interface CapabilitiesState {
  biometryType: BiometryType | null;
  notificationPermission: NotificationPermission;
}

const initialState: CapabilitiesState = {
  biometryType: null,
  notificationPermission: 'undetermined',
};

export const capabilitiesSlice = createSlice({
  name: 'capabilities',
  initialState,
  reducers: {
    capabilitiesChanged: (state, { payload }: PayloadAction<Partial<CapabilitiesState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { capabilitiesChanged } = capabilitiesSlice.actions;
