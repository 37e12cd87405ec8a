import { CLOSED, GATE, OPEN, RAMP, STREET } from './passage.js';

/** As a toll gate rounds: 50 won or less goes down, and more goes up. The guard is against binary fractions. */
export const toHundreds = won => 100 * Math.floor((won + 50 - 1e-6) / 100);

/** One payment, before rounding, surcharges and discounts: a ride in the closed system, a gate, or an estimate. */
class Charge {
  publicWon = 0;
  privateWon = 0;
  localWon = 0;

  constructor(kind, enterAt) {
    this.kind = kind;
    /** Epoch ms. */
    this.enterAt = enterAt;
    this.exitAt = enterAt;
  }
}

/** A longer run of streets beside a rest area is a road with no closed fare, and not the rest area's own. */
const REST_AREA_ROAD_SECONDS = 300;

/** Whether a street of one leg is the way into or out of a rest area. */
function isRestAreaRoad(legs, index, at) {
  const { passage, staysOnHighway } = legs[index];
  const isFirst = at === (passage[0].kind === RAMP ? 1 : 0);
  return (
    passage[at].seconds < REST_AREA_ROAD_SECONDS &&
    ((isFirst && legs[index - 1]?.staysOnHighway) ||
      (at === passage.length - 1 && staysOnHighway))
  );
}

/** The charges of some legs driven in a row. A trip that starts or ends on the expressway pays for that ride too. */
export function chargesOf(legs) {
  const charges = [];
  let ride = null;
  for (let index = 0; index < legs.length; index++) {
    const { passage, leaveAt, arriveAt } = legs[index];
    let seconds = 0;
    for (const stretch of passage) seconds += stretch.seconds;
    const msPerSecond = seconds > 0 ? (arriveAt - leaveAt) / seconds : 0;
    let time = leaveAt;
    for (let at = 0; at < passage.length; at++) {
      const stretch = passage[at];
      const { kind } = stretch;
      const enterAt = time;
      time += stretch.seconds * msPerSecond;
      if (
        kind === OPEN ||
        (kind === STREET && !isRestAreaRoad(legs, index, at))
      )
        ride = null;
      if (kind === STREET || kind === RAMP) continue;
      let charge = kind === CLOSED ? ride : null;
      if (!charge) charges.push((charge = new Charge(kind, enterAt)));
      if (kind === CLOSED) ride = charge;
      if (kind !== GATE) charge.exitAt = time;
      charge.publicWon += stretch.publicWon;
      charge.privateWon += stretch.privateWon;
      charge.localWon += stretch.localWon;
    }
  }
  return charges;
}
