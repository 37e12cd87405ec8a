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
  const earlier = setAside[vehicle.id]?.find(({ statuses }) =>
    recalls.some(recall => statusIn(statuses, recall)),
  );
  return {
    query,
    recalls: recalls.map(recall => ({
      ...recall,
      status: statusIn(byVehicle[vehicle.id], recall) ?? 'unchecked',
    })),
    /** The vehicle's earlier model, if statuses were recorded under it for some of these recalls. */
    earlierModel: earlier?.modelName,
    restore: () =>
      dispatch(
        recordsRestored({
          vehicleId: vehicle.id,
          modelName: earlier.modelName,
        }),
      ),
    mark: (recallId, status) =>
      dispatch(recallMarked({ vehicleId: vehicle.id, recallId, status })),
  };
}

/** One recall of the car that an alert names. */
export function useAlertedRecall(car, recallId) {
  const query = useServerData(recallsQuery, carOf(car));
  return {
    query,
    recall: query.data?.recalls.find(({ id }) => id === recallId),
  };
}
