import { createSlice, original } from '@reduxjs/toolkit';
import { moved, reached } from '@/services/guidance/drivingRules';
import { haltOf, isStation } from '@/services/guidance/legRules';
import {
  continued,
  corrected,
  forgottenAt,
  judged,
  keepingBusyStop,
  sighted,
  skipped,
  stageOf,
  startedFrom,
  switched,
  unwatched,
  WATCH_LIFETIME_MS,
  withChargers,
  withPlan,
} from '@/services/guidance/tripRules';
import { tripFromWatch } from '@/services/guidance/upgradeRules';
import { appOpened } from '../lifecycle';
import { vehicleDeleted } from './vehiclesSlice';

/** `trip` is saved. `endedBy` says why there is none, and `stopped` is the one that Undo brings back. */
const initialState = {
  trip: null,
  endedBy: null,
  stopped: null,
  fixQuality: null,
  checkFailed: false,
  offersFailure: null,
};

const ended = (endedBy, stopped = null) => ({
  ...initialState,
  endedBy,
  stopped,
});

/** The state with `trip` in it, judged afresh. A failed call belongs to the halt that it was about. */
function holding(state, trip, at) {
  if (trip === state.trip) return state;
  const halt = haltOf(trip);
  if (trip.phase === 'arrived' && halt.kind === 'destination')
    return ended('arrived', state.trip);
  const isSameStop =
    state.trip && haltOf(state.trip).stationId === halt.stationId;
  return {
    ...(isSameStop ? state : initialState),
    fixQuality: trip.phase === 'driving' ? state.fixQuality : null,
    trip: judged(trip, at),
  };
}

/** A reducer of plain state, whose action is stamped with the time. */
const timed = reduce => ({
  prepare: payload => ({ payload, meta: { at: Date.now() } }),
  reducer: (state, { payload, meta }) =>
    reduce(original(state), payload, meta.at),
});

const ANY_PHASE = ['driving', 'arrived', 'unwatched'];

/** A reducer that changes the trip, if there is one in any of `phases`. */
const changing = (phases, change) =>
  timed((state, payload, at) =>
    phases.includes(state.trip?.phase)
      ? holding(state, change(state.trip, payload, at, state), at)
      : state,
  );

function aged(state, at) {
  const { trip } = state;
  if (!trip) return state;
  if (at > forgottenAt(trip)) return initialState;
  const endsAt = trip.since + WATCH_LIFETIME_MS;
  return trip.phase === 'driving' && at >= endsAt
    ? holding(state, unwatched(trip, endsAt), at)
    : state;
}

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    /** `{ plan, request, option }` */
    tripStarted: timed(({ fixQuality }, start, at) =>
      holding({ ...initialState, fixQuality }, startedFrom(start, at), at),
    ),

    tripStopped: timed(state =>
      state.trip ? ended('stopped', state.trip) : state,
    ),
    stopUndone: timed((state, _, at) =>
      state.stopped ? holding(initialState, state.stopped, at) : state,
    ),

    timePassed: timed((state, _, at) => aged(state, at)),

    /** 'precise', 'approximate' or 'off'. */
    fixQualityChanged(state, { payload }) {
      state.fixQuality = payload;
    },

    carMoved: changing(['driving'], (trip, position, at, { fixQuality }) =>
      moved(trip, position, fixQuality, at),
    ),

    /** The one fix that a return to the app brings. */
    carSighted: changing(ANY_PHASE, sighted),

    /** The driver's word that the car is at the goal of a leg, where no fix shows it. */
    arrivalConfirmed: changing(ANY_PHASE, reached),

    levelsCorrected: changing(['driving', 'arrived'], corrected),

    stopSwitched: changing(['driving', 'arrived'], (trip, choice, at) => {
      const onward = switched(trip, choice, at);
      return choice.isBusy ? keepingBusyStop(onward) : onward;
    }),

    stopSkipped: changing(['driving', 'arrived'], (trip, _, at) =>
      isStation(haltOf(trip)) ? skipped(trip, at) : trip,
    ),

    /** Goes on from `departure`, by a new `plan` or else on the earlier legs. */
    tripContinued: changing(
      ['arrived', 'unwatched'],
      (trip, { departure, plan, keepsBusyStop }, at) => {
        const onward = continued(trip, departure, at);
        if (plan) return withPlan(onward, plan);
        return keepsBusyStop ? keepingBusyStop(onward) : onward;
      },
    ),

    tripReplanned: changing(ANY_PHASE, (trip, { stage, plan }) =>
      stage === stageOf(trip) ? withPlan(trip, plan) : trip,
    ),

    /** `counts` is null when the poll failed. `at` is when they were asked for. */
    chargersRead: timed((state, { stationId, counts, at }, now) => {
      if (!state.trip || haltOf(state.trip).stationId !== stationId)
        return state;
      const trip = counts ? withChargers(state.trip, counts, at) : state.trip;
      return { ...holding(state, trip, now), checkFailed: !counts };
    }),

    offersFound: timed((state, offers, at) =>
      isLatest(state, offers)
        ? {
            ...holding(state, { ...state.trip, offers }, at),
            offersFailure: null,
          }
        : state,
    ),
    offersFailed: timed((state, { failure, ...asked }) =>
      isLatest(state, asked) ? { ...state, offersFailure: failure } : state,
    ),
  },
  extraReducers: builder =>
    builder
      .addCase(appOpened, draft => {
        const { current, ...state } = original(draft);
        return { ...state, trip: state.trip ?? tripFromWatch(current) };
      })
      .addCase(vehicleDeleted, (state, { payload: id }) =>
        (state.trip ?? state.stopped)?.terms.vehicle.id === id
          ? ended('vehicleDeleted')
          : undefined,
      ),
  selectors: { selectTrip: ({ trip }) => trip },
});

/** Whether a search for other stops was for the trip as it is, and no later one has answered. */
const isLatest = ({ trip }, { stage, at }) =>
  stage === stageOf(trip) && !(trip.offers?.at > at);

export const {
  tripStarted,
  tripStopped,
  stopUndone,
  timePassed,
  fixQualityChanged,
  carMoved,
  carSighted,
  arrivalConfirmed,
  levelsCorrected,
  stopSwitched,
  stopSkipped,
  tripContinued,
  tripReplanned,
  chargersRead,
  offersFound,
  offersFailed,
} = watchSlice.actions;
export const { selectTrip } = watchSlice.selectors;
