import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { findReplacements } from '@/services/guidance/replacements';
import {
  chargeCorrected,
  selectRunningWatch,
  watchEnded,
  watchSwitched,
} from '@/store/slices/watchSlice';

/** The Guidance Watch: `current` (null before the first), its last `reading` and its `replacements`. */
export function useWatch() {
  const dispatch = useDispatch();
  return {
    ...useSelector(state => state.watch),
    stop: () => dispatch(watchEnded('stopped')),
    /** A plug-in hybrid may turn to a fuel station, where there is nothing to watch. */
    switchTo: choice =>
      dispatch(
        choice.stopKind === 'charge'
          ? watchSwitched({ choice, at: Date.now() })
          : watchEnded('replaced'),
      ),
    correctCharge: pct => dispatch(chargeCorrected(pct)),
    searchAgain: () => dispatch(findReplacements()),
  };
}

/** The little that other screens show of a running watch. It does not change as the car moves. */
export const useWatchSummary = () =>
  useSelector(state => {
    const watch = selectRunningWatch(state);
    return {
      name: watch?.stop.name,
      isAlerted: watch?.state === 'alerted',
      reading: state.watch.reading,
    };
  }, shallowEqual);
