import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCE, DEFAULT_RESERVE_PCT } from '#rules';
import { request as call } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { plainFailure } from '@/api/RequestFailure';
import { isSamePlace, withoutStay } from '@/services/planning/routeRules';

const RECENTS_KEPT = 8;
const PLAN_TIMEOUT_MS = 20_000;

export const NO_LIMITS = { fuel: {}, charge: {}, maxAddedMin: null };

export const fetchPlan = body =>
  call(ENDPOINTS.planRoute, { body, timeout: PLAN_TIMEOUT_MS });

/** Gives `{ plan, request }`, in which a plug-in hybrid's options of `optionKinds` stop at a charger if there is one. */
export async function fetchChargingPlan(request, optionKinds) {
  const plan = await fetchPlan(request);
  const picks = plan.options
    .filter(({ kind }) => optionKinds.includes(kind))
    .filter(({ stopKind, hybrid }) => stopKind === 'fuel' && hybrid?.charge)
    .map(({ kind, hybrid }) => [kind, hybrid.charge.stopStationId]);
  if (picks.length === 0) return { plan, request };
  const picking = {
    ...request,
    pick: { ...request.pick, ...Object.fromEntries(picks) },
  };
  return { plan: await fetchPlan(picking), request: picking };
}

/**
 * Plans `request`, which the form made of `route`. With `refines` it is the same trip: the last plan
 * stays up meanwhile, and the form takes the changed `draft` and `preferences` once the new one is in.
 */
export const planTrip = createAsyncThunk(
  'plan/trip',
  ({ request, chargingKinds = [] }) =>
    fetchChargingPlan(request, chargingKinds),
  { serializeError: plainFailure },
);

const aimsHigher = ({ levelPct, targetPct }) => targetPct > levelPct;

const without = (places, gone) =>
  places.filter(place => !isSamePlace(place, gone));

export const planSlice = createSlice({
  name: 'plan',
  initialState: {
    recents: [],
    savedPlaces: { home: null, work: null },
    // `{ vehicleId, route, levelPct, batteryPct }`
    lastTrip: null,
    targets: { targetPct: 80, batteryTargetPct: 100 },
    preferences: {
      onlyNeeded: false,
      prefer: DEFAULT_PREFERENCE,
      reservePct: DEFAULT_RESERVE_PCT,
      homeWonPerKWh: null,
      avoidTolls: false,
      cruiseKmh: null,
    },
    // A null origin is wherever the driver is, a null speed the vehicle's default, and a null departure now.
    draft: {
      origin: null,
      via: [],
      destination: null,
      returns: false,
      speed: null,
      limits: NO_LIMITS,
      departAt: null,
      arrivePct: null,
      rangePctByVehicle: {},
    },
    result: { request: null, plan: null, failure: null, awaitedId: null },
  },
  reducers: {
    draftChanged({ draft }, { payload }) {
      Object.assign(draft, payload);
    },
    preferencesChanged({ preferences }, { payload }) {
      Object.assign(preferences, payload);
    },
    placeSaved({ savedPlaces }, { payload }) {
      Object.assign(savedPlaces, payload);
    },
    recentForgotten(state, { payload: place }) {
      state.recents = without(state.recents, place);
      if (isSamePlace(state.lastTrip?.route.destination, place))
        state.lastTrip = null;
    },
  },
  // Only the reply to the newest request counts, in whatever order replies arrive.
  extraReducers: builder =>
    builder
      .addCase(planTrip.pending, (state, { meta: { arg, requestId } }) => {
        Object.assign(state.result, { awaitedId: requestId, failure: null });
        if (arg.refines) return;
        const { vehicle, levelPct, battery } = arg.request;
        const destination = withoutStay(arg.route.destination);
        Object.assign(state.result, { request: arg.request, plan: null });
        state.recents = [
          destination,
          ...without(state.recents, destination),
        ].slice(0, RECENTS_KEPT);
        state.lastTrip = {
          vehicleId: vehicle.id,
          route: arg.route,
          levelPct,
          batteryPct: battery?.levelPct,
        };
        if (aimsHigher(arg.request))
          state.targets.targetPct = arg.request.targetPct;
        if (battery && aimsHigher(battery))
          state.targets.batteryTargetPct = battery.targetPct;
      })
      .addCase(planTrip.fulfilled, (state, { payload, meta }) => {
        if (meta.requestId !== state.result.awaitedId) return;
        Object.assign(state.result, payload, { awaitedId: null });
        Object.assign(state.draft, meta.arg.draft);
        Object.assign(state.preferences, meta.arg.preferences);
      })
      .addCase(planTrip.rejected, ({ result }, { error, meta }) => {
        if (meta.requestId !== result.awaitedId) return;
        Object.assign(result, { failure: error, awaitedId: null });
      }),
});

export const { draftChanged, placeSaved, preferencesChanged, recentForgotten } =
  planSlice.actions;
