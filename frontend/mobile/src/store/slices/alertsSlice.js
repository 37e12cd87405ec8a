import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted, signedOut } from './sessionSlice';

const MAX_HISTORY = 200;
const MAX_SEEN = 500;

/** One event has the same key under every account, though each account's alert has its own id. */
export const eventKey = ({ id, type, targetId, createdAt }) =>
  createdAt ? `${type} ${targetId} ${createdAt}` : id;

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {
    // Newest first.
    history: [],
    // Keys of events already handled. They outlast the history, which a sign-out clears.
    seen: [],
    // How far each account's alerts have been read, by user id.
    cursors: {},
    // The subscriptions that the backend holds for this session, as JSON.
    subscribed: null,
  },
  reducers: {
    /** `alerts` come oldest first. The cursor moves in the same write, so neither is saved alone. */
    alertsReceived(state, { payload: { alerts, receivedAt, userId, cursor } }) {
      if (userId) state.cursors[userId] = cursor;
      if (alerts.length === 0) return;
      const items = alerts.map(({ id, type, targetId, data, createdAt }) => ({
        id,
        type,
        targetId,
        data,
        receivedAt: createdAt ?? receivedAt,
        read: false,
      }));
      state.history = [...items.reverse(), ...state.history].slice(
        0,
        MAX_HISTORY,
      );
      state.seen = [...state.seen, ...alerts.map(eventKey)].slice(-MAX_SEEN);
    },
    alertRead({ history }, { payload: id }) {
      const item = history.find(each => each.id === id);
      if (item) item.read = true;
    },
    allAlertsRead({ history }) {
      for (const item of history) item.read = true;
    },
    subscriptionsSent(state, { payload }) {
      state.subscribed = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, state => {
        state.subscribed = null;
      })
      .addCase(signedOut, state => {
        state.history = [];
      }),
  selectors: {
    selectAlertHistory: ({ history }) => history,
    selectUnreadCount: ({ history }) =>
      history.filter(({ read }) => !read).length,
  },
});

export const { alertsReceived, alertRead, allAlertsRead, subscriptionsSent } =
  alertsSlice.actions;
export const { selectAlertHistory, selectUnreadCount } = alertsSlice.selectors;
