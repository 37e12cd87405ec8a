import { createSlice } from '@reduxjs/toolkit';

/** Ids of inbox items: removed from the list, never to pop up again, and closed until the next launch. */
export const inboxSlice = createSlice({
  name: 'inbox',
  initialState: { dismissed: [], popupsSeen: [], popupsClosed: [] },
  reducers: {
    inboxItemDismissed({ dismissed }, { payload: id }) {
      dismissed.push(id);
    },
    popupClosed(state, { payload: { id, forGood } }) {
      state[forGood ? 'popupsSeen' : 'popupsClosed'].push(id);
    },
  },
});

export const { inboxItemDismissed, popupClosed } = inboxSlice.actions;
