import { createSlice } from '@reduxjs/toolkit';
import { favoriteRemoved, favoriteSaved } from './favoritesSlice';
import { signedOut } from './sessionSlice';

const favoritesEdit = (editId, favorites, removed = []) => ({
  id: editId,
  endpoint: 'editFavorites',
  body: {
    editId,
    favorites: favorites.map(({ name, ...favorite }) => favorite),
    removed,
  },
});

/** Writes that wait for the backend, oldest first. It applies each id once, so a resend is harmless. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [], lastRefusal: null },
  reducers: {
    reportQueued({ entries }, { payload: report }) {
      entries.push({ id: report.id, endpoint: 'sendReport', body: report });
    },
    favoritesQueued({ entries }, { payload: { editId, favorites } }) {
      entries.push(favoritesEdit(editId, favorites));
    },
    entrySettled(state, { payload: { id, refusal } }) {
      if (refusal) state.lastRefusal = { id, message: refusal };
      state.entries = state.entries.filter(entry => entry.id !== id);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(
        favoriteSaved,
        ({ entries }, { payload: { editId, favorite } }) => {
          entries.push(favoritesEdit(editId, [favorite]));
        },
      )
      .addCase(
        favoriteRemoved,
        ({ entries }, { payload: { editId, stationId } }) => {
          entries.push(favoritesEdit(editId, [], [stationId]));
        },
      )
      .addCase(signedOut, state => {
        state.entries = state.entries.filter(
          ({ endpoint }) => endpoint !== 'editFavorites',
        );
      }),
  selectors: { selectOutbox: ({ entries }) => entries },
});

export const { reportQueued, favoritesQueued, entrySettled } =
  outboxSlice.actions;
export const { selectOutbox } = outboxSlice.selectors;
