import { activeVehicleChanged } from '@/store/slices/nearbySlice';
import { selectActiveVehicle } from '@/store/slices/vehiclesSlice';

function whatItTakes(state) {
  const { id, powertrain, fuelType, connectors } =
    selectActiveVehicle(state) ?? {};
  return [id, powertrain, fuelType, connectors].join();
}

/** Home starts afresh for another active car, or when that car's fuel or connectors are edited. */
export const followVehicle = {
  start({ dispatch, listen }) {
    listen({
      predicate: (_action, state, before) =>
        state.vehicles !== before.vehicles &&
        whatItTakes(state) !== whatItTakes(before),
      effect: () => dispatch(activeVehicleChanged()),
    });
  },
};
