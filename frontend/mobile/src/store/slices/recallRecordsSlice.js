import { createSlice } from '@reduxjs/toolkit';
import { vehicleDeleted } from './vehiclesSlice';

/** `byVehicle[vehicleId][recallId]` is the driver's status for that recall. Absent is unchecked. */
export const recallRecordsSlice = createSlice({
  name: 'recallRecords',
  initialState: { byVehicle: {} },
  reducers: {
    recallMarked({ byVehicle }, { payload: { vehicleId, recallId, status } }) {
      byVehicle[vehicleId] = { ...byVehicle[vehicleId], [recallId]: status };
    },
  },
  extraReducers: builder =>
    builder.addCase(vehicleDeleted, ({ byVehicle }, { payload: vehicleId }) => {
      delete byVehicle[vehicleId];
    }),
});

export const { recallMarked } = recallRecordsSlice.actions;
