import { createSlice } from '@reduxjs/toolkit';
import { straightKm } from '#rules';
import {
  ARRIVAL_KM,
  availabilityOf,
  drivenKm,
  levelsAfter,
  startingLevels,
} from '@/services/guidance/rules';
import { vehicleDeleted } from './vehiclesSlice';

const NO_REPLACEMENTS = {
  choices: null,
  nearest: [],
  failure: null,
  awaitedId: null,
};

/** `current` is the spec's GuidanceWatch; the rest is live, and read afresh after a restart. */
const initialState = {
  current: null,
  reading: null,
  replacements: NO_REPLACEMENTS,
};

const isRunning = watch => Boolean(watch) && watch.state !== 'ended';

const aimedAt = ({ stopStationId, stop, need }, at) => ({
  stationId: stopStationId,
  stop,
  need,
  state: 'watching',
  startedAt: at,
  alertedAt: null,
});

// An ended watch keeps no position.
function ended({ current: { planId, stationId, stop, startedAt } }, endedBy) {
  const current = {
    planId,
    stationId,
    stop,
    startedAt,
    state: 'ended',
    endedBy,
  };
  return { ...initialState, current };
}

const departureOf = ({ vehicle, origin, levelPct, battery }) =>
  JSON.stringify([vehicle.id, origin, levelPct, battery]);

/** Starting the same plan again on the road must not give back the charge already used. */
function progressFor(request, watch) {
  return isRunning(watch) && departureOf(watch.request) === departureOf(request)
    ? { levels: watch.levels, position: watch.position }
    : { levels: startingLevels(request), position: null };
}

/** A reducer that does nothing once the watch has ended. */
const whileRunning = reduce => (state, action) =>
  isRunning(state.current) ? reduce(state, action.payload) : state;

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    watchStarted: (state, { payload: { planId, request, option, at } }) => ({
      ...initialState,
      current: {
        ...aimedAt(option, at),
        planId,
        request,
        optionKind: option.kind,
        furtherStops: option.furtherStops.map(({ stop }) => stop),
        ...progressFor(request, state.current),
      },
    }),
    watchSwitched: whileRunning(({ current }, { choice, at }) => ({
      ...initialState,
      current: {
        ...current,
        ...aimedAt(choice, at),
        furtherStops: [],
        wasSwitched: true,
      },
    })),
    watchEnded: whileRunning(ended),

    /** `counts` is null when the poll failed. An unknown count leaves the state as it was. */
    chargersRead: whileRunning((state, { stationId, counts, at }) => {
      const { current } = state;
      if (stationId !== current.stationId) return;
      state.reading = { counts, at };
      const availability = availabilityOf(counts);
      if (availability === 'full' && current.state === 'watching')
        Object.assign(current, { state: 'alerted', alertedAt: at });
      if (availability === 'free' && current.state === 'alerted') {
        Object.assign(current, { state: 'watching', alertedAt: null });
        state.replacements = NO_REPLACEMENTS;
      }
    }),

    carMoved: whileRunning((state, position) => {
      const { current } = state;
      if (straightKm(position, current.stop) <= ARRIVAL_KM)
        return ended(state, 'arrived');
      if (current.position) {
        const km = drivenKm(current.position, position);
        if (km === 0) return undefined;
        current.levels = levelsAfter(
          current.levels,
          current.request.vehicle,
          km,
        );
      }
      current.position = position;
      return undefined;
    }),
    chargeCorrected: whileRunning((state, chargePct) => {
      state.current.levels.chargePct = chargePct;
      state.replacements = NO_REPLACEMENTS;
    }),

    replacementsAsked: whileRunning(({ replacements }, id) => {
      replacements.awaitedId = id;
    }),
    replacementsSettled: whileRunning(
      ({ replacements }, { id, ...outcome }) => {
        if (id === replacements.awaitedId)
          Object.assign(
            replacements,
            { failure: null, awaitedId: null },
            outcome,
          );
      },
    ),
  },
  extraReducers: builder =>
    builder.addCase(
      vehicleDeleted,
      whileRunning((state, id) =>
        id === state.current.request.vehicle.id
          ? ended(state, 'vehicleDeleted')
          : undefined,
      ),
    ),
  selectors: {
    selectRunningWatch: ({ current }) => (isRunning(current) ? current : null),
  },
});

export const {
  watchStarted,
  watchSwitched,
  watchEnded,
  chargersRead,
  carMoved,
  chargeCorrected,
  replacementsAsked,
  replacementsSettled,
} = watchSlice.actions;
export const { selectRunningWatch } = watchSlice.selectors;
