import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  considerGoingOn,
  skipStop,
  switchToChoice,
  switchToNearest,
  turnBack,
} from '@/services/guidance/decisions';
import { haltOf } from '@/services/guidance/legRules';
import { findOffers } from '@/services/guidance/offers';
import { troubleOf } from '@/services/guidance/tripRules';
import { describeStatus } from '@/services/guidance/wording';
import {
  arrivalConfirmed,
  levelsCorrected,
  stopUndone,
  tripContinued,
  tripStopped,
} from '@/store/slices/watchSlice';
import { useNow } from './useNow';

/** The watch's state, and what the driver can do to its trip. */
export function useWatch() {
  const dispatch = useDispatch();
  return {
    watch: useSelector(state => state.watch),
    stop: () => dispatch(tripStopped()),
    undoStop: () => dispatch(stopUndone()),
    confirmArrival: legIndex => dispatch(arrivalConfirmed(legIndex)),
    correctLevels: levels => dispatch(levelsCorrected(levels)),
    searchAgain: () => dispatch(findOffers()),
    switchToChoice: choice => dispatch(switchToChoice(choice)),
    switchToNearest: station => dispatch(switchToNearest(station)),
    turnBack: () => dispatch(turnBack()),
    skipStop: () => dispatch(skipStop()),
    considerGoingOn: levels => dispatch(considerGoingOn(levels)),
    continueTrip: onward => dispatch(tripContinued(onward)),
  };
}

/** The little that other screens show of a trip, or null. It does not change as the car moves. */
export function useWatchSummary() {
  const { t } = useTranslation();
  useNow();
  return useSelector(({ watch }) => {
    const { trip } = watch;
    if (!trip) return null;
    const { kind, place } = haltOf(trip);
    return {
      kind,
      name: place.name,
      status:
        trip.phase === 'driving'
          ? describeStatus(t, watch, Date.now())
          : t('watch.continue'),
      isAlerted: Boolean(troubleOf(trip)),
    };
  }, shallowEqual);
}
