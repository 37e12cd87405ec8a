import { createSlice } from '@reduxjs/toolkit';
import { vehicleDeleted } from './vehiclesSlice';

/** Takes a vehicle's statuses under `modelName` out of those set aside. */
function takeBack(setAside, vehicleId, modelName) {
  const earlier = setAside[vehicleId] ?? [];
  setAside[vehicleId] = earlier.filter(each => each.modelName !== modelName);
  return earlier.find(each => each.modelName === modelName)?.statuses ?? {};
}

export const recallRecordsSlice = createSlice({
  name: 'recallRecords',
  initialState: {
    // `byVehicle[vehicleId][recallId]` is the driver's status for that recall. Absent is unchecked.
    byVehicle: {},
    // For each vehicle, the `{ modelName, statuses }` of its earlier models, latest first. One may only have been respelled.
    setAside: {},
    // `{ guestId, after }` while an ended guest's recall alerts are still to be fetched.
    endedGuest: null,
  },
  reducers: {
    recallMarked({ byVehicle }, { payload: { vehicleId, recallId, status } }) {
      byVehicle[vehicleId] = { ...byVehicle[vehicleId], [recallId]: status };
    },
    /** Sets the statuses of the model `from` aside, and brings back any of the model `to`. */
    modelChanged(
      { byVehicle, setAside },
      { payload: { vehicleId, from, to } },
    ) {
      const statuses = {
        ...takeBack(setAside, vehicleId, from),
        ...byVehicle[vehicleId],
      };
      byVehicle[vehicleId] = takeBack(setAside, vehicleId, to);
      if (Object.keys(statuses).length > 0)
        setAside[vehicleId].unshift({ modelName: from, statuses });
    },
    /** Where both models have a status, a repair stands, and otherwise the present one. */
    recordsRestored(
      { byVehicle, setAside },
      { payload: { vehicleId, modelName } },
    ) {
      byVehicle[vehicleId] ??= {};
      const present = byVehicle[vehicleId];
      for (const [id, status] of Object.entries(
        takeBack(setAside, vehicleId, modelName),
      ))
        if (
          status === 'repaired' ||
          (present[id] ?? 'unchecked') === 'unchecked'
        )
          present[id] = status;
    },
    endedGuestSet(state, { payload }) {
      state.endedGuest = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(vehicleDeleted, (state, { payload: vehicleId }) => {
      delete state.byVehicle[vehicleId];
      delete state.setAside[vehicleId];
    }),
});

export const { endedGuestSet, modelChanged, recallMarked, recordsRestored } =
  recallRecordsSlice.actions;
