import { createSlice } from '@reduxjs/toolkit';

export const subsidySlice = createSlice({
  name: 'subsidy',
  initialState: { myRegionCode: null, modelCode: null, watchedRegionCodes: [] },
  reducers: {
    myRegionChosen(state, { payload: regionCode }) {
      state.myRegionCode = regionCode;
    },
    subsidyModelChosen(state, { payload: modelCode }) {
      state.modelCode = modelCode;
    },
    regionWatchSwitched(state, { payload: { regionCode, on } }) {
      state.watchedRegionCodes = state.watchedRegionCodes.filter(
        code => code !== regionCode,
      );
      if (on) state.watchedRegionCodes.push(regionCode);
    },
  },
});

export const { myRegionChosen, subsidyModelChosen, regionWatchSwitched } =
  subsidySlice.actions;
