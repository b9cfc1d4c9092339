import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, type Preferences } from '../../services/storedSettings';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (_state, { payload }: PayloadAction<Preferences>) => payload,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
