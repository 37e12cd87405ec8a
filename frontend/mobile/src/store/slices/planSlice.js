import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCE, DEFAULT_RESERVE_PCT } from '#rules';
import { request as call } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { plainFailure } from '@/api/RequestFailure';
import { placeKey } from '@/services/planning/rules';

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

/** Plans `request`. With `refines` it is the same trip, and the last plan stays up meanwhile. */
export const planTrip = createAsyncThunk(
  'plan/trip',
  ({ request, chargingKinds = [] }) =>
    fetchChargingPlan(request, chargingKinds),
  { serializeError: plainFailure },
);

const aimsHigher = ({ levelPct, targetPct }) => targetPct > levelPct;

const without = (places, gone) =>
  places.filter(place => placeKey(place) !== placeKey(gone));

export const planSlice = createSlice({
  name: 'plan',
  initialState: {
    recents: [],
    targets: { targetPct: 80, batteryTargetPct: 100 },
    preferences: {
      onlyNeeded: false,
      prefer: DEFAULT_PREFERENCE,
      reservePct: DEFAULT_RESERVE_PCT,
      homeWonPerKWh: null,
    },
    // A null origin is wherever the driver is, a null speed the vehicle's default, and a null departure now.
    draft: {
      origin: null,
      destination: null,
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
    recentForgotten(state, { payload: place }) {
      state.recents = without(state.recents, place);
    },
  },
  // Only the reply to the newest request counts, in whatever order replies arrive.
  extraReducers: builder =>
    builder
      .addCase(planTrip.pending, (state, { meta: { arg, requestId } }) => {
        Object.assign(state.result, { awaitedId: requestId, failure: null });
        if (arg.refines) return;
        const { destination, battery } = arg.request;
        Object.assign(state.result, { request: arg.request, plan: null });
        state.recents = [
          destination,
          ...without(state.recents, destination),
        ].slice(0, RECENTS_KEPT);
        if (aimsHigher(arg.request))
          state.targets.targetPct = arg.request.targetPct;
        if (battery && aimsHigher(battery))
          state.targets.batteryTargetPct = battery.targetPct;
      })
      .addCase(planTrip.fulfilled, ({ result }, { payload, meta }) => {
        if (meta.requestId !== result.awaitedId) return;
        Object.assign(result, payload, { awaitedId: null });
      })
      .addCase(planTrip.rejected, ({ result }, { error, meta }) => {
        if (meta.requestId !== result.awaitedId) return;
        Object.assign(result, { failure: error, awaitedId: null });
      }),
});

export const { draftChanged, preferencesChanged, recentForgotten } =
  planSlice.actions;
