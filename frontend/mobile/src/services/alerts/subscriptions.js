import { CONNECTORS, koreanDate, plugsIn } from '#rules';
import { request, sessionToken } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { isTemporary } from '@/api/RequestFailure';
import { i18n } from '@/i18n';
import {
  subscriptionsRefused,
  subscriptionsSent,
} from '@/store/slices/alertsSlice';
import { toastShown } from '@/store/slices/toastSlice';
import {
  selectActiveVehicle,
  selectVehicles,
} from '@/store/slices/vehiclesSlice';
import { carOf } from '../announcements';
import { serialized, syncWithRetry } from '../sync';

/** The active vehicle's connectors, or while it has none, those of the driver's other vehicles. */
function connectorsOf(state) {
  const active = selectActiveVehicle(state);
  const vehicles = active && plugsIn(active) ? [active] : selectVehicles(state);
  return CONNECTORS.filter(connector =>
    vehicles.some(({ connectors }) => connectors?.includes(connector)),
  );
}

const wantedBy = state => ({
  subsidyRegions: state.subsidy.watchedRegionCodes,
  models: selectVehicles(state).map(carOf),
  connectors: connectorsOf(state),
});

// The whole list is worked out afresh each time, so changes made offline need no queue.
export const subscribe = serialized(
  'subscribing',
  async (dispatch, getState) => {
    await sessionToken();
    const state = getState();
    const body = wantedBy(state);
    // Sent anew each month, since the backend forgets those of a guest who stays away for a year.
    const sent = JSON.stringify({
      ...body,
      month: koreanDate(Date.now()).slice(0, 7),
    });
    if (sent === state.alerts.subscribed) return;
    // Until the reply comes, the backend may hold either list.
    dispatch(subscriptionsSent(null));
    try {
      await request(ENDPOINTS.editSubscriptions, { body });
    } catch (failure) {
      if (isTemporary(failure)) throw failure;
      // The notice stays on the screens that it concerns; the toast is for whichever is in front.
      if (!state.alerts.refusal)
        dispatch(toastShown(i18n.t('alerts.notSubscribed')));
      dispatch(subscriptionsRefused(failure.message));
      return;
    }
    if (getState().session.user === state.session.user)
      dispatch(subscriptionsSent(sent));
  },
);

/** Tells the backend which regions, cars and connectors this phone wants alerts for. */
export const subscriptions = {
  start: app =>
    syncWithRetry(
      app,
      subscribe,
      (_action, state, before) =>
        state.vehicles !== before.vehicles || state.subsidy !== before.subsidy,
    ),
  background: ({ dispatch }) => dispatch(subscribe),
};
