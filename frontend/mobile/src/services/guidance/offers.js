import {
  DEFAULT_PREFERENCE,
  DEFAULT_RESERVE_PCT,
  OPTION_KINDS,
  usesFuel,
} from '#rules';
import { plainFailure } from '@/api/RequestFailure';
import { fetchChargingPlan } from '@/store/slices/planSlice';
import {
  offersFailed,
  offersFound,
  selectTrip,
} from '@/store/slices/watchSlice';
import { totalWonOf } from '../planning/rules';
import { firstStationOf, optionIn, requestFor } from './requests';
import { isSameSite, stageOf, wantsOffers } from './tripRules';

const OFFERED = 3;

/**
 * Orders stops as a driver in trouble would. Of those that are reached below the reserve, the one reached
 * with most comes first. The others go by the whole trip's cost and time.
 */
export function byUseNow({
  vehicle,
  reservePct = DEFAULT_RESERVE_PCT,
  prefer = DEFAULT_PREFERENCE,
}) {
  const lackPct = ({ stopKind, arriveLevelPct }) =>
    usesFuel(vehicle) && stopKind === 'charge'
      ? 0
      : Math.max(0, Math.round(reservePct - arriveLevelPct));
  return (a, b) =>
    lackPct(a) - lackPct(b) ||
    b.canFinish - a.canFinish ||
    (a.comparedWon === null) - (b.comparedWon === null) ||
    totalWonOf(a, prefer) - totalWonOf(b, prefer);
}

/** An option's own stop, without the route that would be saved with it. */
const choiceOf = ({
  path,
  levels,
  chart,
  cheapest,
  alternatives,
  furtherStops,
  ...choice
}) => choice;

const distinct = (items, isSame) =>
  items.filter(
    (item, at) => items.findIndex(other => isSame(item, other)) === at,
  );

async function searchFor(trip) {
  const stop = firstStationOf(trip);
  // With too little to go on, the charger just left may be the one to go back to.
  const left = trip.troubles.outOfReach ? null : trip.left;
  const { plan } = await fetchChargingPlan(
    requestFor({ ...trip, left }, [stop?.stationId]),
    // A plug-in hybrid's driver who chose to charge is offered fuel only when no charger is left.
    stop?.kind === 'charge' ? OPTION_KINDS : [],
  );
  const option = optionIn(plan, trip);
  const found = option?.stop
    ? [...option.cheapest, ...option.alternatives, choiceOf(option)]
    : [];
  const ranked = found
    .filter(choice => choice.stopKind === option.stopKind)
    .filter(choice => !left || !isSameSite(choice.stop, left.place))
    .sort(byUseNow(trip.terms));
  // A site's second station is offered only where there are too few sites.
  const choices = distinct(
    [...distinct(ranked, (a, b) => isSameSite(a.stop, b.stop)), ...ranked],
    (a, b) => a.stopStationId === b.stopStationId,
  );
  return {
    choices: choices.slice(0, OFFERED),
    nearest: plan.nearest ?? [],
    directPct:
      stop && option && !option.stop ? option.destinationLevelPct : null,
  };
}

/** Asks for the three best other stops, if the trip has a use for them. */
export const findOffers = () => async (dispatch, getState) => {
  const trip = selectTrip(getState());
  if (!trip || !wantsOffers(trip)) return;
  const asked = { stage: stageOf(trip), at: Date.now() };
  dispatch(
    await searchFor(trip).then(
      found => offersFound({ ...found, ...asked }),
      error => offersFailed({ ...asked, failure: plainFailure(error) }),
    ),
  );
};
