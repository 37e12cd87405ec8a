import { isAnyOf } from '@reduxjs/toolkit';
import { isTemporary } from '@/api/RequestFailure';
import { appOpened } from '@/store/lifecycle';
import { cameOnline } from '@/store/slices/connectivitySlice';
import { sessionStarted } from '@/store/slices/sessionSlice';
import { queries } from './queries';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;

const isSyncTrigger = isAnyOf(
  appOpened,
  cameOnline,
  sessionStarted,
  queries.internalActions.onFocus,
);

/** Makes a thunk of `work` that waits for the last one of the same name, so that two never overlap. */
export const serialized =
  (name, work) =>
  (dispatch, _getState, { turns, closing }) => {
    const run = () => closing.aborted || dispatch(work);
    turns[name] = Promise.resolve(turns[name]).then(run, run);
    return turns[name];
  };

/**
 * Dispatches `work` when the app opens, comes to the front, comes online or gets a session, and whenever
 * `when(action, state, before)`. After a failure that may pass, it tries again with backoff.
 */
export function syncWithRetry({ dispatch, listen }, work, when = () => false) {
  listen({
    predicate: (action, state, before) =>
      isSyncTrigger(action) || when(action, state, before),
    async effect(_action, { cancelActiveListeners, delay }) {
      cancelActiveListeners();
      for (let waitMs = FIRST_RETRY_MS; ; waitMs *= 2) {
        const again = await dispatch(work).then(() => false, isTemporary);
        if (!again) return;
        await delay(Math.min(waitMs, LONGEST_RETRY_MS));
      }
    },
  });
}
