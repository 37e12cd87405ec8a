import { request, sessionToken } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { subscriptionsSent } from '@/store/slices/alertsSlice';
import { selectVehicles } from '@/store/slices/vehiclesSlice';
import { serialized, syncWithRetry } from '../sync';

const wantedBy = state => ({
  subsidyRegions: state.subsidy.watchedRegionCodes,
  models: selectVehicles(state).map(({ modelCode, modelName }) => ({
    modelCode: modelCode ?? undefined,
    modelName,
  })),
});

// The whole list is worked out afresh each time, so changes made offline need no queue.
const send = serialized('subscribing', async (dispatch, getState) => {
  await sessionToken();
  const state = getState();
  const body = wantedBy(state);
  if (JSON.stringify(body) === state.alerts.subscribed) return;
  // Until the reply comes, the backend may hold either list.
  dispatch(subscriptionsSent(null));
  await request(ENDPOINTS.editSubscriptions, { body });
  if (getState().session.user === state.session.user)
    dispatch(subscriptionsSent(JSON.stringify(body)));
});

/** Tells the backend which regions and car models this phone wants alerts for. */
export const subscriptions = {
  start: app =>
    syncWithRetry(
      app,
      send,
      (_action, state, before) =>
        state.vehicles !== before.vehicles || state.subsidy !== before.subsidy,
    ),
  background: ({ dispatch }) => dispatch(send),
};
