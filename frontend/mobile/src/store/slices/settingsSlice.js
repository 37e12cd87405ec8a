import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    onboarded: false,
    theme: 'system',
    language: 'system',
    card: null,
    navigationApp: null,
    // Where to search, `{ name, lat, lng }`, when there is no position.
    region: null,
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
