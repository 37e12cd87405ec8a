import { useDispatch, useSelector } from 'react-redux';
import { NO_LIMITS, planTrip } from '@/store/slices/planSlice';
import { requestLimits } from '@/services/planning/requestRules';

/** Returns the function that asks for a new plan, and remembers the form's `route` as the last trip. */
export function usePlanTrip() {
  const dispatch = useDispatch();
  return (request, route) => dispatch(planTrip({ request, route }));
}

/** The newest plan with its request, and the ways to ask for it differently. */
export function usePlan() {
  const dispatch = useDispatch();
  const { request, plan, failure, awaitedId } = useSelector(
    state => state.plan.result,
  );
  const draft = useSelector(state => state.plan.draft);

  const refine = (patch, more) =>
    dispatch(
      planTrip({ request: { ...request, ...patch }, refines: true, ...more }),
    );

  /** Chooses the stops afresh on other terms. A plug-in hybrid that was to charge still charges. */
  const chooseAgain = (patch, formChanges) =>
    refine(
      { ...patch, pick: undefined },
      {
        ...formChanges,
        chargingKinds: plan.options
          .filter(({ stopKind }) => stopKind === 'charge')
          .map(({ kind }) => kind),
      },
    );

  const redraft = patch =>
    chooseAgain(requestLimits(request.vehicle, { ...draft, ...patch }), {
      draft: patch,
    });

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
    setPreferences: preferences => chooseAgain(preferences, { preferences }),
    clearLimits: () => redraft({ limits: NO_LIMITS }),
    dropTarget: () =>
      refine({
        targetPct: undefined,
        battery: request.battery && { levelPct: request.battery.levelPct },
        pick: undefined,
      }),
  };
}
