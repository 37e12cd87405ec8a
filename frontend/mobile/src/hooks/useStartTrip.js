import { useDispatch } from 'react-redux';
import { saveState } from '@/store/persistence';
import { watchEnded, watchStarted } from '@/store/slices/watchSlice';

/** Returns the function that starts an option: a charging stop is watched, and any older watch ends. */
export function useStartTrip() {
  const dispatch = useDispatch();
  return async (plan, request, option) => {
    dispatch(
      option.stopKind === 'charge'
        ? watchStarted({ planId: plan.id, request, option, at: Date.now() })
        : watchEnded('replaced'),
    );
    // The system may close the app once another is in front. The store reports a failed write itself.
    await dispatch(saveState()).catch(() => {});
  };
}
