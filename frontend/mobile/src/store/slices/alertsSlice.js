import { createSlice } from '@reduxjs/toolkit';
import { ALERT_TYPES, MAX_ALERT_HISTORY } from '#rules';
import { sessionStarted, signedOut } from './sessionSlice';

const MAX_SEEN = 500;

/** One event has the same key under every account, though each account's alert has its own id. */
export function eventKey({ id, type, targetId, createdAt, data }) {
  if (!createdAt) return id;
  // A recall alerts once for each car.
  const car = data.year
    ? [data.modelName, data.year, data.powertrain, data.fuelType]
    : [];
  return [type, targetId, createdAt, ...car.filter(Boolean)].join(' ');
}

const isKept = ({ type, read }, index) =>
  index < MAX_ALERT_HISTORY || (!read && ALERT_TYPES[type]?.keptUntilRead);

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
    // Why the backend refused the latest, if it did.
    refusal: null,
  },
  reducers: {
    /** `alerts` come oldest first. The cursor moves in the same write, so neither is saved alone. */
    alertsReceived(state, { payload: { alerts, receivedAt, userId, cursor } }) {
      if (userId) state.cursors[userId] = cursor;
      if (alerts.length === 0) return;
      const items = alerts.map(
        ({ id, type, targetId, data, createdAt, stillTrue }) => ({
          id,
          type,
          targetId,
          data,
          receivedAt: createdAt ?? receivedAt,
          // An alert that is delivered late has the figures of its delivery.
          figuresAt: receivedAt,
          read: false,
          outdated: !stillTrue,
        }),
      );
      state.history = [...items.reverse(), ...state.history].filter(isKept);
      state.seen = [...state.seen, ...alerts.map(eventKey)].slice(-MAX_SEEN);
    },
    alertsRead({ history }, { payload: ids }) {
      for (const item of history) if (ids.includes(item.id)) item.read = true;
    },
    alertsOutdated({ history }, { payload: ids }) {
      for (const item of history)
        if (ids.includes(item.id)) item.outdated = true;
    },
    allAlertsRead({ history }) {
      for (const item of history) item.read = true;
    },
    subscriptionsSent(state, { payload }) {
      state.subscribed = payload;
      if (payload) state.refusal = null;
    },
    subscriptionsRefused(state, { payload: message }) {
      state.refusal = message;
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

export const {
  alertsReceived,
  alertsRead,
  alertsOutdated,
  allAlertsRead,
  subscriptionsRefused,
  subscriptionsSent,
} = alertsSlice.actions;
export const { selectAlertHistory, selectUnreadCount } = alertsSlice.selectors;
