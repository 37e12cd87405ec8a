import { createSlice } from '@reduxjs/toolkit';

// Every type is on until it is listed in `muted`, so a type added later starts on.
export const alertPrefsSlice = createSlice({
  name: 'alertPrefs',
  initialState: { mode: 'sound', muted: [] },
  reducers: {
    alertModeChosen(state, { payload: mode }) {
      state.mode = mode;
    },
    alertTypeSwitched(state, { payload: { type, on } }) {
      state.muted = state.muted.filter(each => each !== type);
      if (!on) state.muted.push(type);
    },
  },
});

export const { alertModeChosen, alertTypeSwitched } = alertPrefsSlice.actions;
