import { modelChanged } from '@/store/slices/recallRecordsSlice';
import { selectVehicles, vehicleSaved } from '@/store/slices/vehiclesSlice';

/** One recall can name several models, so a repair recorded for one must not pass to the next. */
export const recallRecords = {
  start: ({ dispatch, listen }) =>
    listen({
      actionCreator: vehicleSaved,
      effect({ payload: { id, modelName } }, { getOriginalState }) {
        const before = selectVehicles(getOriginalState()).find(
          vehicle => vehicle.id === id,
        );
        if (before && before.modelName !== modelName)
          dispatch(
            modelChanged({
              vehicleId: id,
              from: before.modelName,
              to: modelName,
            }),
          );
      },
    }),
};
