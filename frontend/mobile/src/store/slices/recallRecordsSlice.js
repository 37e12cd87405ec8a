import { createSlice } from '@reduxjs/toolkit';
import { vehicleDeleted } from './vehiclesSlice';

export const recallRecordsSlice = createSlice({
  name: 'recallRecords',
  initialState: {
    // `byVehicle[vehicleId][recallId]` is the driver's status for that recall. Absent is unchecked.
    byVehicle: {},
    // `{ modelName, statuses }` from before a vehicle's model was edited, which may only have been respelled.
    setAside: {},
  },
  reducers: {
    recallMarked({ byVehicle }, { payload: { vehicleId, recallId, status } }) {
      byVehicle[vehicleId] = { ...byVehicle[vehicleId], [recallId]: status };
    },
    recordsSetAside({ byVehicle, setAside }, { payload: { id, modelName } }) {
      if (!byVehicle[id]) return;
      setAside[id] = { modelName, statuses: byVehicle[id] };
      delete byVehicle[id];
    },
    recordsRestored({ byVehicle, setAside }, { payload: id }) {
      byVehicle[id] = { ...setAside[id]?.statuses, ...byVehicle[id] };
      delete setAside[id];
    },
  },
  extraReducers: builder =>
    builder.addCase(vehicleDeleted, (state, { payload: vehicleId }) => {
      delete state.byVehicle[vehicleId];
      delete state.setAside[vehicleId];
    }),
});

export const { recallMarked, recordsRestored, recordsSetAside } =
  recallRecordsSlice.actions;
