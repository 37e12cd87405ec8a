import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { request as call } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { plainFailure } from '@/api/RequestFailure';
import { placeKey } from '@/services/planning/rules';

const RECENTS_KEPT = 8;
const PLAN_TIMEOUT_MS = 20_000;

export const NO_LIMITS = { fuel: {}, charge: {}, maxAddedMin: null };

export const fetchPlan = body =>
  call(ENDPOINTS.planRoute, { body, timeout: PLAN_TIMEOUT_MS });

/** Plans `request`. With `refines` it is the same trip, and the last plan stays up meanwhile. */
export const planTrip = createAsyncThunk(
  'plan/trip',
  ({ request }) => fetchPlan(request),
  { serializeError: plainFailure },
);

const without = (places, gone) =>
  places.filter(place => placeKey(place) !== placeKey(gone));

export const planSlice = createSlice({
  name: 'plan',
  initialState: {
    recents: [],
    targets: { targetPct: 80, batteryTargetPct: 100 },
    // A null origin is wherever the driver is; a null speed is the vehicle's default.
    draft: { origin: null, destination: null, speed: null, limits: NO_LIMITS },
    result: { request: null, plan: null, failure: null, awaitedId: null },
  },
  reducers: {
    draftChanged({ draft }, { payload }) {
      Object.assign(draft, payload);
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
        const { destination, targetPct, battery } = arg.request;
        Object.assign(state.result, { request: arg.request, plan: null });
        state.recents = [
          destination,
          ...without(state.recents, destination),
        ].slice(0, RECENTS_KEPT);
        state.targets.targetPct = targetPct;
        if (battery) state.targets.batteryTargetPct = battery.targetPct;
      })
      .addCase(planTrip.fulfilled, ({ result }, { payload: plan, meta }) => {
        if (meta.requestId !== result.awaitedId) return;
        const { request } = meta.arg;
        Object.assign(result, { plan, request, awaitedId: null });
      })
      .addCase(planTrip.rejected, ({ result }, { error, meta }) => {
        if (meta.requestId !== result.awaitedId) return;
        Object.assign(result, { failure: error, awaitedId: null });
      }),
});

export const { draftChanged, recentForgotten } = planSlice.actions;
