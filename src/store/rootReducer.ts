import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { cacheSlice } from './slices/cacheSlice';
import { capabilitiesSlice } from './slices/capabilitiesSlice';
import { connectivitySlice } from './slices/connectivitySlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';

export const rootReducer = combineSlices(
  baseApi,
  cacheSlice,
  capabilitiesSlice,
  connectivitySlice,
  notificationsSlice,
  preferencesSlice,
  sessionSlice,
);
