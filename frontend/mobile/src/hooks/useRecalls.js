import { useDispatch, useSelector } from 'react-redux';
import { carOf, recallsQuery } from '@/services/announcements';
import {
  recallMarked,
  recordsRestored,
} from '@/store/slices/recallRecordsSlice';
import { useServerData } from './useServerData';

// A recall that was once listed twice may have its status under either id.
const statusIn = (statuses, { id, formerIds = [] }) =>
  [id, ...formerIds].map(each => statuses?.[each]).find(Boolean);

/** A vehicle's recalls, each with the `status` that the driver has recorded. */
export function useRecalls(vehicle) {
  const dispatch = useDispatch();
  const { byVehicle, setAside } = useSelector(state => state.recallRecords);
  const query = useServerData(recallsQuery, carOf(vehicle));
  const recalls = query.data?.recalls ?? [];
  const earlier = setAside[vehicle.id];
  return {
    query,
    recalls: recalls.map(recall => ({
      ...recall,
      status: statusIn(byVehicle[vehicle.id], recall) ?? 'unchecked',
    })),
    /** The vehicle's earlier model, if statuses were recorded under it for some of these recalls. */
    earlierModel:
      recalls.some(recall => statusIn(earlier?.statuses, recall)) &&
      earlier.modelName,
    restore: () => dispatch(recordsRestored(vehicle.id)),
    mark: (recallId, status) =>
      dispatch(recallMarked({ vehicleId: vehicle.id, recallId, status })),
  };
}
