import { Candidates } from '../candidates/Candidates.js';
import { StopGraph } from '../graph/StopGraph.js';
import { rankOf } from '../graph/weights.js';
import { remembered } from '../lists.js';
import { byTotal, Itinerary } from '../search/Itinerary.js';
import { Search } from '../search/Search.js';
import { CLOSER_LOOK, PATIENCE_S } from '../tuning.js';
import { CostRanking } from './CostRanking.js';

/** A backup, well-spaced stops or the expressway are not worth over a quarter of an hour against a trip that is also the better deal. */
const outdoes = (rival, trip) =>
  rival.rank <= trip.rank &&
  rival.seconds < trip.seconds - PATIENCE_S &&
  rival.totalWon < trip.totalWon;

function chooseByTotal(graph, search) {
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

/** Chooses among the stations of one kind along a route. Both options share it where they take the same roads. */
class Chooser {
  #ranking;
  #field;
  #graph;
  #searches = new Map();
  #choices = new Map();

  constructor(candidates) {
    this.candidates = candidates;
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

  /** The spec's way, or null if no stop makes the trip on the amount. Highway-first puts its own carriageway before a lower cost. */
  byCost(keepsToHighway) {
    const ranking = (this.#ranking ??= new CostRanking(this.candidates));
    const { admitted, onCarriageway } = ranking;
    if (admitted.length === 0) return null;
    const trips = (this.#field ??= admitted.map(({ stop }) =>
      Itinerary.withOnly(stop),
    ));
    // Only a plug-in hybrid's charging stop gets here with another preference.
    const isBalanced = this.candidates.trip.prefer === 'balanced';
    const field = isBalanced
      ? trips
      : trips.toSorted((a, b) => a.totalWon - b.totalWon);
    const best =
      (keepsToHighway && trips[admitted.indexOf(onCarriageway)]) || field[0];
    return {
      chosenBy: isBalanced ? 'cost' : 'total',
      best,
      field,
      others: [],
      ranking,
    };
  }

  /** The search chooses every stop. Where its best trip of all stays on the expressway, that is highway-first's too. */
  byTotal(keepsToHighway) {
    const free = this.#choices.get(false);
    if (free?.best.visits.every(({ stop }) => !stop.detour.leavesHighway))
      return free;
    const choice = remembered(this.#choices, keepsToHighway, () =>
      chooseByTotal(this.graph, this.search(keepsToHighway)),
    );
    const breaksLaterLimit =
      choice && choice.best.rank > rankOf(choice.best.first.firstWeight);
    if (!breaksLaterLimit || this.graph.share === CLOSER_LOOK) return choice;
    this.#graph = new StopGraph(this.candidates, CLOSER_LOOK);
    this.#searches.clear();
    this.#choices.clear();
    return this.byTotal(keepsToHighway);
  }
}

/** Gives `choosersOf(route, kind)` for one trip: the Choosers to try in turn, each made when it is called. */
export function choosersFor(sources) {
  const made = new Map();
  return (route, kind) =>
    sources.triesOf(kind).map(
      withFallback => () =>
        remembered(
          remembered(made, route, () => new Map()),
          `${kind} ${withFallback}`,
          () =>
            new Chooser(
              new Candidates(route, kind, ({ leaveAt }) =>
                sources.at(leaveAt, kind, withFallback),
              ),
            ),
        ),
    );
}

/**
 * An option's first stop of one kind on a route, or `{ reason }`. `best` is the planner's Itinerary and `chosen` the
 * driver's, if they picked a stop. `field` has the trips that it is fair to set beside them, in order of merit, and
 * `others` those with a worse violation. `completed(itinerary)` adds the further stops that one of the field lacks.
 */
export function chooseFirstStop(choosersOf, route, kind, optionKind) {
  const { car, prefer, request } = route.trip;
  const store = car.stores[kind];
  if (store.amount === 0) return { reason: 'full' };
  const isMain = store === car.mainStore;
  const mayGoByCost = !isMain || (store.amount > 0 && prefer === 'balanced');
  const keepsToHighway = optionKind === 'highway' && route.expresswayM > 0;

  let choice, chooser, tried;
  for (const next of choosersOf(route, kind)) {
    tried = next();
    const found =
      (mayGoByCost && tried.byCost(keepsToHighway)) ||
      (isMain && tried.byTotal(keepsToHighway));
    if (found && (!choice || byTotal(found.best, choice.best) < 0))
      [choice, chooser] = [found, tried];
    if (choice && (choice.best.finishes || !isMain)) break;
  }
  if (!choice) return { reason: tried.candidates.reasonForNone() };

  const search = () =>
    (isMain ? chooser : choosersOf(route, 'fuel')[0]()).search(keepsToHighway);
  const completed = itinerary =>
    isMain || itinerary.first.asFirst.endsOnAmount
      ? itinerary
      : search().bestTrip([itinerary.first]);
  function tripThrough(id) {
    const { admitted = [], quotes = [] } = choice.ranking ?? {};
    const { stop } =
      [...admitted, ...quotes].find(quote => quote.id === id) ?? {};
    if (stop && (!isMain || stop.asFirst.endsOnAmount))
      return completed(Itinerary.withOnly(stop));
    const firsts = isMain
      ? chooser.graph.firsts.filter(({ candidate }) => candidate.id === id)
      : [];
    return firsts.length > 0 && search().bestTrip(firsts);
  }
  const picked =
    request.pick?.[optionKind] && tripThrough(request.pick[optionKind]);
  const best = completed(choice.best);
  return {
    ...choice,
    best,
    chosen: picked || best,
    isPicked: Boolean(picked),
    candidates: chooser.candidates,
    completed,
  };
}
