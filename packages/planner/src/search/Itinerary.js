import { isFinished, rankOf } from '../graph/weights.js';
import { sumOf } from '../lists.js';
import { STOP_S } from '../tuning.js';

/** Levels are shown to a tenth, so a smaller shortfall is none. */
const UNSEEN_PCT = 0.01;

/** A trip as the car makes it: its drives and visits in order, and what they add up to. */
export class Itinerary {
  #tolls;
  /** `{ leg, atM, leaveAt, arriveAt, leaving, arrival }` for each drive between two stops or ends, with the car's levels. */
  parts = [];
  visits = [];
  metres = 0;
  driveS = 0;
  /** Driving, charging, waiting and the stops themselves. */
  seconds = 0;
  keepsReserve = true;

  /** `moves` has `{ leg, stop, leavePct }` for each stop, and `weight` is the trip's in the search. */
  constructor(route, moves, weight) {
    const { trip } = route;
    this.route = route;
    this.trip = trip;
    this.weight = weight;
    this.rank = rankOf(weight);
    this.finishes = isFinished(weight);
    this.levels = trip.car.start;
    this.time = trip.departAt;
    this.first = moves[0]?.stop ?? null;
    for (const { leg, stop, leavePct } of moves) {
      this.#drive(
        leg,
        stop === this.first ? stop.asFirst.reservePct : trip.reservePct,
      );
      this.#visit(stop, leavePct);
    }
    this.#drive(
      moves.at(-1)?.stop.detour.lastLeg ?? route.direct,
      this.finishes ? trip.reservePct : -Infinity,
    );
  }

  /** The trip with a first stop and no other. */
  static withOnly(stop) {
    const { route, firstLeg } = stop.detour;
    const leavePct = stop.lastLeavePct(stop.asFirst.leastPct);
    return new Itinerary(
      route,
      [{ leg: firstLeg, stop, leavePct }],
      stop.startWeight + stop.aloneWeight,
    );
  }

  #drive(whole, reservePct) {
    const { car, ends } = this.trip;
    this.keepsReserve &&=
      car.rangePct(this.levels) >= whole.safePct(reservePct) - UNSEEN_PCT;
    this.levels = this.route.levelsAfter(
      this.levels,
      whole,
      (leg, leaving, arrival) => {
        if (leg.from === leg.section.start)
          this.time += 60_000 * ends[leg.section.index].stayMin;
        const arriveAt = this.time + 1000 * leg.seconds;
        this.parts.push({
          leg,
          atM: this.metres,
          leaveAt: this.time,
          arriveAt,
          leaving,
          arrival,
        });
        this.time = arriveAt;
        this.metres += leg.metres;
      },
    );
    this.driveS += whole.seconds;
    this.seconds += whole.seconds;
  }

  #visit(stop, leavePct) {
    const { car } = this.trip;
    const { store, offer } = stop;
    const arrival = this.levels;
    const arrivePct = car.rangePct(arrival);
    const fromPct = Math.max(0, arrival[store.kind]);
    const toPct = Math.min(
      100,
      fromPct + Math.max(0, leavePct - arrivePct) / car.shareOf(store.kind),
    );
    const buyAmount = (toPct - fromPct) * store.unitsPerPct;
    const isFirst = stop === this.first;
    const visit = {
      stop,
      atM: this.metres,
      arriveAt: this.time,
      arrivePct,
      fromPct,
      toPct,
      buyAmount,
      /** What `costWon` prices. */
      amount: (isFirst && store.amount) || buyAmount,
      waitS: stop.waitS(this.time, isFirst),
      chargeS: offer.chargeSeconds(fromPct, toPct),
    };
    this.visits.push(visit);
    this.levels = { ...arrival, [store.kind]: toPct };
    const seconds = visit.waitS + visit.chargeS + STOP_S;
    this.seconds += seconds;
    this.time += 1000 * seconds;
  }

  /** The spec's cost of the first stop; null when its price is unknown. */
  get costWon() {
    return this.first.costWon(this.visits[0].amount);
  }

  /** `{ tollWon, runningWon }` of one section's parts. Where one is only estimated, each stop counts what it would add alone. */
  #priceSection(section) {
    const parts = this.parts.filter(({ leg }) => leg.section === section);
    if (parts.every(({ leg }) => leg.drive.passage)) {
      const rides = parts.map(({ leg, leaveAt, arriveAt }) => ({
        passage: leg.drive.passage,
        leaveAt,
        arriveAt,
        staysOnHighway: leg.to.staysOnHighway,
      }));
      return section.tolls.price(rides, section.directRide);
    }
    const tollWon =
      section.tollWon +
      sumOf(parts.slice(1), ({ leg }) => Math.max(0, leg.from.tolls.addedWon));
    return { tollWon, runningWon: parts.map(() => tollWon) };
  }

  /** The toll up to the end of each part. */
  get runningTollWon() {
    if (this.#tolls) return this.#tolls;
    this.#tolls = [];
    for (const section of this.route.sections) {
      const beforeWon = this.#tolls.at(-1) ?? 0;
      for (const won of this.#priceSection(section).runningWon)
        this.#tolls.push(beforeWon + won);
    }
    return this.#tolls;
  }

  get tollWon() {
    return this.runningTollWon.at(-1);
  }

  /** Purchases and tolls less the energy left, with any unknown price at its assumed value. */
  get moneyWon() {
    const purchaseWon = sumOf(
      this.visits,
      ({ stop, buyAmount }) => stop.offer.assumedWon * buyAmount,
    );
    return purchaseWon + this.tollWon - this.trip.car.worthWon(this.levels);
  }

  /** The same with the value of its time. Every comparison of whole trips is by this. */
  get totalWon() {
    return this.moneyWon + this.trip.wonPerSecond * this.seconds;
  }
}

/** The less serious violations first, then the lower total. */
export const byTotal = (a, b) => a.rank - b.rank || a.totalWon - b.totalWon;
