import { isAnyOf } from '@reduxjs/toolkit';
import { appOpened } from '@/store/lifecycle';
import { recordAlert } from '@/services/alerts';
import { cameOnline } from '@/store/slices/connectivitySlice';
import { located } from '@/store/slices/locationSlice';
import {
  chargeCorrected,
  chargersRead,
  selectRunningWatch,
} from '@/store/slices/watchSlice';
import { trackCar } from './carTracking';
import { watchChargers } from './chargerWatch';
import { findReplacements } from './replacements';

// The alert says how many alternatives there are, but a slow search must not hold it back.
const ALERT_PATIENCE_MS = 4000;

const targetKey = watch => watch && `${watch.stationId}-${watch.startedAt}`;

/** Raises the alert of this filling. Its id is stable, so a restart repeats the search but not the alert. */
async function alertOnce({ dispatch, getState, delay }) {
  const { stationId, stop, alertedAt } = selectRunningWatch(getState());
  await Promise.race([dispatch(findReplacements()), delay(ALERT_PATIENCE_MS)]);
  if (selectRunningWatch(getState())?.alertedAt !== alertedAt) return;
  await dispatch(
    recordAlert({
      id: `guidance-${stationId}-${alertedAt}`,
      type: 'guidance',
      targetId: stationId,
      data: {
        stationName: stop.name,
        alternatives: getState().watch.replacements.choices?.length,
      },
    }),
  );
}

// A filling is confirmed by the first full reading, also the first after a restart.
const confirmsFilling = (action, state, before) =>
  chargersRead.match(action) &&
  state.watch.current?.state === 'alerted' &&
  (before.watch.current.state === 'watching' || !before.watch.reading);

/** Runs the Guidance Watch for as long as the store holds one, so it also resumes after a restart. */
export const guidance = {
  start(app) {
    const { dispatch, getState, listen } = app;
    let target = null;
    let stopTracking = null;

    function followStore() {
      const watch = selectRunningWatch(getState());
      // Only screens read the permission, so a headless start, where Android forbids the service, skips this.
      const canTrack = watch && getState().location.permission === 'granted';
      if (canTrack) stopTracking ??= trackCar(app);
      else {
        stopTracking?.();
        stopTracking = null;
      }
      if (targetKey(watch) === (target?.key ?? null)) return;
      target?.stop();
      target = watch && {
        key: targetKey(watch),
        ...watchChargers(dispatch, watch),
      };
      target?.poll();
    }

    listen({
      predicate: (action, state, before) =>
        appOpened.match(action) ||
        located.match(action) ||
        state.watch.current !== before.watch.current,
      effect: followStore,
    });
    listen({
      predicate: confirmsFilling,
      effect: (_action, api) => alertOnce(api),
    });
    listen({
      matcher: isAnyOf(cameOnline, located),
      effect: () => target?.poll(),
    });
    listen({
      matcher: isAnyOf(cameOnline, chargeCorrected),
      effect: () => dispatch(findReplacements()),
    });

    return () => {
      target?.stop();
      stopTracking?.();
    };
  },
};
