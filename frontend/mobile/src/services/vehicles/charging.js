import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { chargingFound, selectVehicles } from '@/store/slices/vehiclesSlice';
import { syncWithRetry } from '../sync';
import { chargingChanges } from './rules';

/** Keeps each saved EV's charging figures those of its model, unless its driver typed them. */
export const vehicleCharging = {
  start(app) {
    // Each car is asked about once in a launch.
    const replies = new Map();

    async function fillIn(dispatch, getState) {
      const saved = () => selectVehicles(getState());
      for (const asked of saved().filter(each => each.powertrain === 'EV')) {
        const { modelCode, modelName, batteryKWh, year } = asked;
        const params = { modelCode, modelName, batteryKWh, year };
        const key = JSON.stringify(params);
        if (!replies.has(key))
          replies.set(key, await request(ENDPOINTS.modelCharging, { params }));
        // A vehicle that was edited meanwhile has started a round of its own.
        const vehicle = saved().find(({ id }) => id === asked.id);
        const changes =
          vehicle === asked && chargingChanges(vehicle, replies.get(key));
        if (changes) dispatch(chargingFound({ id: vehicle.id, changes }));
      }
    }
    syncWithRetry(
      app,
      fillIn,
      (_action, state, before) => state.vehicles !== before.vehicles,
    );
  },
};
