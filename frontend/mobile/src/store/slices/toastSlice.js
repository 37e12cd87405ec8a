import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { text: null, serial: 0 },
  reducers: {
    toastShown: ({ serial }, { payload: text }) => ({
      text,
      serial: serial + 1,
    }),
    toastHidden: ({ serial }) => ({ text: null, serial }),
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
