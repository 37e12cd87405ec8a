import { useDispatch, useSelector } from 'react-redux';
import { draftChanged, NO_LIMITS, planTrip } from '@/store/slices/planSlice';
import { requestLimits } from '@/services/planning/rules';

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

  const refine = patch =>
    dispatch(planTrip({ request: { ...request, ...patch }, refines: true }));

  function redraft(patch) {
    dispatch(draftChanged(patch));
    return refine({
      ...requestLimits(request.vehicle, { ...draft, ...patch }),
      pick: undefined,
    });
  }

  return {
    request,
    plan,
    failure,
    loading: awaitedId !== null,
    retry: () => refine({}),
    /** Makes a station the stop of one option; with no id, the cheapest again. */
    pick: (kind, stationId) =>
      refine({ pick: { ...request.pick, [kind]: stationId } }),
    setSpeed: speed => redraft({ speed }),
    clearLimits: () => redraft({ limits: NO_LIMITS }),
  };
}
