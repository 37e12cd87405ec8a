import { useDispatch, useSelector } from 'react-redux';
import {
  draftChanged,
  NO_LIMITS,
  planTrip,
  preferencesChanged,
} from '@/store/slices/planSlice';
import { askedLevels, requestLimits } from '@/services/planning/rules';

/** Returns the function that asks for a new plan. */
export function usePlanTrip() {
  const dispatch = useDispatch();
  return request => dispatch(planTrip({ request }));
}

/** The newest plan with its request, and the ways to ask for it differently. */
export function usePlan() {
  const dispatch = useDispatch();
  const { request, plan, failure, awaitedId } = useSelector(
    state => state.plan.result,
  );
  const draft = useSelector(state => state.plan.draft);

  const refine = (patch, chargingKinds) =>
    dispatch(
      planTrip({
        request: { ...request, ...patch },
        refines: true,
        chargingKinds,
      }),
    );

  /** Chooses the stops afresh on other terms. A plug-in hybrid that was to charge still charges. */
  const chooseAgain = patch =>
    refine(
      { ...patch, pick: undefined },
      plan.options
        .filter(({ stopKind }) => stopKind === 'charge')
        .map(({ kind }) => kind),
    );

  function redraft(patch) {
    dispatch(draftChanged(patch));
    return chooseAgain(requestLimits(request.vehicle, { ...draft, ...patch }));
  }

  return {
    request,
    plan,
    failure,
    loading: awaitedId !== null,
    retry: () => refine({}),
    /** Makes a station the stop of one option; with no id, the planner's own again. */
    pick: (kind, stationId) =>
      refine({ pick: { ...request.pick, [kind]: stationId } }),
    setSpeed: speed => redraft({ speed }),
    setPrefer(prefer) {
      dispatch(preferencesChanged({ prefer }));
      return chooseAgain({ prefer });
    },
    clearLimits: () => redraft({ limits: NO_LIMITS }),
    dropTarget: () =>
      refine({
        ...askedLevels(request, {
          onlyNeeded: true,
          ownBattery: request.battery,
        }),
        targetPct: undefined,
        pick: undefined,
      }),
  };
}
