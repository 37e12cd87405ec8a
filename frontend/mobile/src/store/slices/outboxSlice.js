import { createSlice } from '@reduxjs/toolkit';
import { favoriteRemoved, favoriteSaved } from './favoritesSlice';
import { sessionStarted, signedOut } from './sessionSlice';

export const isReport = ({ endpoint }) => endpoint === 'sendReport';
export const isFavoriteEdit = entry => !isReport(entry);

const favoriteChange = ({
  editId,
  favorite: { name, ...defaults },
  changes,
  onlyIfPresent,
}) => ({
  id: editId,
  endpoint: 'changeFavorite',
  body: { editId, defaults, changes, onlyIfPresent },
});

/** Writes that wait for the backend, oldest first. It applies each id once, so a resend is harmless. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {
    entries: [],
    // By user id: the unsent favorite edits of an account that was left, until it signs in here again.
    parked: {},
    lastRefusal: null,
  },
  reducers: {
    reportQueued({ entries }, { payload: report }) {
      entries.push({ id: report.id, endpoint: 'sendReport', body: report });
    },
    /** A guest's unsent edits give way to their outcome, which adds to the next user's favorites and erases nothing. */
    favoritesCarriedOver(state, { payload: edits }) {
      state.entries = [
        ...state.entries.filter(isReport),
        ...edits.map(favoriteChange),
      ];
    },
    entrySettled(state, { payload: { id, refusal } }) {
      if (refusal) state.lastRefusal = { id, message: refusal };
      state.entries = state.entries.filter(entry => entry.id !== id);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(favoriteSaved, ({ entries }, { payload: edit }) => {
        entries.push(favoriteChange(edit));
      })
      .addCase(
        favoriteRemoved,
        ({ entries }, { payload: { editId, stationId } }) => {
          entries.push({
            id: editId,
            endpoint: 'editFavorites',
            body: { editId, favorites: [], removed: [stationId] },
          });
        },
      )
      .addCase(signedOut, (state, { payload: accountId }) => {
        const edits = state.entries.filter(isFavoriteEdit);
        if (accountId && edits.length > 0) state.parked[accountId] = edits;
        state.entries = state.entries.filter(isReport);
      })
      .addCase(sessionStarted, ({ entries, parked }, { payload: { user } }) => {
        entries.unshift(...(parked[user.id] ?? []));
        delete parked[user.id];
      }),
  selectors: { selectOutbox: ({ entries }) => entries },
});

export const { reportQueued, favoritesCarriedOver, entrySettled } =
  outboxSlice.actions;
export const { selectOutbox } = outboxSlice.selectors;
