import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectActiveVehicle } from './vehiclesSlice';

const DEFAULT_RADIUS_KM = 5;

/** What Home shows. A null `kind` and absent filters follow the active vehicle. */
export const nearbySlice = createSlice({
  name: 'nearby',
  initialState: {
    kind: null,
    sort: 'price',
    lastCentre: null,
    filters: { fuel: {}, charge: {} },
  },
  reducers: {
    kindChosen(state, { payload: kind }) {
      state.kind = kind;
    },
    sortChosen(state, { payload: sort }) {
      state.sort = sort;
    },
    centreSearched(state, { payload: centre }) {
      state.lastCentre = centre;
    },
    filtersChosen(state, { payload: { kind, filters } }) {
      state.filters[kind] = filters;
    },
    /** Drops the choices that were made for the last car. */
    activeVehicleChanged(state) {
      state.kind = null;
      delete state.filters.fuel.fuelType;
      delete state.filters.charge.connectors;
      delete state.filters.charge.speed;
    },
  },
});

export const {
  activeVehicleChanged,
  centreSearched,
  kindChosen,
  sortChosen,
  filtersChosen,
} = nearbySlice.actions;

export const selectNearbyChoices = createSelector(
  [state => state.nearby, selectActiveVehicle],
  (nearby, vehicle) => {
    const kind =
      nearby.kind ?? (vehicle?.powertrain === 'EV' ? 'charge' : 'fuel');
    const usualFuel = vehicle?.fuelType ?? 'gasoline';
    const defaults = {
      radius: DEFAULT_RADIUS_KM,
      ...(kind === 'fuel'
        ? { fuelType: usualFuel }
        : { connectors: vehicle?.connectors ?? [] }),
    };
    return {
      kind,
      sort: nearby.sort,
      lastCentre: nearby.lastCentre,
      fuelType: nearby.filters.fuel.fuelType ?? usualFuel,
      defaults,
      filters: { ...defaults, ...nearby.filters[kind] },
    };
  },
);
