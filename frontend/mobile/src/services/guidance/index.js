import { isAnyOf } from '@reduxjs/toolkit';
import { appOpened, outageEnded } from '@/store/lifecycle';
import { located } from '@/store/slices/locationSlice';
import {
  carSighted,
  levelsCorrected,
  selectTrip,
  stopUndone,
  timePassed,
  tripContinued,
} from '@/store/slices/watchSlice';
import { startAlerting } from './alerting';
import { trackCar } from './carTracking';
import { watchChargers } from './chargerWatch';
import { haltOf } from './legRules';
import { findOffers } from './offers';
import { replan } from './replanning';
import { needsTracking, POLL_MS, stageOf, wantsOffers } from './tripRules';

/** Keeps one job running for as long as its key stays the same. A job has `stop`. */
function jobSlot() {
  let key = null;
  const slot = {
    job: null,
    hold(wanted, start) {
      if ((wanted || null) === key) return;
      key = wanted || null;
      slot.job?.stop();
      slot.job = null;
      if (key) slot.job = start();
    },
  };
  return slot;
}

// Timers stand still while a phone sleeps, so each return to the app, which ends in `located`, counts as a tick too.
const mayBeBehind = isAnyOf(appOpened, located, outageEnded, stopUndone);

const changesTrip = isAnyOf(levelsCorrected, tripContinued);

const offersKey = state => {
  const trip = selectTrip(state);
  return trip && wantsOffers(trip) && stageOf(trip);
};

/** Keeps the trip in the store true, for as long as there is one. So it also resumes after a restart. */
export const guidance = {
  start(app) {
    const { dispatch, getState, listen } = app;
    const [clock, car, chargers] = [jobSlot(), jobSlot(), jobSlot()];
    const tick = () => dispatch(timePassed());

    function followStore() {
      const trip = selectTrip(getState());
      const halt = trip && trip.phase !== 'unwatched' && haltOf(trip);
      clock.hold(Boolean(halt), () => {
        const timer = setInterval(tick, POLL_MS);
        return { stop: () => clearInterval(timer) };
      });
      // Only screens read the permission, so a headless start, where Android forbids the service, skips this.
      const canTrack = getState().location.permission === 'granted';
      car.hold(trip && canTrack && needsTracking(trip), () => trackCar(app));
      const { kind, stationId, need } = halt || {};
      const isCharger = kind === 'charge' && stationId;
      const counted = JSON.stringify([stationId, need, trip?.since]);
      chargers.hold(isCharger && counted, () => {
        const watcher = watchChargers(dispatch, halt);
        watcher.poll();
        return watcher;
      });
    }

    listen({
      actionCreator: located,
      effect() {
        car.job?.retry();
        const { position } = getState().location;
        if (position) dispatch(carSighted(position));
      },
    });
    listen({ matcher: mayBeBehind, effect: tick });
    const stopFollowing = listen({
      predicate: (action, state, before) =>
        timePassed.match(action) || selectTrip(state) !== selectTrip(before),
      effect: followStore,
    });
    listen({ actionCreator: timePassed, effect: () => chargers.job?.poll() });
    listen({
      matcher: isAnyOf(timePassed, changesTrip),
      effect: () => dispatch(replan()),
    });
    listen({
      predicate: (action, state, before) =>
        timePassed.match(action) || offersKey(state) !== offersKey(before),
      effect: () => dispatch(findOffers()),
    });
    startAlerting(app);

    return () => {
      stopFollowing();
      for (const slot of [clock, car, chargers]) slot.hold(null);
    };
  },
};
