import { isAnyOf } from '@reduxjs/toolkit';
import { appOpened } from '@/store/lifecycle';
import { cameOnline } from '@/store/slices/connectivitySlice';
import { located } from '@/store/slices/locationSlice';
import {
  chargeCorrected,
  selectRunningWatch,
  selectTrip,
  tripEnded,
} from '@/store/slices/watchSlice';
import { startAlerting } from './alerting';
import { trackCar } from './carTracking';
import { watchChargers } from './chargerWatch';
import { findReplacements } from './replanning';
import { PAUSE_LIFETIME_MS } from './rules';

const targetKey = watch => watch && `${watch.stationId}-${watch.startedAt}`;

/** Runs the Guidance Watch for as long as the store holds one, so it also resumes after a restart. */
export const guidance = {
  start(app) {
    const { dispatch, getState, listen } = app;
    let target = null;
    let tracking = null;

    function followStore() {
      const watch = selectRunningWatch(getState());
      // Only screens read the permission, so a headless start, where Android forbids the service, skips this.
      const canTrack = watch && getState().location.permission === 'granted';
      if (canTrack) tracking ??= trackCar(app);
      else {
        tracking?.stop();
        tracking = null;
      }
      if (targetKey(watch) === (target?.key ?? null)) return;
      target?.stop();
      target = watch && {
        key: targetKey(watch),
        ...watchChargers(dispatch, watch),
      };
      target?.poll();
    }

    // Each return to the app ends in `located`.
    listen({
      actionCreator: located,
      effect: () => tracking?.retry(),
    });
    listen({
      matcher: isAnyOf(appOpened, located),
      effect() {
        const endedAt = selectTrip(getState())?.endedAt;
        if (Date.now() - endedAt > PAUSE_LIFETIME_MS)
          dispatch(tripEnded('none'));
      },
    });
    listen({
      predicate: (action, state, before) =>
        appOpened.match(action) ||
        located.match(action) ||
        state.watch.current !== before.watch.current,
      effect: followStore,
    });
    listen({
      matcher: isAnyOf(cameOnline, located),
      effect: () => target?.poll(),
    });
    listen({
      matcher: isAnyOf(cameOnline, located, chargeCorrected),
      effect: () => dispatch(findReplacements()),
    });
    startAlerting(app);

    return () => {
      target?.stop();
      tracking?.stop();
    };
  },
};
