import { createSlice } from '@reduxjs/toolkit';

// The token is not here: it lives in the keychain.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, sample: false, expired: false },
  reducers: {
    sessionStarted: (_state, { payload: { user, sample } }) => ({
      user,
      sample,
      expired: false,
    }),
    sessionExpired(state, { payload: why }) {
      state.expired = true;
      state.userDeleted = why === 'userDeleted';
    },
    /** The payload is the id of the account that was left, unless it is gone for good. */
    signedOut: ({ sample }) => ({ user: null, sample, expired: false }),
  },
});

export const { sessionStarted, sessionExpired, signedOut } =
  sessionSlice.actions;
