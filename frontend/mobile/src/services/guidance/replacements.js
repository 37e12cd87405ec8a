import { nanoid } from '@reduxjs/toolkit';
import { plainFailure } from '@/api/RequestFailure';
import { fetchPlan } from '@/store/slices/planSlice';
import {
  replacementsAsked,
  replacementsSettled,
  selectRunningWatch,
} from '@/store/slices/watchSlice';
import { replacementRequest } from './rules';

async function searchFor(watch) {
  const request = replacementRequest(watch);
  const optionIn = ({ options }) =>
    options.find(({ kind }) => kind === watch.optionKind) ?? options[0];
  let plan = await fetchPlan(request);
  // A plug-in hybrid's driver chose to charge, so fuel is offered only when no charger is left.
  const { kind, stopKind, hybrid } = optionIn(plan) ?? {};
  if (stopKind === 'fuel' && hybrid.charge)
    plan = await fetchPlan({
      ...request,
      pick: { [kind]: hybrid.charge.stopStationId },
    });
  return {
    choices: optionIn(plan)?.cheapest ?? [],
    nearest: plan.nearest ?? [],
  };
}

/** Asks for the three best other chargers, if the watched one is full. */
export const findReplacements = () => async (dispatch, getState) => {
  const watch = selectRunningWatch(getState());
  if (watch?.state !== 'alerted') return;
  const id = nanoid();
  dispatch(replacementsAsked(id));
  const outcome = await searchFor(watch).catch(error => ({
    failure: plainFailure(error),
  }));
  dispatch(replacementsSettled({ id, ...outcome }));
};
