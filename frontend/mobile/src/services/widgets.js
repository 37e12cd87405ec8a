import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { plugsIn } from '#rules';
import { publishWidgetSnapshot } from '@/device/widgets';
import { selectFavorites } from '@/store/slices/favoritesSlice';
import { selectActiveVehicle } from '@/store/slices/vehiclesSlice';
import { serialized, syncWithRetry } from './sync';
import { stationsByIdQuery } from './stations';
import { buildWidgetSnapshot, favoritesByPanel } from './widgetSnapshot';

const renew = serialized('widgets', async (dispatch, getState) => {
  const state = getState();
  const favorites = selectFavorites(state);
  const { fuel, charge } = favoritesByPanel(favorites);
  const ids = [...fuel, ...charge].map(({ stationId }) => stationId);
  const { data: reply } = ids.length
    ? await dispatch(
        stationsByIdQuery.initiate(ids, {
          subscribe: false,
          forceRefetch: true,
        }),
      )
    : {};
  const vehicle = selectActiveVehicle(state);
  const need =
    vehicle && plugsIn(vehicle) ? { connectors: vehicle.connectors } : {};
  publishWidgetSnapshot(
    buildWidgetSnapshot({
      favorites,
      reply,
      need,
      sample: state.session.sample,
      now: Date.now(),
    }),
  );
});

const shownFrom = state => [
  state.favorites.all,
  state.vehicles,
  state.settings.language,
  state.alerts.history[0]?.id,
];

/** Writes the widgets' snapshot whenever it may have changed, and as the driver leaves for the home screen. */
export const widgets = {
  start(app) {
    syncWithRetry(
      app,
      renew,
      (_action, state, before) =>
        !shallowEqual(shownFrom(state), shownFrom(before)),
    );
    const leaving = AppState.addEventListener('change', appState => {
      if (appState === 'background') app.dispatch(renew);
    });
    return () => leaving.remove();
  },
  background: ({ dispatch }) => dispatch(renew),
};
