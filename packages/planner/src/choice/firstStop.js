import { Candidates } from '../candidates/Candidates.js';
import { StopGraph } from '../graph/StopGraph.js';
import { remembered } from '../lists.js';
import { byTotal, Itinerary } from '../search/Itinerary.js';
import { Search } from '../search/Search.js';
import { PATIENCE_S } from '../tuning.js';
import { quotesByCost } from './byCost.js';

/** The stations of one kind along a route, and the work on them that both options share. */
class Stations {
  #quotes;
  #graph;
  #searches = new Map();

  constructor(candidates) {
    this.candidates = candidates;
  }

  get quotes() {
    if (this.#quotes === undefined)
      this.#quotes = quotesByCost(this.candidates);
    return this.#quotes;
  }

  get graph() {
    return (this.#graph ??= new StopGraph(this.candidates));
  }

  search(keepsToHighway) {
    return remembered(
      this.#searches,
      keepsToHighway,
      () => new Search(this.graph, keepsToHighway),
    );
  }
}

/** Gives `stationsAlong(route, kind, withFallback)` for one trip. */
export function stationFinder(sources) {
  const found = new Map();
  return (route, kind, withFallback) =>
    remembered(
      remembered(found, route, () => new Map()),
      `${kind} ${withFallback}`,
      () =>
        new Stations(
          new Candidates(route, kind, ({ leaveAt }) =>
            sources.at(leaveAt, kind, withFallback),
          ),
        ),
    );
}

/** The spec's way. Highway-first puts its own carriageway before a lower cost. */
function chooseByCost({ quotes, candidates }, keepsToHighway) {
  const { trip } = candidates;
  quotes.trips ??= quotes.admitted.map(({ stop }) => Itinerary.withOnly(stop));
  const isOnCarriageway = ({ first }) =>
    first.detour.staysOnHighway && first.offer.unitPriceWon !== null;
  // Only a plug-in hybrid's charging stop gets here with another preference.
  const field =
    trip.prefer === 'balanced'
      ? quotes.trips
      : quotes.trips.toSorted((a, b) => a.totalWon - b.totalWon);
  return {
    chosenBy: trip.prefer === 'balanced' ? 'cost' : 'total',
    best: (keepsToHighway && field.find(isOnCarriageway)) || field[0],
    field,
    others: [],
    quotes,
  };
}

/** A backup, well-spaced stops or the expressway are not worth over a quarter of an hour against a trip that is also the better deal. */
const outdoes = (rival, trip) =>
  rival.rank <= trip.rank &&
  rival.seconds < trip.seconds - PATIENCE_S &&
  rival.totalWon < trip.totalWon;

/** The search chooses every stop. */
function chooseByTotal({ graph }, search) {
  let { firsts } = graph;
  while (firsts.length > 0) {
    const best = search.bestTrip(firsts);
    const rivals = graph.firsts
      .filter(first => first !== best.first)
      .map(first => search.tripFrom(first))
      .sort((a, b) => a.weight - b.weight);
    firsts = firsts.filter(first => first !== best.first);
    if (
      rivals.some(rival => firsts.includes(rival.first) && outdoes(rival, best))
    )
      continue;
    const isAsSafe = ({ rank }) => rank <= best.rank;
    return {
      chosenBy: 'total',
      best,
      field: [best, ...rivals.filter(isAsSafe)],
      others: rivals.filter(rival => !isAsSafe(rival)),
    };
  }
  return null;
}

/**
 * An option's first stop of one kind on a route, or `{ reason }`. `best` is the planner's Itinerary and `chosen` the
 * driver's, if they picked a stop. `field` has the trips that it is fair to set beside them, in order of merit, and
 * `others` those with a worse violation. `completed(itinerary)` adds the further stops that one of the field lacks.
 */
export function chooseFirstStop(
  { sources, stationsAlong },
  route,
  kind,
  optionKind,
) {
  const { car, prefer, request } = route.trip;
  const store = car.stores[kind];
  if (store.amount === 0) return { reason: 'full' };
  const isMain = store === car.mainStore;
  const keepsToHighway = optionKind === 'highway' && route.expresswayM > 0;

  let choice, stations, tried;
  const search = () =>
    (isMain ? stations : stationsAlong(route, 'fuel', false)).search(
      keepsToHighway,
    );
  for (const withFallback of sources.triesOf(kind)) {
    tried = stationsAlong(route, kind, withFallback);
    const isByCost =
      (!isMain || (store.amount > 0 && prefer === 'balanced')) && tried.quotes;
    const next = isByCost
      ? chooseByCost(tried, keepsToHighway)
      : isMain && chooseByTotal(tried, tried.search(keepsToHighway));
    if (next && (!choice || byTotal(next.best, choice.best) < 0))
      [choice, stations] = [next, tried];
    if (choice?.best.finishes || (choice && !isMain)) break;
  }
  if (!choice) return { reason: tried.candidates.reasonForNone() };

  const completed = itinerary =>
    isMain || itinerary.first.asFirst.endsOnAmount
      ? itinerary
      : search().bestTrip([itinerary.first]);
  const pickedId = request.pick?.[optionKind];
  const isPicked = stop => stop.candidate.id === pickedId;
  const pickedTrip = () => {
    const quoted =
      choice.quotes &&
      [...choice.quotes.admitted, ...choice.quotes.quotes].find(({ stop }) =>
        isPicked(stop),
      );
    if (quoted && (!isMain || quoted.stop.asFirst.endsOnAmount))
      return completed(Itinerary.withOnly(quoted.stop));
    const firsts = isMain ? stations.graph.firsts.filter(isPicked) : [];
    return firsts.length > 0 ? search().bestTrip(firsts) : undefined;
  };
  const picked = pickedId && pickedTrip();
  const best = completed(choice.best);
  return {
    ...choice,
    best,
    chosen: picked || best,
    isPicked: Boolean(picked),
    candidates: stations.candidates,
    completed,
  };
}
