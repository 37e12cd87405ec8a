import { createSlice } from '@reduxjs/toolkit';

export const isInKorea = ({ lat, lng }) =>
  lat > 33 && lat < 38.7 && lng > 124.5 && lng < 132;

// Never saved: an old fix must not pass for where the car is now.
export const locationSlice = createSlice({
  name: 'location',
  initialState: { permission: null, position: null, locating: true },
  reducers: {
    locatingStarted(state) {
      state.locating = true;
    },
    located: (_state, { payload: { permission, position } }) => ({
      permission,
      // There are no stations abroad, so such a position is as good as none.
      position: position && isInKorea(position) ? position : null,
      locating: false,
    }),
  },
});

export const { locatingStarted, located } = locationSlice.actions;

/** Where searches and trips start: the phone's position, else the picked region, else null. */
export const selectOrigin = ({ location, settings }) =>
  location.position ?? settings.region;
