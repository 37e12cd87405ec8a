import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

/** Each is the backend's favorite plus the station's `name`, so that the list reads well offline. */
export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: { all: [] },
  reducers: {
    /** Adds `favorite` unless its station is one already, then sets the fields in `changes`. */
    favoriteSaved({ all }, { payload: { favorite, changes } }) {
      const kept = all.find(
        ({ stationId }) => stationId === favorite.stationId,
      );
      if (kept)
        Object.assign(kept, { name: favorite.name ?? kept.name }, changes);
      else all.push({ ...favorite, ...changes });
    },
    favoriteRemoved(state, { payload: { stationId } }) {
      state.all = state.all.filter(
        favorite => favorite.stationId !== stationId,
      );
    },
    favoritesReceived(state, { payload: favorites }) {
      const names = new Map(
        state.all.map(({ stationId, name }) => [stationId, name]),
      );
      state.all = favorites.map(favorite => ({
        name: names.get(favorite.stationId),
        ...favorite,
      }));
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => ({ all: [] })),
  selectors: { selectFavorites: ({ all }) => all },
});

export const { favoriteSaved, favoriteRemoved, favoritesReceived } =
  favoritesSlice.actions;
export const { selectFavorites } = favoritesSlice.selectors;
