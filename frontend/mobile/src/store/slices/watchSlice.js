import { createSlice } from '@reduxjs/toolkit';
import { straightKm } from '#rules';
import { approachOf, drivenKm, kmToStop } from '@/services/guidance/legRules';
import {
  corrected,
  isOutOfReach,
  levelsAfter,
  startingLevels,
} from '@/services/guidance/levelRules';
import {
  ARRIVAL_KM,
  availabilityOf,
  hasArrived,
  isOnTrip,
  isRunning,
  needsOtherStop,
} from '@/services/guidance/rules';
import { levelsFor } from '@/services/planning/rules';
import { appOpened } from '../lifecycle';
import { vehicleDeleted } from './vehiclesSlice';

// Fixes closer together than this are the wander of a parked car's receiver.
const LEAST_MOVE_KM = { precise: 0.05, approximate: 5 };

const NO_REPLACEMENTS = {
  choices: null,
  nearest: [],
  direct: null,
  failure: null,
  awaitedId: null,
};

/** `current` is the saved watch with its trip; the rest is live, and read afresh after a restart. */
const initialState = {
  current: null,
  reading: null,
  fixQuality: null,
  replacements: NO_REPLACEMENTS,
};

/** A reducer whose action is stamped with the time, as its third argument. */
const timed = reduce => ({
  prepare: payload => ({ payload, meta: { at: Date.now() } }),
  reducer: (state, { payload, meta }) => reduce(state, payload, meta.at),
});

const onlyIf =
  (holds, reduce) =>
  (state, ...rest) =>
    holds(state.current) ? reduce(state, ...rest) : undefined;

function closed({ current: { planId, stationId, stop, startedAt } }, endedBy) {
  const current = { planId, stationId, stop, startedAt };
  return { ...initialState, current: { ...current, state: 'ended', endedBy } };
}

/** Ends the watch and keeps its trip, less everything that says where the car has been. */
function pause(state, endedBy, at) {
  const { current } = state;
  Object.assign(current, { state: 'ended', endedBy, endedAt: at });
  if (endedBy === 'expired') current.alertedAt = null;
  if (current.alertedAt && current.leg)
    current.approach = approachOf(current.leg);
  Object.assign(current, { leg: null, outOfReachAt: null });
  delete current.position;
  delete current.request.origin;
  Object.assign(state, { fixQuality: null, replacements: NO_REPLACEMENTS });
}

const chargedTo = levels => ({
  levels,
  baseline: { chargePct: levels.chargePct, km: 0 },
  position: null,
});

/** Watches an itinerary's first stop. Only a charger has anything to watch. */
function follow(state, trip, { visits: [first, ...rest], ...itinerary }, at) {
  if (first?.kind !== 'charge')
    return isOnTrip(state.current)
      ? closed(state, first ? 'replaced' : 'noStop')
      : undefined;
  const { request, optionKind, stopsMade, rangePct } = trip;
  const { levels, baseline, position = null } = trip;
  const current = {
    ...{ request, optionKind, stopsMade, rangePct, levels, baseline, position },
    ...itinerary,
    ...first,
    furtherStops: rest,
    state: 'watching',
    startedAt: at,
    alertedAt: null,
    outOfReachAt: null,
  };
  return { ...initialState, fixQuality: state.fixQuality, current };
}

function drive(watch, km) {
  watch.levels = levelsAfter(watch, km);
  watch.baseline.km += km;
}

function judgeReach(state, at) {
  const { current } = state;
  current.outOfReachAt = isOutOfReach(current)
    ? (current.outOfReachAt ?? at)
    : null;
  if (!needsOtherStop(current)) state.replacements = NO_REPLACEMENTS;
}

/** A running watch that version 1.0 saved knew its further stops' places, and no levels but the car's. */
const upgraded = ({ wasSwitched, furtherStops, ...watch }) => ({
  ...watch,
  furtherStops: furtherStops.map(stop => ({ stop })),
  stopsMade: 0,
  rangePct: 100,
  plannedRangePct: 100,
  baseline: { chargePct: watch.levels.chargePct, km: 0 },
  leaveLevelPct: levelsFor(watch.request, 'charge').targetPct,
  leg: null,
  canFinish: wasSwitched ? null : true,
  destinationLevelPct: null,
  outOfReachAt: null,
});

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    tripStarted: timed((state, { request, optionKind, itinerary }, at) => {
      const trip = {
        request,
        optionKind,
        stopsMade: 0,
        rangePct: itinerary.plannedRangePct,
        ...chargedTo(startingLevels(request)),
      };
      return follow(state, trip, itinerary, at);
    }),

    /** Another stop in place of the watched one, planned from `origin`. */
    stopSwitched: timed(
      onlyIf(isOnTrip, (state, { origin, itinerary }, at) => {
        const { current } = state;
        const trip = { ...current, request: { ...current.request, origin } };
        return follow(state, trip, itinerary, at);
      }),
    ),

    /** The next leg of a trip whose watch has ended, from `origin` with `levels`. */
    tripContinued: timed(
      onlyIf(isOnTrip, (state, { origin, levels, itinerary }, at) => {
        const { current } = state;
        const trip = {
          ...current,
          ...chargedTo(levels),
          request: { ...current.request, origin },
          stopsMade: current.stopsMade + Number(hasArrived(current)),
        };
        return follow(state, trip, itinerary, at);
      }),
    ),

    tripEnded: onlyIf(isOnTrip, (state, { payload }) => closed(state, payload)),

    watchExpired: timed(
      onlyIf(isRunning, (state, _, at) => pause(state, 'expired', at)),
    ),

    /** The driver's word for it, where no fix shows it. */
    arrivalConfirmed: timed(
      onlyIf(isRunning, (state, _, at) => {
        drive(state.current, kmToStop(state.current) ?? 0);
        pause(state, 'arrived', at);
      }),
    ),

    /** `counts` is null when the poll failed. An unknown count leaves the state as it was. */
    chargersRead: timed(
      onlyIf(isRunning, (state, { stationId, counts }, at) => {
        const { current } = state;
        if (stationId !== current.stationId) return;
        state.reading = { counts, at };
        const availability = availabilityOf(counts);
        if (availability === 'full' && current.state === 'watching')
          Object.assign(current, { state: 'alerted', alertedAt: at });
        if (availability === 'free')
          Object.assign(current, { state: 'watching', alertedAt: null });
        if (!needsOtherStop(current)) state.replacements = NO_REPLACEMENTS;
      }),
    ),

    /** 'precise', 'approximate' or 'off'. */
    fixQualityChanged(state, { payload }) {
      state.fixQuality = payload;
    },

    carMoved: timed(
      onlyIf(isRunning, (state, position, at) => {
        const { current, fixQuality } = state;
        // A driver may continue the trip some way past the last stop.
        const from =
          current.position ?? (current.stopsMade > 0 && current.request.origin);
        const km = from ? drivenKm(from, position, current.leg) : 0;
        const isThere =
          fixQuality === 'precise' &&
          straightKm(position, current.stop) <= ARRIVAL_KM;
        if (current.position && km < LEAST_MOVE_KM[fixQuality] && !isThere)
          return;
        drive(current, km);
        current.position = position;
        if (isThere) pause(state, 'arrived', at);
        else judgeReach(state, at);
      }),
    ),

    chargeCorrected: timed(
      onlyIf(isOnTrip, (state, chargePct, at) => {
        Object.assign(state.current, corrected(state.current, chargePct));
        state.replacements = NO_REPLACEMENTS;
        judgeReach(state, at);
      }),
    ),

    replacementsAsked(state, { payload: id }) {
      state.replacements.awaitedId = id;
    },
    replacementsSettled({ replacements }, { payload: { id, ...outcome } }) {
      if (id === replacements.awaitedId)
        Object.assign(
          replacements,
          { failure: null, awaitedId: null },
          outcome,
        );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appOpened, state => {
        if (isRunning(state.current) && !state.current.baseline)
          state.current = upgraded(state.current);
      })
      .addCase(
        vehicleDeleted,
        onlyIf(isOnTrip, (state, { payload: id }) =>
          id === state.current.request.vehicle.id
            ? closed(state, 'vehicleDeleted')
            : undefined,
        ),
      ),
  selectors: {
    selectRunningWatch: ({ current }) => (isRunning(current) ? current : null),
    selectTrip: ({ current }) => (isOnTrip(current) ? current : null),
  },
});

export const {
  tripStarted,
  stopSwitched,
  tripContinued,
  tripEnded,
  watchExpired,
  arrivalConfirmed,
  chargersRead,
  fixQualityChanged,
  carMoved,
  chargeCorrected,
  replacementsAsked,
  replacementsSettled,
} = watchSlice.actions;
export const { selectRunningWatch, selectTrip } = watchSlice.selectors;
