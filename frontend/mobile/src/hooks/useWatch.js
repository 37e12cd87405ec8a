import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  findReplacements,
  planOnward,
  switchItinerary,
  switchStop,
} from '@/services/guidance/replanning';
import {
  arrivalConfirmed,
  chargeCorrected,
  selectTrip,
  tripContinued,
  tripEnded,
} from '@/store/slices/watchSlice';

/** The Guidance Watch: `current` (null before the first), its last `reading` and its `replacements`. */
export function useWatch() {
  const dispatch = useDispatch();
  return {
    ...useSelector(state => state.watch),
    stop: () => dispatch(tripEnded('stopped')),
    confirmArrival: () => dispatch(arrivalConfirmed()),
    correctCharge: pct => dispatch(chargeCorrected(pct)),
    searchAgain: () => dispatch(findReplacements()),
    switchStop: choice => dispatch(switchStop(choice)),
    switchItinerary: itinerary => dispatch(switchItinerary(itinerary)),
    planOnward: chargePct => dispatch(planOnward(chargePct)),
    continueTrip: onward => dispatch(tripContinued(onward)),
  };
}

/** The little that other screens show of a trip, or null. It does not change as the car moves. */
export const useWatchSummary = () =>
  useSelector(state => {
    const watch = selectTrip(state);
    return (
      watch && {
        name: watch.stop.name,
        endedBy: watch.endedBy,
        alertedAt: watch.alertedAt,
        outOfReachAt: watch.outOfReachAt,
        reading: state.watch.reading,
      }
    );
  }, shallowEqual);
