import { useDispatch, useSelector } from 'react-redux';
import { saveState } from '@/store/persistence';
import {
  selectActiveVehicle,
  selectVehicles,
  vehicleActivated,
  vehicleDeleted,
  vehicleSaved,
} from '@/store/slices/vehiclesSlice';

export function useVehicles() {
  const dispatch = useDispatch();
  return {
    vehicles: useSelector(selectVehicles),
    active: useSelector(selectActiveVehicle),
    activate: id => dispatch(vehicleActivated(id)),
    remove: id => dispatch(vehicleDeleted(id)),
    /** Resolves once the vehicle is on disk. */
    save(vehicle) {
      dispatch(
        vehicleSaved({ ...vehicle, createdAt: new Date().toISOString() }),
      );
      return dispatch(saveState());
    },
  };
}
