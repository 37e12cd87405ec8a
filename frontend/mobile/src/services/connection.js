import { AppState } from 'react-native';
import { connectClient, request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { watchNetwork } from '@/device/connectivity';
import {
  cameOnline,
  selectOffline,
  wentOffline,
} from '@/store/slices/connectivitySlice';
import { sessionStarted } from '@/store/slices/sessionSlice';
import { queries } from './queries';
import { readToken, tokenRefused } from './session';

const FIRST_PROBE_MS = 1000;
const LONGEST_PROBE_MS = 30_000;

// The client reports the outcome through onReachable, so a failure needs nothing more.
const probe = () => request(ENDPOINTS.health).catch(() => {});

/** Offline means that the phone has no network or the backend gave no answer. Any answer ends it. */
export const connection = {
  start({ dispatch, getState, listen }) {
    function setReachable(reachable) {
      if (reachable === selectOffline(getState()))
        dispatch(reachable ? cameOnline() : wentOffline());
    }
    connectClient({
      token: () => dispatch(readToken()),
      onSignedOut: token => dispatch(tokenRefused(token)),
      onReachable: setReachable,
    });

    listen({
      actionCreator: wentOffline,
      async effect(_action, { cancelActiveListeners, delay }) {
        cancelActiveListeners();
        for (let waitMs = FIRST_PROBE_MS; ; waitMs *= 2) {
          await delay(Math.min(waitMs, LONGEST_PROBE_MS));
          if (!selectOffline(getState())) return;
          await probe();
        }
      },
    });
    const { onOnline, onFocus, onFocusLost } = queries.internalActions;
    listen({
      predicate: (action, _state, before) =>
        cameOnline.match(action) ||
        (sessionStarted.match(action) && before.session.user !== null),
      effect: () => dispatch(onOnline()),
    });

    const stopWatching = watchNetwork(connected => {
      if (!connected) setReachable(false);
      else if (selectOffline(getState())) probe();
    });
    const foreground = AppState.addEventListener('change', state => {
      dispatch(state === 'active' ? onFocus() : onFocusLost());
    });
    return () => {
      stopWatching();
      foreground.remove();
    };
  },
};
