import { DETOUR_KMH } from '../tuning.js';

/** A station along a section that the driver could use, as far as its position tells. A plan makes thousands, so its figures are small integers. */
export class Candidate {
  constructor(source, index, offers, section) {
    /** The FuelOffers or ChargeOffers that it came from. */
    this.source = source;
    this.index = index;
    this.offers = offers;
    this.section = section;
    /** About how far from the origin it lies, and how far from the route. */
    this.likelyM = 0;
    this.offsetM = 0;
    this.isSurelyInCorridor = false;
    /** False where even a straight line is too long for a first stop, and where the lack of a free charger rules it out too. */
    this.mayBeInRange = false;
    this.mayBeFirst = false;
    /** undefined until it is routed, and null if it turns out to be outside the corridor or off the roads. */
    this.detour = undefined;
  }

  get id() {
    return this.source.table.idOf(this.index);
  }

  get position() {
    const { lat, lng } = this.source.table.columns;
    return { lat: lat[this.index], lng: lng[this.index] };
  }

  get isRestArea() {
    return this.source.table.columns.isHighway[this.index] === 1;
  }

  get isOnExpressway() {
    return this.source.table.columns.isOnExpressway[this.index] === 1;
  }

  get likelyDetourM() {
    return 2 * this.offsetM;
  }

  get likelyAddedS() {
    return (3.6 * this.likelyDetourM) / DETOUR_KMH;
  }

  metresTo(position, eastScale) {
    return this.source.table.metresTo(this.index, position, eastScale);
  }
}
