import { useDispatch, useSelector } from 'react-redux';
import { recallsQuery } from '@/services/announcements';
import { recallMarked } from '@/store/slices/recallRecordsSlice';
import { useServerData } from './useServerData';

const NEXT_STATUS = {
  unchecked: 'affected',
  affected: 'notAffected',
  notAffected: 'repaired',
  repaired: 'unchecked',
};

/** A vehicle's recalls, and the status that the driver has recorded for each. */
export function useRecalls({ id: vehicleId, modelCode, modelName }) {
  const dispatch = useDispatch();
  const records = useSelector(
    state => state.recallRecords.byVehicle[vehicleId],
  );
  const statusOf = recallId => records?.[recallId] ?? 'unchecked';
  return {
    query: useServerData(
      recallsQuery,
      modelCode ? { modelCode } : { modelName },
    ),
    statusOf,
    advance: recallId =>
      dispatch(
        recallMarked({
          vehicleId,
          recallId,
          status: NEXT_STATUS[statusOf(recallId)],
        }),
      ),
  };
}
