import { createSlice } from '@reduxjs/toolkit';

function activate({ all }, id) {
  for (const vehicle of all) vehicle.isActive = vehicle.id === id;
}

export const vehiclesSlice = createSlice({
  name: 'vehicles',
  initialState: { all: [] },
  reducers: {
    /** Replaces the vehicle with this id, or adds it as the active one. */
    vehicleSaved(state, { payload: vehicle }) {
      const index = state.all.findIndex(({ id }) => id === vehicle.id);
      if (index >= 0) {
        const { isActive, createdAt } = state.all[index];
        state.all[index] = { ...vehicle, isActive, createdAt };
      } else {
        state.all.push({ ...vehicle });
        activate(state, vehicle.id);
      }
    },
    chargingFound({ all }, { payload: { id, changes } }) {
      Object.assign(
        all.find(vehicle => vehicle.id === id),
        changes,
      );
    },
    vehicleActivated: (state, { payload: id }) => activate(state, id),
    vehicleDeleted(state, { payload: id }) {
      state.all = state.all.filter(vehicle => vehicle.id !== id);
      if (!state.all.some(({ isActive }) => isActive))
        activate(state, state.all[0]?.id);
    },
  },
  selectors: {
    selectVehicles: ({ all }) => all,
    selectActiveVehicle: ({ all }) => all.find(({ isActive }) => isActive),
  },
});

export const { chargingFound, vehicleSaved, vehicleActivated, vehicleDeleted } =
  vehiclesSlice.actions;
export const { selectVehicles, selectActiveVehicle } = vehiclesSlice.selectors;
