import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { text: null, serial: 0 },
  reducers: {
    toastShown: ({ serial }, { payload: text }) => ({
      text,
      serial: serial + 1,
    }),
    // A toast's timer may fire after the next has taken its place.
    toastHidden(state, { payload: serial }) {
      if (serial === state.serial) state.text = null;
    },
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
