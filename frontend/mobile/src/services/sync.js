import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
// Version 7 calls AbortSignal.throwIfAborted, which React Native lacks.
import pRetry from 'p-retry';
import { isTemporary } from '@/api/RequestFailure';
import { appOpened, outageEnded } from '@/store/lifecycle';
import { sessionStarted } from '@/store/slices/sessionSlice';
import { queries } from './queries';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

const isSyncTrigger = isAnyOf(
  appOpened,
  outageEnded,
  sessionStarted,
  queries.internalActions.onFocus,
);

/** Makes a thunk of `work` that waits for the last one of the same name, so that two never overlap. */
export const serialized =
  (name, work) =>
  (dispatch, _getState, { locks, closing }) =>
    (locks[name] ??= new Mutex()).runExclusive(
      () => closing.aborted || dispatch(work),
    );

/**
 * Dispatches `work` when the app opens, comes to the front, gets over an outage or gets a session, and
 * whenever `when(action, state, before)`. After a failure that may pass, it tries again with backoff.
 */
export function syncWithRetry({ dispatch, listen }, work, when = () => false) {
  listen({
    predicate: (action, state, before) =>
      isSyncTrigger(action) || when(action, state, before),
    async effect(_action, { cancelActiveListeners, signal }) {
      cancelActiveListeners();
      // It rejects once it is refused for good, or replaced by a newer round.
      await pRetry(() => dispatch(work), {
        forever: true,
        minTimeout: FIRST_RETRY_MS,
        maxTimeout: LONGEST_RETRY_MS,
        shouldRetry: isTemporary,
        signal,
      }).catch(() => {});
    },
  });
}
