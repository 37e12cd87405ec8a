import { join, NOTHING } from './passage.js';
import { SectionTolls } from './SectionTolls.js';

/** The estimated tolls of one car between two spots, in won, as if all were paid at its departure. Where no road leads they are 0. */
export class TripTolls {
  #query;
  #tolls;
  #departAt;
  #originSpot;
  #destinationSpot;
  #legs = new Map();

  constructor(world, { vehicle, departAt, originSpot, destinationSpot }) {
    this.#query = world.query;
    this.#tolls = new SectionTolls(world, { vehicle, departAt });
    this.#departAt = departAt;
    this.#originSpot = originSpot;
    this.#destinationSpot = destinationSpot;
  }

  get tally() {
    return this.#tolls.tally;
  }

  /** `{ tollWon, extraTollWon }` with each spot as the only stop. Pass the sums to the spots and on from them if they are at hand. */
  through(
    weighting,
    spots,
    there = this.#sum('from', weighting, this.#originSpot, spots),
    onward = this.#sum('to', weighting, this.#destinationSpot, spots),
  ) {
    const direct = this.#directUnder(weighting);
    const tollWon = new Int32Array(spots.length);
    const extraTollWon = new Int32Array(spots.length);
    for (let at = 0; at < spots.length; at++) {
      if (!there[at] || !onward[at]) continue;
      const legs = [this.#timed(there[at]), this.#timed(onward[at])];
      tollWon[at] = this.#tolls.price(legs, direct).tollWon;
      extraTollWon[at] = this.#tolls.extraWon(...legs, direct);
    }
    return { tollWon, extraTollWon };
  }

  /** The toll of driving through `spots` in order. */
  along(weighting, spots) {
    const legs = spots
      .slice(1)
      .map((to, at) => this.#leg(weighting, spots[at], to));
    if (legs.includes(null)) return 0;
    const direct =
      spots.at(-1) === this.#destinationSpot
        ? this.#directUnder(weighting)
        : this.#timed(legs.map(leg => leg.passage).reduce(join));
    return this.#tolls.price(legs, direct).tollWon;
  }

  #timed(passage) {
    return { passage, leaveAt: this.#departAt, arriveAt: this.#departAt };
  }

  #sum(measure, weighting, root, spots) {
    return this.#query[measure](weighting, root, spots, this.tally).sums;
  }

  #leg(weighting, from, to) {
    const key = `${weighting} ${from} ${to}`;
    if (!this.#legs.has(key)) {
      const [passage] =
        from === this.#originSpot
          ? this.#sum('from', weighting, from, [to])
          : to === this.#destinationSpot
            ? this.#sum('to', weighting, to, [from])
            : this.#sum('between', weighting, from, [to]);
      this.#legs.set(key, passage && this.#timed(passage));
    }
    return this.#legs.get(key);
  }

  #directUnder(weighting) {
    return (
      this.#leg(weighting, this.#originSpot, this.#destinationSpot) ??
      this.#timed(NOTHING)
    );
  }
}
