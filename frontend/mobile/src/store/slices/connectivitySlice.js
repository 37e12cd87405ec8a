import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { offline: false },
  reducers: {
    wentOffline: () => ({ offline: true }),
    cameOnline: () => ({ offline: false }),
  },
  selectors: { selectOffline: ({ offline }) => offline },
});

export const { wentOffline, cameOnline } = connectivitySlice.actions;
export const { selectOffline } = connectivitySlice.selectors;
