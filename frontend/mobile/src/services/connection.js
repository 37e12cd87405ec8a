import { isAnyOf } from '@reduxjs/toolkit';
import pRetry from 'p-retry';
import { AppState } from 'react-native';
import { connectClient, request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { RequestFailure } from '@/api/RequestFailure';
import { watchNetwork } from '@/device/connectivity';
import { outageEnded } from '@/store/lifecycle';
import {
  cameOnline,
  selectOffline,
  wentOffline,
} from '@/store/slices/connectivitySlice';
import { sessionStarted } from '@/store/slices/sessionSlice';
import { queries, reloadQueries } from './queries';
import { readToken, tokenRefused } from './session';

const FIRST_PROBE_MS = 1000;
const LONGEST_PROBE_MS = 30_000;

/**
 * Offline means that the phone has no network or the backend gave no answer. Any answer ends it.
 * It was an outage only if /health went unanswered too: one call that keeps losing its reply must
 * not set off every sync, its own included, each time that another call gets through.
 */
export const connection = {
  start({ dispatch, getState, listen }) {
    let inOutage = false;
    let isRecovering = false;
    let lostCalls = 0;

    function setReachable(reachable) {
      if (!reachable) lostCalls += 1;
      if (reachable === selectOffline(getState()))
        dispatch(reachable ? cameOnline() : wentOffline());
      if (reachable && inOutage) {
        inOutage = false;
        dispatch(outageEnded());
      }
    }
    connectClient({
      token: () => dispatch(readToken()),
      onSignedOut: (token, why) => dispatch(tokenRefused(token, why)),
      onReachable: setReachable,
    });

    const probe = () =>
      request(ENDPOINTS.health).catch(() => {
        inOutage = selectOffline(getState());
      });
    async function recover() {
      await probe();
      const lostBefore = lostCalls;
      if (!inOutage) await dispatch(reloadQueries());
      if (inOutage || lostCalls > lostBefore)
        throw new RequestFailure('unreachable');
    }
    listen({
      matcher: isAnyOf(wentOffline, outageEnded),
      async effect(action, { cancelActiveListeners, signal }) {
        if (outageEnded.match(action)) return cancelActiveListeners();
        if (isRecovering) return;
        isRecovering = true;
        // It rejects only when it is cancelled.
        await pRetry(recover, {
          forever: true,
          minTimeout: FIRST_PROBE_MS,
          maxTimeout: LONGEST_PROBE_MS,
          signal,
        }).catch(() => {});
        isRecovering = false;
      },
    });
    listen({
      matcher: isAnyOf(outageEnded, sessionStarted),
      effect: () => dispatch(reloadQueries()),
    });

    const stopWatching = watchNetwork(connected => {
      if (!connected) {
        inOutage = true;
        setReachable(false);
      } else if (selectOffline(getState())) probe();
    });
    const { onFocus, onFocusLost } = queries.internalActions;
    const foreground = AppState.addEventListener('change', state => {
      dispatch(state === 'active' ? onFocus() : onFocusLost());
    });
    return () => {
      stopWatching();
      foreground.remove();
    };
  },
};
