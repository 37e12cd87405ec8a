import { useDispatch, useSelector } from 'react-redux';
import { submitReport } from '@/services/outbox';
import { selectOutbox } from '@/store/slices/outboxSlice';

export function useReports(stationId) {
  const dispatch = useDispatch();
  const entries = useSelector(selectOutbox);
  return {
    queuedCount: entries.filter(({ body }) => body.stationId === stationId)
      .length,
    submit: report => dispatch(submitReport({ ...report, stationId })),
  };
}
