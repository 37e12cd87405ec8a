// A sighting is a station as one reply showed it: `{ station, seenAt }`, with `seenAt` in epoch ms. A charging
// station's row in a list has no chargers, only a summary of those that fit the search; its sighting also has
// that search's `scope`: `{ connectors, speed, card }`. Every list of sightings here is oldest first.
import {
  chargerMatches,
  countChargers,
  highestKw,
  koreanDate,
  passesChargeFilters,
  passesFuelFilters,
} from '#rules';
import { lowestRate } from '../fees/rules';

export const scopeOf = ({ filters: { connectors, speed }, card }) => ({
  connectors,
  speed,
  card,
});

/** An empty list of connectors allows any. */
const needOf = ({ connectors, speed }) => ({
  connectors: connectors?.length ? connectors : undefined,
  speed: speed ?? undefined,
});

const hasOnlyConnectorsOf = (inner, outer) =>
  !outer.connectors ||
  Boolean(inner.connectors?.every(each => outer.connectors.includes(each)));

/** Whether a row shows that the station has some charger that meets `need`. */
const summarizesSome = ({ scope, station }, need) =>
  Boolean(scope) &&
  hasOnlyConnectorsOf(needOf(scope), need) &&
  (!need.speed || station.speeds.includes(need.speed));

/** Whether a row sums up exactly the chargers that meet `need`. */
const summarizesAll = (sighting, need) =>
  summarizesSome(sighting, need) &&
  hasOnlyConnectorsOf(need, needOf(sighting.scope)) &&
  (need.speed ? sighting.station.speeds.length === 1 : !sighting.scope.speed);

const isSameCard = (a, b) => a?.type === b?.type && a?.operator === b?.operator;

const withoutSummary = ({
  counts,
  statusAt,
  speeds,
  maxKw,
  wonPerKWh,
  ...rest
}) => rest;

function summaryOfChargers({ station, seenAt }, need) {
  const fitting = station.chargers.filter(each => chargerMatches(each, need));
  return (
    fitting.length > 0 && {
      counts: countChargers(fitting, need, seenAt),
      statusAt: fitting
        .map(({ statusAt }) => statusAt ?? '')
        .sort()
        .at(-1),
      speeds: [...new Set(fitting.map(({ speed }) => speed))].sort(),
      maxKw: highestKw(fitting),
    }
  );
}

/** The price by a detail that was saved, for a search whose own row was not. */
function priceByFees(sightings, { card, roaming, ...scope }) {
  const { station } = sightings.findLast(each => each.station.fees) ?? {};
  if (!station) return undefined;
  const fitting = station.chargers.filter(each =>
    chargerMatches(each, needOf(scope)),
  );
  return lowestRate(station, fitting, {
    card,
    roaming,
    date: koreanDate(Date.now()),
  });
}

/** What cannot be worked out for this scope is left out: `counts`, `maxKw` or `wonPerKWh`. */
function chargeRow(sightings, scope) {
  const need = needOf(scope);
  const exact = sightings.filter(each => summarizesAll(each, need));
  const newest = sightings.findLast(
    each => each.station.chargers || exact.includes(each),
  );
  const partial = sightings.findLast(each => summarizesSome(each, need));
  let summary = partial && {
    speeds: need.speed ? [need.speed] : partial.station.speeds,
  };
  if (newest)
    summary = newest.scope ? newest.station : summaryOfChargers(newest, need);
  if (!summary) return undefined;
  const { chargers, fees, ...facts } = withoutSummary(sightings.at(-1).station);
  const { counts, statusAt, speeds, maxKw } = summary;
  const priced = exact.findLast(each =>
    isSameCard(each.scope.card, scope.card),
  );
  return {
    ...facts,
    counts,
    statusAt,
    speeds,
    maxKw,
    wonPerKWh: priced
      ? priced.station.wonPerKWh
      : priceByFees(sightings, scope),
  };
}

/**
 * A station's latest known row in a nearby search, or undefined if it is not known to pass the filters.
 * `roaming` is the saved reply of /fees/roaming for the search's card, if there is one.
 */
export function latestRow(sightings, search, roaming) {
  const { filters } = search;
  const { station } = sightings.at(-1);
  if (station.kind === 'fuel')
    return passesFuelFilters(station, filters) ? station : undefined;
  return passesChargeFilters(station, filters)
    ? chargeRow(sightings, { ...scopeOf(search), roaming })
    : undefined;
}

/**
 * All that is known of a station. When a newer row counts its chargers differently, the row's `counts`
 * stand, and which charger is free is unknown.
 */
export function latestState(sightings) {
  const state = Object.assign({}, ...sightings.map(({ station }) => station));
  const { scope, station, seenAt } = sightings.at(-1);
  if (!state.chargers) return station;
  if (
    !scope ||
    countChargers(state.chargers, needOf(scope), seenAt).available ===
      station.counts.available
  )
    return withoutSummary(state);
  return {
    ...state,
    chargers: state.chargers.map(each => ({ ...each, status: 'unknown' })),
  };
}
