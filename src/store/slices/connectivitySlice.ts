import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionOpened } from './sessionSlice';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    connectionChanged: (_state, { payload }: PayloadAction<boolean>) => ({
      isConnected: payload,
      isServerReachable: true,
    }),
    reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isServerReachable = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionOpened, state => {
      state.isServerReachable = true;
    }),
});

export const { connectionChanged, reachabilityChanged } = connectivitySlice.actions;
